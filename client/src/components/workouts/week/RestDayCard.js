import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartWorkout } from '../../../hooks/useActiveWorkout';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useStoreValue';
import { EmptyState } from '../../common/EmptyState';
import { MenuSheet } from '../../common/MenuSheet';

/** A day other than today without a workout. A past one can be logged, from a day of program or as an empty workout. */
export function RestDayCard({ date, program }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const startWorkout = useStartWorkout();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isPast = date < useToday();

  if (!isPast) {
    return (
      <EmptyState
        emoji="👟"
        sideEmojis={['⏱️', '💧']}
        title={formatDate(date, 'long')}
        message={t('workouts.week.future')}
      />
    );
  }

  const dayItems = (program?.days ?? []).map((day, dayIndex) => ({
    label: t('workouts.programs.numberedDay', { number: dayIndex + 1, name: day.name }),
    icon: 'barbell-outline',
    onPress: () => startWorkout({ ...day, programId: program.id, dayIndex, date }),
  }));
  const emptyItem = { label: t('workouts.week.emptyWorkout'), icon: 'add', onPress: () => startWorkout({ date }) };

  return (
    <EmptyState
      emoji="🧘"
      sideEmojis={['🍵', '💤']}
      title={t('workouts.week.restDay.title')}
      message={t('workouts.week.restDay.message')}
      actionLabel={t('workouts.week.restDay.action')}
      actionIcon="add"
      onAction={program ? () => setIsMenuOpen(true) : emptyItem.onPress}
    >
      {isMenuOpen && (
        <MenuSheet
          title={t('workouts.week.restDay.action')}
          subtitle={formatDate(date, 'long')}
          items={[...dayItems, emptyItem]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </EmptyState>
  );
}
