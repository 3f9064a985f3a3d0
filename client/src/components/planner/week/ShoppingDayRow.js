import { getWeekEnd } from '@thyme-left/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useRunAction } from '../../../hooks/useRunAction';
import { useToday } from '../../../hooks/useStoreValue';
import { CalendarSheet } from '../../common/CalendarSheet';
import { ListRow } from '../../common/ListRow';

/** Shows and changes the date from which the purchases of plan are dated. */
export function ShoppingDayRow({ plan: { weekStart, shoppingDate } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const runAction = useRunAction();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const isAfterToday = shoppingDate > today;

  return (
    <>
      <ListRow
        icon="cart-outline"
        title={t('planner.shoppingDay.title')}
        valueText={isAfterToday ? formatDate(shoppingDate, 'weekdayMonthDay') : t('planner.today')}
        onPress={() => setIsCalendarOpen(true)}
      />
      {isCalendarOpen && (
        <CalendarSheet
          title={t('planner.shoppingDay.title')}
          subtitle={t('planner.shoppingDay.subtitle')}
          value={isAfterToday ? shoppingDate : today}
          minDate={today}
          maxDate={getWeekEnd(weekStart)}
          onSelect={(date) => runAction((actions) => actions.planner.setShoppingDate(weekStart, date))}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
