import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { useStreak } from '../../hooks/useProgress';
import { useToday } from '../../hooks/useStoreValue';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { StreakPills } from '../progress/streak/StreakPills';

const AFTERNOON_HOUR = 12;
const EVENING_HOUR = 17;

export function TodayHeader({ hasStock }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const now = useNow();
  const isFirstUse = useStreak().best <= 1 && !hasStock;

  return (
    <Row wraps justify="space-between">
      <Column style={styles.greeting}>
        <AppText variant="caption" color="secondaryText">
          {formatDate(today, 'long')}
        </AppText>
        <AppText role="heading" variant="title">
          {t(`today.greeting.${isFirstUse ? 'welcome' : getPartOfDay(now)}`)}
        </AppText>
      </Column>
      <StreakPills />
    </Row>
  );
}

function getPartOfDay(now) {
  if (now.getHours() < AFTERNOON_HOUR) {
    return 'morning';
  }
  return now.getHours() < EVENING_HOUR ? 'afternoon' : 'evening';
}

const styles = StyleSheet.create({
  greeting: { flexShrink: 1 },
});
