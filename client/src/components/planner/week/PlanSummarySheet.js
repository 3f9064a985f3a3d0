import { getItemKey } from '@thyme-left/domain/pantry';
import { differenceBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { formatEstimate } from '../../../utils/shoppingText';
import { Column } from '../../common/Column';
import { Divider } from '../../common/Divider';
import { FieldFrame } from '../../common/FieldFrame';
import { Sheet } from '../../common/Sheet';
import { CELL_MARKS } from '../cellMarks';
import { FoodPillGroup } from '../FoodPillGroup';
import { MarkBadges } from '../MarkBadges';
import { ShoppingDayRow } from './ShoppingDayRow';
import { WeeklyBudgetRow } from './WeeklyBudgetRow';

/** The foods behind the week's figures, its shopping day and budget, and the key to the grid's marks. */
export function PlanSummarySheet({ input, summary, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { rescuedItems, expiringItems, listItems, cost, unpricedCount } = summary;
  const estimate = formatEstimate({ total: cost, unpricedCount }, { t, format });
  const foodGroups = [
    { name: 'rescued', tone: 'success', items: rescuedItems },
    { name: 'unused', tone: 'danger', items: differenceBy(expiringItems, rescuedItems, getItemKey) },
    { name: 'freeze', tone: 'info', items: listItems.filter((item) => item.freeze?.slotIds.length > 0) },
    { name: 'unavailable', tone: 'warning', items: listItems.filter((item) => item.unavailableSlotIds.length > 0) },
  ];

  return (
    <Sheet
      isFlush
      title={t('planner.summary.title')}
      subtitle={t('planner.summary.subtitle', { count: listItems.length, estimate })}
      onClose={onClose}
    >
      <ShoppingDayRow plan={input.plan} />
      <WeeklyBudgetRow budget={input.budget} />
      <Column gap="lg" style={styles.groups}>
        <Divider />
        {foodGroups.map(({ name, tone, items }) => (
          <FoodPillGroup key={name} label={t(`planner.summary.${name}`)} tone={tone} items={items} />
        ))}
        <FieldFrame label={t('planner.summary.legend')}>
          <MarkBadges marks={Object.keys(CELL_MARKS)} />
        </FieldFrame>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groups: { paddingHorizontal: SPACE.lg },
});
