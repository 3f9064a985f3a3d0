import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { Button } from '../common/Button';

const RESEND_DELAY_SECONDS = 30;
const SECOND_MS = 1000;

/** Disabled for a short time after sentAt, while the first email may still arrive. */
export function ResendButton({ sentAt, onPress }) {
  const { t } = useTranslation();
  const elapsedSeconds = Math.max(0, Math.floor((useNow(SECOND_MS) - sentAt) / SECOND_MS));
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
