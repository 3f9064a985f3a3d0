import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Row';

/** The arrows call onStep with -1 or 1. */
export function MonthPager({ monthStart, canGoBack, canGoForward, onStep }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();

  return (
    <Row gap="xs">
      <AppText role="heading" variant="section" maxScale={1.4} style={styles.title}>
        {formatDate(monthStart, 'monthYear')}
      </AppText>
      <IconButton
        icon="chevron-back"
        label={t('common.previousMonth')}
        disabled={!canGoBack}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('common.nextMonth')}
        disabled={!canGoForward}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
