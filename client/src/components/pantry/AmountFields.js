import { parseAmount } from '@thyme-left/domain/units';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useRuntime';
import { Row } from '../common/Row';
import { QuantityField } from './QuantityField';
import { UnitField } from './UnitField';

/** A quantity and its unit side by side. */
export function AmountFields({ label, text, unit, units, error, onChangeText, onChangeUnit }) {
  const { locale } = useServices();
  const { isLargeText } = useLayout();
  const fieldStyle = !isLargeText && styles.field;

  return (
    <Row stacksOnLargeText align="flex-start">
      <QuantityField
        label={label}
        value={text}
        unit={unit}
        error={error}
        onChangeText={onChangeText}
        style={fieldStyle}
      />
      <UnitField
        value={unit}
        units={units}
        count={parseAmount(text, locale) ?? 1}
        onChange={onChangeUnit}
        style={fieldStyle}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
