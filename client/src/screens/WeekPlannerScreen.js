import { getWeekEnd, getWeekStart } from '@thyme-left/domain/dates';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { EmptyState } from '../components/common/EmptyState';
import { QueryPlaceholder } from '../components/common/QueryPlaceholder';
import { PlanWeekPager } from '../components/planner/PlanWeekPager';
import { WeekPlanView } from '../components/planner/week/WeekPlanView';
import { TabScreen } from '../components/shell/TabScreen';
import { SPACE } from '../constants/theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { useStoredWeek } from '../hooks/useStoredWeek';
import { useProfile, useToday } from '../hooks/useStoreValue';

/** Returns null unless text is a calendar date. A deep link can put any text in a route parameter. */
function parseDateParameter(text) {
  return text && z.iso.date().safeParse(text).success ? text : null;
}

export function WeekPlannerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const bottomInset = useBottomInset();
  const weekStartsOn = useProfile((profile) => profile.weekStartsOn);
  const weekStart = getWeekStart(parseDateParameter(route.params?.weekStart) ?? today, weekStartsOn);
  const { input, query } = useStoredWeek(weekStart);
  const hasGrid = input !== null && (input.plan.slots.length > 0 || getWeekEnd(weekStart) >= today);
  const showCurrentWeek = () => navigation.setParams({ weekStart: undefined });

  return (
    <TabScreen title={t('common.navigation.Planner')} isScrollable={false}>
      <View style={styles.pager}>
        <PlanWeekPager
          weekStart={weekStart}
          onChange={(newWeekStart) => navigation.setParams({ weekStart: newWeekStart })}
        />
      </View>
      {hasGrid ? (
        <WeekPlanView input={input} onShowCurrentWeek={showCurrentWeek} />
      ) : (
        <ScrollView contentContainerStyle={{ padding: SPACE.lg, paddingBottom: bottomInset + SPACE.lg }}>
          {!input && <QueryPlaceholder query={query} />}
          {input && (
            <EmptyState
              emoji="🍽️"
              sideEmojis={['🗓️', '🥄']}
              title={t('planner.empty.pastTitle')}
              message={t('planner.empty.pastMessage')}
              actionLabel={t('planner.goToCurrentWeek')}
              onAction={showCurrentWeek}
            />
          )}
        </ScrollView>
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  pager: { paddingHorizontal: SPACE.sm, paddingVertical: 3 },
});
