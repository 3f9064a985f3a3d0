import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../hooks/useStoreValue';
import { Button } from '../../common/Button';
import { DaySection } from './DaySection';

/** The week as a list of days, for text sizes at which three columns do not fit. The current week starts at today. */
export function DayList({ days, isCellDisabled, onPressCell }) {
  const { t } = useTranslation();
  const today = useToday();
  const [showsEarlierDays, setShowsEarlierDays] = useState(false);
  const todayIndex = days.findIndex((day) => day.date === today);
  const hiddenDayCount = showsEarlierDays ? 0 : Math.max(0, todayIndex);

  return (
    <>
      {hiddenDayCount > 0 && (
        <Button
          isSmall
          variant="text"
          icon="chevron-up"
          label={t('planner.showEarlierDays')}
          onPress={() => setShowsEarlierDays(true)}
        />
      )}
      {days.slice(hiddenDayCount).map((day) => (
        <DaySection key={day.date} day={day} isCellDisabled={isCellDisabled} onPressCell={onPressCell} />
      ))}
    </>
  );
}
