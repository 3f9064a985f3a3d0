import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ActiveRun } from '../components/shopping/run/ActiveRun';
import { useLiveSync } from '../hooks/useLiveSync';
import { useGroceryRun } from '../hooks/useShoppingLists';

export function GroceryRunScreen({ navigation }) {
  const { t } = useTranslation();
  const run = useGroceryRun();
  // The run ends before the screen has closed, so the screen retains its list.
  const [listId, setListId] = useState(run?.listId);
  useLiveSync();

  if (run && run.listId !== listId) {
    setListId(run.listId);
  }
  if (listId) {
    return <ActiveRun listId={listId} />;
  }
  return (
    <Screen title={t('shopping.run.title')}>
      <EmptyState
        emoji="🛒"
        sideEmojis={['🥖', '🍎']}
        title={t('shopping.run.noneTitle')}
        message={t('shopping.run.noneMessage')}
        actionLabel={t('shopping.run.openList')}
        onAction={() => navigation.popTo('Shopping')}
      />
    </Screen>
  );
}
