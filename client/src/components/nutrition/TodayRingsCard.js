import { useNavigation } from '@react-navigation/native';
import { mapNutrients } from '@thyme-left/domain/nutrition';
import { MACROS } from '@thyme-left/domain/recipes';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useGoals, useNutritionDay } from '../../hooks/useNutrition';
import { useToday } from '../../hooks/useStoreValue';
import { Card } from '../common/Card';
import { RetryNotice } from '../common/RetryNotice';
import { Row } from '../common/Row';
import { GramRing } from './GramRing';
import { KcalBalance } from './KcalBalance';
import { KcalRing } from './KcalRing';
import { PlannedKcalNote } from './PlannedKcalNote';

// The card keeps its size while the day is read, and its rings then animate from empty.
const UNKNOWN_DAY = { totals: mapNutrients(() => ({ amount: null, unknownCount: 0 })), plannedKcal: 0 };

export function TodayRingsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goals = useGoals();
  const { day, isPending, isError, refetch } = useNutritionDay(useToday());
  const { totals, plannedKcal } = day ?? UNKNOWN_DAY;

  if (isError) {
    return <RetryNotice message={t('nutrition.day.ringsFailed')} onRetry={refetch} />;
  }
  return (
    <Card
      aria-label={isPending ? t('common.loading') : undefined}
      onPress={() => navigation.navigate('Nutrition')}
      style={styles.card}
    >
      <Row aria-hidden={isPending} justify="center" style={styles.calories}>
        <KcalRing isCompact total={totals.kcal} goal={goals.kcal} />
        <KcalBalance variant="row" total={totals.kcal} goal={goals.kcal} />
      </Row>
      <Row aria-hidden={isPending} justify="space-around" style={styles.macros}>
        {MACROS.map((macro) => (
          <GramRing key={macro} isCompact macro={macro} total={totals[macro]} goal={goals[macro]} />
        ))}
      </Row>
      <PlannedKcalNote plannedKcal={plannedKcal} align="center" style={styles.note} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs, paddingHorizontal: 14 },
  calories: { flexGrow: 1, gap: 10 },
  macros: { flexGrow: 4, gap: 6 },
  note: { width: '100%' },
});
