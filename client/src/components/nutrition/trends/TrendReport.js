import { useNavigation } from '@react-navigation/native';
import { TRACKED_NUTRIENTS, TREND_PERIODS, mapNutrients, summarizeTrend } from '@thyme-left/domain/nutrition';
import { useTranslation } from 'react-i18next';
import { useGoals } from '../../../hooks/useNutrition';
import { useToday } from '../../../hooks/useStoreValue';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { EmptyState } from '../../common/EmptyState';
import { SectionHeading } from '../../common/SectionHeading';
import { StatGroup } from '../../common/StatGroup';
import { AverageRow } from './AverageRow';
import { NutrientChartCard } from './NutrientChartCard';

export function TrendReport({ days, periodId, nutrient, onChangeNutrient }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const goals = useGoals();

  if (days.every((day) => day.entries.length === 0)) {
    return (
      <EmptyState
        emoji="📊"
        sideEmojis={['🥦', '🍎', '🥚', '🍞']}
        title={t('nutrition.trends.empty.title')}
        message={t('nutrition.trends.empty.message')}
        actionLabel={t('nutrition.trends.empty.action')}
        onAction={() => navigation.goBack()}
      />
    );
  }

  const { daysPerPoint } = TREND_PERIODS[periodId];
  const trends = mapNutrients((name) =>
    summarizeTrend(days, { nutrient: name, goal: goals[name], daysPerPoint, today }),
  );
  const { loggedDayCount, nearGoalDayCount } = trends[nutrient];

  return (
    <>
      <NutrientChartCard
        trend={trends[nutrient]}
        nutrient={nutrient}
        goal={goals[nutrient]}
        dateStyle={periodId === 'week' ? 'weekday' : 'monthDay'}
        onChangeNutrient={onChangeNutrient}
      />
      <StatGroup
        stats={[
          { value: loggedDayCount, label: t('nutrition.trends.daysLogged', { count: loggedDayCount }) },
          { value: nearGoalDayCount, label: t('nutrition.trends.daysNearGoal', { count: nearGoalDayCount }) },
        ]}
      />
      <SectionHeading title={t('nutrition.trends.averages')} />
      <Card>
        {TRACKED_NUTRIENTS.map((name) => (
          <AverageRow key={name} nutrient={name} average={trends[name].average} goal={goals[name]} />
        ))}
        <AppText variant="caption" color="secondaryText">
          {t('nutrition.trends.method')}
        </AppText>
      </Card>
    </>
  );
}
