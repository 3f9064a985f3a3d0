import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function OfflineState({ message, ...emptyStateProps }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      emoji="📡"
      sideEmojis={['☁️', '✈️']}
      title={t('common.offline.title')}
      message={message ?? t('common.offline.message')}
      {...emptyStateProps}
    />
  );
}
