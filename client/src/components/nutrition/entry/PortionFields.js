import { getFoodById } from '@thyme-left/domain/foods';
import { RECIPE_PORTIONS, listFoodPortions } from '@thyme-left/domain/nutrition';
import { formatNumberInput, parseAmount } from '@thyme-left/domain/units';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNutritionText } from '../../../hooks/useNutritionText';
import { useServices } from '../../../hooks/useRuntime';
import { useProfile } from '../../../hooks/useStoreValue';
import { Chip } from '../../common/Chip';
import { FieldFrame } from '../../common/FieldFrame';
import { Row } from '../../common/Row';
import { QuantityField } from '../../pantry/QuantityField';

const PLURAL_COUNT = 2;

/** Chooses a common portion, and an amount in its unit. foodId is null for a recipe. */
export function PortionFields({ control, foodId }) {
  const { t } = useTranslation();
  const { locale } = useServices();
  const { formatPortion, formatPortionUnit } = useNutritionText();
  const measurementSystem = useProfile((profile) => profile.measurementSystem);
  const { field: amountField, fieldState } = useController({ control, name: 'servings' });
  const { field: unitField } = useController({ control, name: 'servingUnit' });
  const food = getFoodById(foodId);
  const portions = food ? listFoodPortions(food, measurementSystem) : RECIPE_PORTIONS;
  const unitText = formatPortionUnit({ servings: PLURAL_COUNT, servingUnit: unitField.value, foodId });

  function isSelected({ servings, servingUnit }) {
    return food ? servingUnit === unitField.value : servings === parseAmount(amountField.value, locale);
  }

  function selectPortion({ servings, servingUnit }) {
    unitField.onChange(servingUnit);
    amountField.onChange(formatNumberInput(servings, locale));
  }

  return (
    <>
      <FieldFrame label={t('nutrition.entry.portion')}>
        <Row wraps role="radiogroup" aria-label={t('nutrition.entry.portion')}>
          {portions.map((portion) => (
            <Chip
              key={`${portion.servings} ${portion.servingUnit}`}
              role="radio"
              label={formatPortion({ ...portion, foodId })}
              isSelected={isSelected(portion)}
              onPress={() => selectPortion(portion)}
            />
          ))}
        </Row>
      </FieldFrame>
      <QuantityField
        label={t('nutrition.entry.amount', { unit: unitText })}
        value={amountField.value}
        unit={unitField.value}
        error={fieldState.error && t(fieldState.error.message)}
        onChangeText={amountField.onChange}
      />
    </>
  );
}
