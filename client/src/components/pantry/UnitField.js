import { getUnitKind, UNITS } from '@thyme-left/domain/units';
import { groupBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { Chip } from '../common/Chip';
import { FieldFrame } from '../common/FieldFrame';
import { PickerField } from '../common/PickerField';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';

/** A field that chooses one of units in a sheet, where they are grouped by kind. */
export function UnitField({ value, onChange, units = UNITS, count = 1, style }) {
  const { t } = useTranslation();
  const { formatUnit } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  function selectUnit(unit) {
    setIsOpen(false);
    onChange(unit);
  }

  return (
    <>
      <PickerField
        label={t('pantry.form.unit')}
        valueText={formatUnit(value, count)}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <Sheet title={t('pantry.form.unit')} onClose={() => setIsOpen(false)}>
          {Object.entries(groupBy(units, getUnitKind)).map(([kind, kindUnits]) => (
            <FieldFrame key={kind} label={t(`pantry.unitKinds.${kind}`)}>
              <Row wraps>
                {kindUnits.map((unit) => (
                  <Chip
                    key={unit}
                    role="radio"
                    label={formatUnit(unit)}
                    isSelected={unit === value}
                    onPress={() => selectUnit(unit)}
                    style={styles.chip}
                  />
                ))}
              </Row>
            </FieldFrame>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { minWidth: CONTROL_HEIGHT },
});
