import { getWeekEnd } from '@thyme-left/domain/dates';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '../components/common/QueryContent';
import { Screen } from '../components/common/Screen';
import { WeekPager } from '../components/common/WeekPager';
import { RecapContent } from '../components/progress/recap/RecapContent';
import { useLatestRecapWeekEnd, useRecapQuery } from '../hooks/useRecap';
import { useToday } from '../hooks/useStoreValue';

export function RecapScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const latestWeekEnd = useLatestRecapWeekEnd();
  const query = useRecapQuery(route.params?.weekEnd, latestWeekEnd);

  return (
    <Screen title={t('progress.recap.title')}>
      <QueryContent query={query}>
        {(recap) => (
          <>
            <WeekPager
              weekStart={recap.weekStart}
              canGoBack={recap.hasEarlierWeeks}
              canGoForward={recap.weekEnd < today}
              onChange={(weekStart) => navigation.setParams({ weekEnd: getWeekEnd(weekStart) })}
            />
            <RecapContent recap={recap} latestWeekEnd={latestWeekEnd} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
