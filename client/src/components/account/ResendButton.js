import { MS_PER_SECOND } from '@thyme-left/domain/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Row } from '../common/Row';

const RESEND_DELAY_SECONDS = 30;

/** Shows a countdown for a short time after sentAt, while the first email may still arrive. */
export function ResendButton({ sentAt, onPress }) {
  const { t } = useTranslation();
  const elapsedSeconds = Math.max(0, Math.floor((useNow(MS_PER_SECOND) - sentAt) / MS_PER_SECOND));
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  if (remainingSeconds <= 0) {
    return <Button isSmall variant="text" label={t('account.signIn.resend')} onPress={onPress} />;
  }
  return (
    <Row justify="center" style={styles.countdown}>
      <AppText variant="caption" color="secondaryText" align="center" maxScale={1.6}>
        {t('account.signIn.resendIn', { count: remainingSeconds })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_SIZE },
});
