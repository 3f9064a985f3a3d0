import { MS_PER_SECOND } from '@thyme-left/domain/dates';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { Button } from '../common/Button';

const RESEND_DELAY_SECONDS = 30;

/** Disabled for a short time after sentAt, while the first email may still arrive. */
export function ResendButton({ sentAt, onPress }) {
  const { t } = useTranslation();
  const elapsedSeconds = Math.max(0, Math.floor((useNow(MS_PER_SECOND) - sentAt) / MS_PER_SECOND));
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;
  const isWaiting = remainingSeconds > 0;

  return (
    <Button
      isSmall
      variant="text"
      disabled={isWaiting}
      label={isWaiting ? t('account.signIn.resendIn', { count: remainingSeconds }) : t('account.signIn.resend')}
      onPress={onPress}
    />
  );
}
