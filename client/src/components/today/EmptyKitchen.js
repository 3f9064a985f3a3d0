import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStoreValue } from '../../hooks/useStoreValue';
import { EmptyState } from '../common/EmptyState';

/** Today's state without stock. A pantry that still has "Out" rows is not a new one. */
export function EmptyKitchen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasItems = useStoreValue('pantry', (state) => state.pantryItems.length > 0);

  return (
    <EmptyState
      emoji="🧺"
      sideEmojis={['🥦', '🍎', '🥚', '🥕']}
      title={t('today.empty.title')}
      message={t('today.empty.message')}
      actionLabel={t(hasItems ? 'pantry.empty.first.action' : 'today.empty.action')}
      actionIcon="add"
      onAction={() => navigation.navigate('ItemForm')}
    />
  );
}
