import { addDays, DAYS_PER_WEEK } from '@thyme-left/domain/dates';
import { getProgressWeekStart } from '@thyme-left/domain/progress';
import { useTranslation } from 'react-i18next';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useStoreValue';
import { RowGroup } from '../../common/RowGroup';
import { SectionHeading } from '../../common/SectionHeading';
import { XpRow } from './XpRow';

const MAX_EVENT_COUNT = 5;

/** The latest XP events of this week and last week. It renders nothing when there are none. */
export function LatestXpList() {
  const { t } = useTranslation();
  const startDate = getProgressWeekStart(addDays(useToday(), -DAYS_PER_WEEK));
  const { data: events = [] } = useDatabaseQuery({
    key: ['latestXpEvents', startDate],
    tableNames: ['xpEvents'],
    read: ({ xpEvents }) => xpEvents.listLatest({ startDate, limit: MAX_EVENT_COUNT }),
  });
  if (events.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeading title={t('progress.xp.latest')} />
      <RowGroup>
        {events.map(({ id, type, subject, points }) => (
          <XpRow
            key={id}
            type={type}
            points={points}
            title={type === 'challenge' ? t(`progress.challenges.names.${subject}`) : subject}
            subtitle={t(`progress.xp.events.${type}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
