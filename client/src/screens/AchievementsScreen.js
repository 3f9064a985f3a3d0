import { groupBy } from 'es-toolkit';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { SectionHeading } from '../components/common/SectionHeading';
import { AchievementGrid } from '../components/progress/achievements/AchievementGrid';
import { useAchievements } from '../hooks/useProgress';

export function AchievementsScreen() {
  const { t } = useTranslation();
  const achievementsByGroup = groupBy(useAchievements(), (achievement) => achievement.group);

  return (
    <Screen title={t('progress.achievements.title')}>
      {Object.entries(achievementsByGroup).map(([group, achievements]) => (
        <Fragment key={group}>
          <SectionHeading
            title={t(`progress.achievements.groups.${group}`)}
            caption={t('progress.achievements.earnedCount', {
              count: achievements.filter((achievement) => achievement.isComplete).length,
              total: achievements.length,
            })}
          />
          <AchievementGrid achievements={achievements} />
        </Fragment>
      ))}
    </Screen>
  );
}
