import { MACROS } from '@thyme-left/domain/recipes';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { FieldFrame } from '../common/FieldFrame';
import { Row } from '../common/Row';
import { NutrientField } from './NutrientField';

/** onChangeMacro(macro, text), when given, replaces the form's own change handler. */
export function MacroFields({ control, hint, onChangeMacro }) {
  const { isLargeText } = useLayout();

  return (
    <FieldFrame hint={hint}>
      <Row stacksOnLargeText align="flex-start">
        {MACROS.map((macro) => (
          <NutrientField
            key={macro}
            control={control}
            nutrient={macro}
            style={!isLargeText && styles.field}
            {...(onChangeMacro && { onChangeText: (text) => onChangeMacro(macro, text) })}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
