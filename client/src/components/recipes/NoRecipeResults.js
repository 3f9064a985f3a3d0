import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';

export function NoRecipeResults({ title, message, onShowAll, children }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      emoji="🔍"
      sideEmojis={['🥕', '🍋', '🌿', '🧄']}
      title={title ?? t('recipes.empty.noResults.title')}
      message={message ?? t('recipes.empty.noResults.message')}
      actionLabel={t('recipes.empty.showAll')}
      onAction={onShowAll}
    >
      {children}
    </EmptyState>
  );
}
