import { getMetricValue, selectFeaturedAchievements } from '@thyme-left/domain/progress';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { SectionHeading } from '../components/common/SectionHeading';
import { StatGroup } from '../components/common/StatGroup';
import { AchievementGrid } from '../components/progress/achievements/AchievementGrid';
import { ChallengeList } from '../components/progress/challenges/ChallengeList';
import { LevelCard } from '../components/progress/levels/LevelCard';
import { MilestoneCard } from '../components/progress/MilestoneCard';
import { RecapEntry } from '../components/progress/recap/RecapEntry';
import { StreakCard } from '../components/progress/streak/StreakCard';
import { useFormat } from '../hooks/useFormat';
import { useAchievements, useProgressState } from '../hooks/useProgress';

const STAT_METRICS = ['meals', 'rescuedFoods', 'challenges'];

export function ProgressScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { totals } = useProgressState();
  const achievements = useAchievements();
  const stats = STAT_METRICS.map((metric) => {
    const count = getMetricValue(totals, metric);
    return { value: formatNumber(count), label: t(`progress.totals.${metric}`, { count }) };
  });

  return (
    <Screen title={t('common.navigation.Progress')}>
      <MilestoneCard />
      <LevelCard onPress={() => navigation.navigate('Levels')} />
      <StatGroup stats={stats} />
      <StreakCard />
      <ChallengeList />
      <RecapEntry />
      <SectionHeading
        title={t('progress.achievements.title')}
        actionLabel={t('progress.achievements.seeAll', { count: achievements.length })}
        onAction={() => navigation.navigate('Achievements')}
      />
      <AchievementGrid achievements={selectFeaturedAchievements(achievements)} />
    </Screen>
  );
}
