import { useTranslation } from 'react-i18next';
import { HeroCard } from '../components/common/HeroCard';
import { Screen } from '../components/common/Screen';
import { FreezeCard } from '../components/progress/streak/FreezeCard';
import { StreakCalendar } from '../components/progress/streak/StreakCalendar';
import { ReminderSwitches } from '../components/reminders/ReminderSwitches';
import { useStreak } from '../hooks/useProgress';

export function StreakScreen() {
  const { t } = useTranslation();
  const { current, best } = useStreak();

  return (
    <Screen title={t('progress.streak.title')}>
      <HeroCard
        emojis={['🔥', '🌶️', '🍳', '✨', '✨']}
        title={t('progress.streak.length', { count: current })}
        message={t(`progress.streak.${current < best ? 'belowBest' : 'atBest'}`, { best })}
      />
      <StreakCalendar />
      <FreezeCard />
      <ReminderSwitches kinds={['streak']} />
    </Screen>
  );
}
