import { countListChanges, listPlanShortages, replacePlanNeeds } from '@thyme-left/domain/shopping';
import { useMemo } from 'react';
import { usePlanInput } from '../../../hooks/usePlanInput';
import { useRunAction } from '../../../hooks/useRunAction';
import { useServices } from '../../../hooks/useRuntime';
import { useListItems, useTextContext } from '../../../hooks/useShoppingLists';
import { Notice } from '../../common/Notice';
import { useMealReview } from '../../planner/useMealReview';

/** Offers to update the main list when its meals need something other than what it has. */
export function PlanUpdateNotice({ list }) {
  const { t, format } = useTextContext();
  const runAction = useRunAction();
  const { runAfterReview, reviewSheet } = useMealReview();
  const changes = Object.entries(usePlanChangeCounts(list))
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`shopping.plan.${kind}`, { count }));

  function updateList() {
    return runAction((actions) => actions.shopping.updateFromPlan(), {
      message: t('shopping.plan.updated'),
      canUndo: true,
    });
  }

  return (
    <>
      {changes.length > 0 && (
        <Notice
          icon="sync"
          title={t('shopping.plan.changedTitle')}
          message={t('shopping.plan.changedMessage', { changes: format.formatList(changes) })}
          actionLabel={t('shopping.plan.update')}
          onAction={() => runAfterReview(updateList)}
        />
      )}
      {reviewSheet}
    </>
  );
}

function usePlanChangeCounts({ id: listId, planDates, dismissedNeedIds }) {
  const { createId } = useServices();
  const input = usePlanInput();
  const allItems = useListItems();
  const shortages = useMemo(() => listPlanShortages(input, planDates), [input, planDates]);

  return useMemo(() => {
    const listItems = allItems.filter((item) => item.listId === listId);
    const listContext = { listId, listItems, packSizes: input.packSizes, createId };
    return countListChanges(listItems, replacePlanNeeds({ shortages, dismissedNeedIds }, listContext));
  }, [allItems, listId, input.packSizes, createId, shortages, dismissedNeedIds]);
}
