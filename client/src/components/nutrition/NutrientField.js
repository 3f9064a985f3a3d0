import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { FormTextField } from '../common/FormTextField';

/** The form field named nutrient, with its unit. */
export function NutrientField({ nutrient, ...fieldProps }) {
  const { t } = useTranslation();
  const unit = (
    <AppText color="secondaryText" maxScale={1.6}>
      {t(nutrient === 'kcal' ? 'nutrition.kcal' : 'nutrition.grams')}
    </AppText>
  );

  return (
    <FormTextField
      name={nutrient}
      label={t(`nutrition.nutrients.${nutrient}`)}
      inputMode="decimal"
      selectTextOnFocus
      trailing={unit}
      {...fieldProps}
    />
  );
}
