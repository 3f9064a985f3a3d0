import { UNITS } from '@thyme-left/domain/units';
import { useMemo } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useLayout } from '../../../hooks/useLayout';
import { Chip } from '../../common/Chip';
import { Column } from '../../common/Column';
import { FieldFrame } from '../../common/FieldFrame';
import { FormTextField } from '../../common/FormTextField';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Row';
import { SelectField } from '../../common/SelectField';
import { IngredientTextField } from './IngredientTextField';

/** The fields of the ingredient at index. onSplit(index, text) receives a name that contains a line break. */
export function IngredientFields({ control, index, onSplit, onRemove }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const { formatUnit } = useFormat();
  const rowName = `ingredients.${index}`;
  const number = index + 1;
  const { field: unitField } = useController({ control, name: `${rowName}.unit` });
  const { field: optionalField } = useController({ control, name: `${rowName}.optional` });
  const { errors } = useFormState({ control, name: `${rowName}.amount` });
  const amountError = errors.ingredients?.[index]?.amount;
  const unitOptions = useMemo(
    () => [
      { value: null, label: t('recipes.editor.noUnit') },
      ...UNITS.map((unit) => ({ value: unit, label: formatUnit(unit) })),
    ],
    [t, formatUnit],
  );

  return (
    <Column gap="sm" style={styles.fields}>
      <Row gap="xs" align="flex-start">
        <IngredientTextField control={control} index={index} onSplit={onSplit} style={styles.text} />
        <IconButton
          icon="trash-outline"
          size={20}
          color="secondaryText"
          label={t('recipes.editor.removeIngredient', { number })}
          onPress={() => onRemove(index)}
          style={styles.removeButton}
        />
      </Row>
      <FieldFrame error={amountError && t(amountError.message)}>
        <Row wraps>
          <FormTextField
            isLabelHidden
            control={control}
            name={`${rowName}.amount`}
            label={t('recipes.editor.ingredientAmount', { number })}
            placeholder={t('recipes.editor.amount')}
            // The decimal keypad has no slash for fractions. FieldFrame shows the error at the row's full width.
            keyboardType="numbers-and-punctuation"
            error={null}
            isInvalid={Boolean(amountError)}
            style={isLargeText ? styles.halfWidth : styles.amount}
          />
          <SelectField
            isLabelHidden
            label={t('recipes.editor.ingredientUnit', { number })}
            options={unitOptions}
            value={unitField.value}
            valueText={unitField.value ? formatUnit(unitField.value) : t('recipes.editor.unit')}
            onChange={unitField.onChange}
            style={isLargeText ? styles.halfWidth : styles.unit}
          />
          <Chip
            label={t('recipes.editor.optional')}
            aria-label={t('recipes.editor.ingredientOptional', { number })}
            isSelected={optionalField.value}
            onPress={() => optionalField.onChange(!optionalField.value)}
          />
        </Row>
      </FieldFrame>
    </Column>
  );
}

const styles = StyleSheet.create({
  fields: { padding: SPACE.md },
  text: { flex: 1 },
  removeButton: { marginTop: SPACE.xs, marginRight: -SPACE.xs },
  amount: { flexGrow: 1, flexBasis: 64, minWidth: 0 },
  unit: { flexGrow: 2, flexBasis: 96, minWidth: 0 },
  halfWidth: { flexGrow: 1, flexBasis: '45%', minWidth: 0 },
});
