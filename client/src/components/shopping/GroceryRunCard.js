import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGroceryRun, useRemainingCount } from '../../hooks/useShoppingLists';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** Links to the grocery run while one is in progress. */
export function GroceryRunCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const run = useGroceryRun();
  const count = useRemainingCount(run?.listId);

  if (!run) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        emoji="🛒"
        title={t('shopping.run.inProgress')}
        subtitle={t('shopping.run.remaining', { count })}
        onPress={() => navigation.navigate('GroceryRun')}
      />
    </RowGroup>
  );
}
