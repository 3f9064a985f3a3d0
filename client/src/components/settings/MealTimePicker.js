import { MINUTES_PER_DAY, fromMinuteOfDay, toMinuteOfDay } from '@thyme-left/domain/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EMOJI_BY_MEAL } from '../../constants/meals';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { ArtworkScene } from '../common/ArtworkScene';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Stepper } from '../common/Stepper';

const STEP_MINUTES = 30;
const LATEST_MINUTE = MINUTES_PER_DAY - STEP_MINUTES;

export function MealTimePicker({ profile: { mealTimes }, onChange }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { isNarrow } = useLayout();

  return (
    <RowGroup header={<ArtworkScene emoji="⏰" sideEmojis={['☀️', '🌙', '☕', '🥐']} height={150} />}>
      {Object.entries(EMOJI_BY_MEAL).map(([meal, emoji]) => (
        <ListRow
          key={meal}
          emoji={isNarrow ? undefined : emoji}
          title={t(`foods.meals.${meal}`)}
          detail={
            <Stepper
              label={t('settings.household.mealTime', { meal: t(`foods.meals.${meal}`) })}
              value={toMinuteOfDay(mealTimes[meal])}
              valueText={formatTime(mealTimes[meal])}
              min={0}
              max={LATEST_MINUTE}
              step={STEP_MINUTES}
              onChange={(minuteOfDay) =>
                onChange({ mealTimes: { ...mealTimes, [meal]: fromMinuteOfDay(minuteOfDay) } })
              }
              style={styles.stepper}
            />
          }
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  stepper: { minWidth: 156 },
});
