import { useTranslation } from 'react-i18next';
import { Notice } from './Notice';

/** Reports a failed read that affects only a part of the screen. */
export function RetryNotice({ message, onRetry, style }) {
  const { t } = useTranslation();

  return <Notice tone="warning" message={message} actionLabel={t('common.retry')} onAction={onRetry} style={style} />;
}
