import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { ResumeCookCards } from '../components/cooking/ResumeCookCards';
import { TodayRingsCard } from '../components/nutrition/TodayRingsCard';
import { CommonFoodGrid } from '../components/pantry/CommonFoodGrid';
import { ExpiringStrip } from '../components/pantry/ExpiringStrip';
import { RateWeekCard } from '../components/planner/RateWeekCard';
import { TodayMealsCard } from '../components/planner/TodayMealsCard';
import { CurrentChallengeCard } from '../components/progress/challenges/CurrentChallengeCard';
import { MilestoneCard } from '../components/progress/MilestoneCard';
import { UnseenRecapCard } from '../components/progress/recap/UnseenRecapCard';
import { StreakNotice } from '../components/progress/streak/StreakNotice';
import { NotificationPermissionNotice } from '../components/reminders/NotificationPermissionNotice';
import { TabScreen } from '../components/shell/TabScreen';
import { GroceryRunCard } from '../components/shopping/GroceryRunCard';
import { DailyIdeaCard } from '../components/suggestions/DailyIdeaCard';
import { LeftoverOffers } from '../components/suggestions/LeftoverOffers';
import { SurpriseButton } from '../components/suggestions/SurpriseButton';
import { TodayHeader } from '../components/today/TodayHeader';
import { ResumeWorkoutCard } from '../components/workouts/ResumeWorkoutCard';
import { useStoreValue } from '../hooks/useStoreValue';

export function TodayScreen({ navigation }) {
  const { t } = useTranslation();
  const isPantryEmpty = useStoreValue('pantry', (state) => state.pantryItems.length === 0);

  return (
    <TabScreen title={t('common.navigation.Today')}>
      <TodayHeader isFirstUse={isPantryEmpty} />
      <ResumeCookCards />
      <GroceryRunCard />
      <ResumeWorkoutCard />
      <StreakNotice />
      <MilestoneCard />
      <NotificationPermissionNotice />
      <ExpiringStrip />
      {isPantryEmpty && (
        <EmptyState
          emoji="🧺"
          sideEmojis={['🥦', '🍎', '🥚', '🥕']}
          title={t('today.empty.title')}
          message={t('today.empty.message')}
          actionLabel={t('today.empty.action')}
          actionIcon="add"
          onAction={() => navigation.navigate('ItemForm')}
        />
      )}
      {isPantryEmpty && <CommonFoodGrid />}
      <LeftoverOffers />
      {!isPantryEmpty && <DailyIdeaCard />}
      <SurpriseButton variant={isPantryEmpty ? 'secondary' : 'primary'} />
      <TodayRingsCard />
      <TodayMealsCard />
      <CurrentChallengeCard />
      <UnseenRecapCard />
      <RateWeekCard />
    </TabScreen>
  );
}
