import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { openTab } from '../../navigation/openTab';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

export function RecipeNotFound() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen title={t('recipes.title')}>
      <EmptyState
        emoji="🍽️"
        sideEmojis={['📖', '🥄']}
        title={t('recipes.view.notFound.title')}
        message={t('recipes.view.notFound.message')}
        actionLabel={t('recipes.view.notFound.action')}
        onAction={() => openTab(navigation, 'Recipes')}
      />
    </Screen>
  );
}
