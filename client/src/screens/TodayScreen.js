import { useTranslation } from 'react-i18next';
import { DeferredContent } from '../components/common/DeferredContent';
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
import { EmptyKitchen } from '../components/today/EmptyKitchen';
import { TodayHeader } from '../components/today/TodayHeader';
import { UnshoppedPlanRow } from '../components/today/UnshoppedPlanRow';
import { ResumeWorkoutCard } from '../components/workouts/ResumeWorkoutCard';
import { useProfile, useStoreValue } from '../hooks/useStoreValue';

/** The grid of common foods stays on Today until this many batches are in stock. */
const MIN_STOCKED_COUNT = 6;

/** What is in progress and what to cook come first. Cards that stay until they are answered follow them. */
export function TodayScreen() {
  const { t } = useTranslation();
  const hasStock = useStoreValue('pantry', (state) => countStockedItems(state) > 0);
  const needsMoreFoods = useStoreValue('pantry', (state) => countStockedItems(state) < MIN_STOCKED_COUNT);
  const hasExpiryAlerts = useProfile((profile) => profile.reminderExpiry);

  return (
    <TabScreen title={t('common.navigation.Today')}>
      <TodayHeader hasStock={hasStock} />
      <ResumeCookCards />
      <GroceryRunCard />
      <ResumeWorkoutCard />
      <StreakNotice />
      {hasStock ? (
        <>
          <ExpiringStrip />
          <LeftoverOffers />
          <DailyIdeaCard />
          <SurpriseButton variant="primary" />
          {needsMoreFoods && <CommonFoodGrid />}
        </>
      ) : (
        <>
          <UnshoppedPlanRow />
          <TodayMealsCard />
          <EmptyKitchen />
          <CommonFoodGrid />
          <SurpriseButton variant="secondary" />
        </>
      )}
      <DeferredContent>
        {hasExpiryAlerts && <NotificationPermissionNotice />}
        <MilestoneCard />
        <TodayRingsCard />
        {hasStock && <TodayMealsCard />}
        <CurrentChallengeCard />
        <UnseenRecapCard />
        <RateWeekCard />
      </DeferredContent>
    </TabScreen>
  );
}

function countStockedItems({ pantryItems }) {
  return pantryItems.filter((item) => item.qty > 0).length;
}
