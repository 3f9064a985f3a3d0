import { ROTATION_INTERVALS, getNextRotationDate } from '@thyme-left/domain/planner';
import { MEALS } from '@thyme-left/domain/recipes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { usePlannerText } from '../../hooks/usePlannerText';
import { useToday } from '../../hooks/useStoreValue';
import { CalendarSheet } from '../common/CalendarSheet';
import { FieldFrame } from '../common/FieldFrame';
import { PickerField } from '../common/PickerField';
import { SegmentedControl } from '../common/SegmentedControl';

/** Edits schedule, which is { every, meal, nextDate }. */
export function RotationFields({ schedule, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatRotation } = usePlannerText();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const dueDate = getNextRotationDate(schedule, today);

  return (
    <>
      <FieldFrame label={t('planner.rotations.every')}>
        <SegmentedControl
          label={t('planner.rotations.every')}
          options={ROTATION_INTERVALS.map((value) => ({ value, label: t(`planner.rotations.intervals.${value}`) }))}
          value={schedule.every}
          onChange={(every) => onChange({ ...schedule, every, nextDate: dueDate })}
        />
      </FieldFrame>
      <FieldFrame label={t('planner.rotations.meal')}>
        <SegmentedControl
          label={t('planner.rotations.meal')}
          options={MEALS.map((value) => ({ value, label: t(`foods.meals.${value}`) }))}
          value={schedule.meal}
          onChange={(meal) => onChange({ ...schedule, meal })}
        />
      </FieldFrame>
      <PickerField
        icon="calendar-outline"
        label={t('planner.rotations.nextDate')}
        valueText={formatDate(dueDate, 'weekdayMonthDay')}
        hint={formatRotation(schedule)}
        onPress={() => setIsCalendarOpen(true)}
      />
      {isCalendarOpen && (
        <CalendarSheet
          title={t('planner.rotations.nextDate')}
          value={dueDate}
          minDate={today}
          onSelect={(nextDate) => onChange({ ...schedule, nextDate })}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
