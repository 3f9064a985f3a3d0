import { listRuns } from '@thyme-left/domain/shopping';
import { useState } from 'react';
import { useRunAction } from '../../../hooks/useRunAction';
import { useTextContext } from '../../../hooks/useShoppingLists';
import { ListRow } from '../../common/ListRow';
import { MenuSheet } from '../../common/MenuSheet';
import { RowGroup } from '../../common/RowGroup';
import { SectionHeading } from '../../common/SectionHeading';

const MAX_RUN_COUNT = 5;

/** The latest grocery runs among purchases. A mistaken one can be deleted. */
export function RecentRuns({ purchases }) {
  const { t, format } = useTextContext();
  const runAction = useRunAction();
  const [openRun, setOpenRun] = useState(null);
  const runs = listRuns(purchases).slice(0, MAX_RUN_COUNT);

  function deletePurchase() {
    runAction((actions) => actions.shopping.deletePurchase(openRun.runId), {
      message: t('shopping.budget.runDeleted'),
      canUndo: true,
    });
  }

  if (runs.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('shopping.budget.runs')} />
      <RowGroup>
        {runs.map((run) => (
          <ListRow
            key={run.runId}
            emoji="🧾"
            title={format.formatDate(run.date, 'weekdayMonthDay')}
            valueText={format.formatMoney(run.total)}
            onPress={() => setOpenRun(run)}
          />
        ))}
      </RowGroup>
      {openRun && (
        <MenuSheet
          title={format.formatMoney(openRun.total)}
          subtitle={format.formatDate(openRun.date, 'long')}
          items={[
            {
              icon: 'trash-outline',
              label: t('shopping.budget.deleteRun'),
              subtitle: t('shopping.budget.deleteRunSubtitle'),
              isDestructive: true,
              onPress: deletePurchase,
            },
          ]}
          onClose={() => setOpenRun(null)}
        />
      )}
    </>
  );
}
