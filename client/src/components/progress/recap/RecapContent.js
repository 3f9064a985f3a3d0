import { useNavigation } from '@react-navigation/native';
import { RECAP_TIME } from '@thyme-left/domain/progress';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useRunAction } from '../../../hooks/useRunAction';
import { openTab } from '../../../navigation/openTab';
import { EmptyState } from '../../common/EmptyState';
import { describeWeek } from './describeWeek';
import { RecapReport } from './RecapReport';
import { ShareRecapButton } from './ShareRecapButton';

/** The report of recap, or the reason that it has none. Showing the recap of latestWeekEnd marks it as seen. */
export function RecapContent({ recap, latestWeekEnd }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const actionProps = { actionLabel: t('progress.recap.openToday'), onAction: () => openTab(navigation, 'Today') };

  useEffect(() => {
    if (recap.weekEnd === latestWeekEnd) {
      runAction((actions) => actions.progress.markRecapSeen(latestWeekEnd));
    }
  }, [recap.weekEnd, latestWeekEnd, runAction]);

  if (recap.weekEnd > latestWeekEnd) {
    return (
      <EmptyState
        emoji="💌"
        sideEmojis={['🥑', '🍳', '🥕', '🍃']}
        title={t('progress.recap.pending.title', { time: formatTime(RECAP_TIME) })}
        message={t(`progress.recap.pending.${recap.isEmpty ? 'message' : 'soFar'}`, describeWeek(recap, t))}
        {...actionProps}
      />
    );
  }
  if (recap.isEmpty) {
    return (
      <EmptyState
        emoji="🫖"
        sideEmojis={['🍪', '🍋']}
        title={t('progress.recap.empty.title')}
        message={t('progress.recap.empty.message')}
        {...actionProps}
      />
    );
  }
  return (
    <>
      <RecapReport recap={recap} />
      <ShareRecapButton recap={recap} />
    </>
  );
}
