import { parseAmount } from '@thyme-left/domain/units';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useRuntime';
import { FieldFrame } from '../common/FieldFrame';
import { Row } from '../common/Row';
import { QuantityField } from './QuantityField';
import { UnitField } from './UnitField';

/** A quantity and its unit side by side, above their error or hint. */
export function AmountFields({ label, text, unit, units, error, hint, onChangeText, onChangeUnit }) {
  const { locale } = useServices();
  const { isLargeText } = useLayout();

  return (
    <FieldFrame hint={!error && hint}>
      <Row stacksOnLargeText align="flex-start">
        <QuantityField
          label={label}
          value={text}
          unit={unit}
          error={error}
          onChangeText={onChangeText}
          style={!isLargeText && styles.quantity}
        />
        <UnitField
          value={unit}
          units={units}
          count={parseAmount(text, locale) ?? 1}
          onChange={onChangeUnit}
          style={!isLargeText && styles.unit}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  quantity: { flex: 1, minWidth: 132 },
  unit: { flex: 1 },
});
