import { formatCountdown } from '@thyme-left/domain/cooking';
import { WEIGHT_UNITS } from '@thyme-left/domain/workouts';
import { useTranslation } from 'react-i18next';
import { useProfileEditor } from '../../hooks/useProfileEditor';
import { Button } from '../common/Button';
import { FieldFrame } from '../common/FieldFrame';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';
import { Stepper } from '../common/Stepper';

const REST_STEP_SECONDS = 15;
const MAX_REST_SECONDS = 600;

export function WorkoutSettingsSheet({ onClose }) {
  const { t } = useTranslation();
  const { profile, onChange } = useProfileEditor();
  const unitLabel = t('workouts.settings.unit');
  const restLabel = t('workouts.settings.rest');

  return (
    <Sheet
      title={t('workouts.settings.title')}
      onClose={onClose}
      footer={<Button grows label={t('common.done')} onPress={onClose} />}
    >
      <FieldFrame label={unitLabel} hint={t('workouts.settings.unitHint')}>
        <SegmentedControl
          label={unitLabel}
          options={WEIGHT_UNITS.map((unit) => ({ value: unit, label: t(`workouts.settings.units.${unit}`) }))}
          value={profile.weightUnit}
          onChange={(weightUnit) => onChange({ weightUnit })}
        />
      </FieldFrame>
      <FieldFrame label={restLabel} hint={t('workouts.settings.restHint')}>
        <Stepper
          label={restLabel}
          value={profile.restSeconds}
          valueText={profile.restSeconds === 0 ? t('workouts.settings.restOff') : formatCountdown(profile.restSeconds)}
          textVariant="section"
          min={0}
          max={MAX_REST_SECONDS}
          step={REST_STEP_SECONDS}
          onChange={(restSeconds) => onChange({ restSeconds })}
        />
      </FieldFrame>
    </Sheet>
  );
}
