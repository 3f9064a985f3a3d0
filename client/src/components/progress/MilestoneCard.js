import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useRunAction } from '../../hooks/useRunAction';
import { describeAchievement } from './achievements/describeAchievement';
import { DismissibleNotice } from './DismissibleNotice';
import { LevelUpCard } from './levels/LevelUpCard';
import { useNewMilestones } from './useNewMilestones';

const MAX_NAMED_ACHIEVEMENTS = 3;

/** Announces a new level and new achievements until it is dismissed. It is inline, so it blocks no other control. */
export function MilestoneCard() {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const runAction = useRunAction();
  const milestones = useNewMilestones();
  if (!milestones) {
    return null;
  }

  const { level, achievements, nextSeenMilestones } = milestones;
  const count = achievements.length;
  const names = formatList(listNames(achievements, t));
  const dismissMilestones = () => runAction((actions) => actions.progress.markMilestonesSeen(nextSeenMilestones));

  if (level) {
    const message = t('progress.milestones.levelMessage', { count, names });
    return <LevelUpCard key={level.id} level={level} message={message} onDismiss={dismissMilestones} />;
  }
  const textValues = { ...describeAchievement(achievements[0], t), count, names };
  return (
    <DismissibleNotice
      tone="warning"
      emoji={achievements[0].picture}
      title={t('progress.milestones.achievementTitle', textValues)}
      message={t('progress.milestones.achievementMessage', textValues)}
      onDismiss={dismissMilestones}
    />
  );
}

function listNames(achievements, t) {
  const names = achievements.slice(0, MAX_NAMED_ACHIEVEMENTS).map(({ id }) => t(`progress.achievements.names.${id}`));
  const omittedCount = achievements.length - names.length;
  return omittedCount > 0 ? [...names, t('common.moreNames', { count: omittedCount })] : names;
}
