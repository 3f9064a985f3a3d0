import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { TabScreen } from '../components/shell/TabScreen';
import { TodayHeader } from '../components/today/TodayHeader';
import { useStoreValue } from '../hooks/useStoreValue';

export function TodayScreen({ navigation }) {
  const { t } = useTranslation();
  const isPantryEmpty = useStoreValue('pantry', (state) => state.pantryItems.length === 0);

  return (
    <TabScreen title={t('common.navigation.Today')}>
      <TodayHeader isFirstUse={isPantryEmpty} />
      {isPantryEmpty && (
        <EmptyState
          emoji="🧺"
          sideEmojis={['🥦', '🍎', '🥚', '🥕']}
          title={t('today.empty.title')}
          message={t('today.empty.message')}
          actionLabel={t('today.empty.action')}
          actionIcon="add"
          onAction={() => navigation.navigate('ItemForm')}
        />
      )}
    </TabScreen>
  );
}
