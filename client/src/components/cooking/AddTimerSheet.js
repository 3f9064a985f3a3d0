import { formatCountdown } from '@thyme-left/domain/cooking';
import { SECONDS_PER_MINUTE } from '@thyme-left/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecipeFormat } from '../../hooks/useRecipeFormat';
import { Chip } from '../common/Chip';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Row } from '../common/Row';
import { Stepper } from '../common/Stepper';

const PRESET_MINUTES = [1, 3, 5, 10, 15, 20, 30, 45, 60];
const DEFAULT_MINUTES = 5;

/** Starts a timer that the step's text does not state, by calling onStart({ seconds }). */
export function AddTimerSheet({ onStart, onClose }) {
  const { t } = useTranslation();
  const { formatMinutes } = useRecipeFormat();
  const [minutes, setMinutes] = useState(DEFAULT_MINUTES);
  const seconds = minutes * SECONDS_PER_MINUTE;

  return (
    <ConfirmSheet
      title={t('cooking.timer.add')}
      confirmLabel={t('cooking.timer.start', { time: formatCountdown(seconds) })}
      onConfirm={() => onStart({ seconds })}
      onClose={onClose}
    >
      <Stepper
        label={t('cooking.timer.minutes')}
        value={minutes}
        valueText={formatMinutes(minutes)}
        onChange={setMinutes}
      />
      <Row wraps>
        {PRESET_MINUTES.map((preset) => (
          <Chip
            key={preset}
            label={formatMinutes(preset)}
            isSelected={preset === minutes}
            onPress={() => setMinutes(preset)}
            style={styles.preset}
          />
        ))}
      </Row>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: 0 },
});
