import { useTranslation } from 'react-i18next';
import { BackButton } from '../components/common/BackButton';
import { EmptyState } from '../components/common/EmptyState';
import { FocusTheme } from '../components/common/FocusTheme';
import { Screen } from '../components/common/Screen';
import { CookSessionView } from '../components/cooking/CookSessionView';
import { useCookSession } from '../hooks/useCookSessions';
import { useRecipe } from '../hooks/useRecipes';
import { openTab } from '../navigation/openTab';

/** Resumes the stored cook of route.params.recipeId, or the latest one. useCookCommands starts a cook. */
export function CookingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const session = useCookSession(route.params?.recipeId);
  const recipe = useRecipe(session?.recipeId);

  if (recipe) {
    return (
      <FocusTheme>
        <CookSessionView key={recipe.id} recipe={recipe} session={session} />
      </FocusTheme>
    );
  }
  return (
    <Screen title={t('cooking.title')} leading={<BackButton isClose />}>
      <EmptyState
        emoji="🍳"
        sideEmojis={['🧅', '🍅', '🧄', '🌿']}
        title={t('cooking.empty.title')}
        message={t('cooking.empty.message')}
        actionLabel={t('cooking.empty.action')}
        onAction={() => openTab(navigation, 'Recipes')}
      />
    </Screen>
  );
}
