import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function ErrorState({ title, message, onRetry, children }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      emoji="🍳"
      sideEmojis={['🧯', '🥄', '🔥', '🌿']}
      title={title ?? t('common.error.title')}
      message={message ?? t('common.error.message')}
      actionLabel={t('common.retry')}
      actionIcon="refresh"
      onAction={onRetry}
    >
      {children}
    </EmptyState>
  );
}
