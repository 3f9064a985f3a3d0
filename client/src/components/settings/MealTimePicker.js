import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EMOJI_BY_MEAL } from '../../constants/meals';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { ArtworkScene } from '../common/ArtworkScene';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Stepper } from '../common/Stepper';

const MINUTES_PER_HOUR = 60;
const STEP_MINUTES = 30;
const LATEST_MINUTE = 24 * MINUTES_PER_HOUR - STEP_MINUTES;

export function MealTimePicker({ profile: { mealTimes }, onChange }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { isNarrow } = useLayout();

  return (
    <RowGroup>
      <ArtworkScene emoji="⏰" sideEmojis={['☀️', '🌙', '☕', '🥐']} height={150} />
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
              onChange={(minuteOfDay) => onChange({ mealTimes: { ...mealTimes, [meal]: toTime(minuteOfDay) } })}
              style={styles.stepper}
            />
          }
        />
      ))}
    </RowGroup>
  );
}

function toMinuteOfDay(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * MINUTES_PER_HOUR + minutes;
}

function toTime(minuteOfDay) {
  const parts = [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

const styles = StyleSheet.create({
  stepper: { minWidth: 156 },
});
