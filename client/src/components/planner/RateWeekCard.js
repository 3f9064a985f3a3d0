import { useNavigation } from '@react-navigation/native';
import { DAYS_PER_WEEK, addDays } from '@thyme-left/domain/dates';
import { listRatableSlots } from '@thyme-left/domain/planner';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useCurrentWeekStart } from '../../hooks/useCurrentWeekStart';
import { usePlanInput } from '../../hooks/usePlanInput';
import { useRunAction } from '../../hooks/useRunAction';
import { useDeviceValue } from '../../hooks/useStoreValue';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { WeekStars } from './feedback/WeekStars';
import { RecipeStrip } from './RecipeStrip';

/** Asks for the rating of last week until it is rated or dismissed. */
export function RateWeekCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { plan, today } = usePlanInput(addDays(useCurrentWeekStart(), -DAYS_PER_WEEK));
  const { weekStart } = plan;
  const isDismissed = useDeviceValue('dismissedRatingWeekStart') === weekStart;
  const slots = listRatableSlots(plan.slots, today);
  if (plan.rating !== null || isDismissed || slots.length === 0) {
    return null;
  }

  async function startRating(rating) {
    if (await runAction((actions) => actions.planner.rateWeek(weekStart, rating))) {
      navigation.navigate('RateWeek', { weekStart });
    }
  }

  return (
    <Card isFlush>
      <RecipeStrip slots={slots} />
      <Column gap="xs" style={styles.body}>
        <AppText role="heading" variant="section" align="center">
          {t('planner.rating.prompt')}
        </AppText>
        <AppText color="secondaryText" align="center">
          {t('planner.rating.promptMessage')}
        </AppText>
        <WeekStars label={t('planner.rating.prompt')} rating={null} onChange={startRating} />
        <Button
          isSmall
          variant="text"
          label={t('planner.rating.dismiss')}
          onPress={() => runAction((actions) => actions.planner.dismissRatingPrompt(weekStart))}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACE.lg, paddingBottom: SPACE.xs },
});
