import { useNavigation } from '@react-navigation/native';
import { addDays, DAYS_PER_WEEK, listWeekDates } from '@thyme-left/domain/dates';
import { useTranslation } from 'react-i18next';
import { useStreak, useStreakDaysQuery } from '../../../hooks/useProgress';
import { useToday } from '../../../hooks/useStoreValue';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Row';
import { StreakDayMark } from './StreakDayMark';

/** The streak and its last seven days. It opens the streak calendar. */
export function StreakCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { current, best, freezes } = useStreak();
  const startDate = addDays(today, 1 - DAYS_PER_WEEK);
  const { data } = useStreakDaysQuery(startDate, today);

  return (
    <Card onPress={() => navigation.navigate('Streak')}>
      <Row>
        <Column fills>
          <AppText variant="section">{t('progress.streak.length', { count: current })}</AppText>
          <AppText variant="caption" color="secondaryText">
            {t('progress.streak.details', { best, count: freezes })}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Row>
      <Row aria-hidden gap="xs" justify="space-between">
        {listWeekDates(startDate).map((date) => (
          <StreakDayMark key={date} date={date} status={data?.statusByDate[date]} />
        ))}
      </Row>
    </Card>
  );
}
