import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../common/AppText';
import { FormTextField } from '../common/FormTextField';
import { MAX_FIELD_TEXT_SCALE } from '../common/fieldStyles';

/** A FormTextField for money, with the symbol of the profile's currency on the side where the locale writes it. */
export function PriceField(fieldProps) {
  const { symbol, isPrefix } = useFormat().getCurrencySymbol();
  const symbolText = (
    <AppText variant="row" color="secondaryText" maxScale={MAX_FIELD_TEXT_SCALE}>
      {symbol}
    </AppText>
  );

  return (
    <FormTextField
      selectTextOnFocus
      inputMode="decimal"
      leading={isPrefix && symbolText}
      trailing={!isPrefix && symbolText}
      {...fieldProps}
    />
  );
}
