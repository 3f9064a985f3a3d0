import { AchievementsScreen } from '../../screens/AchievementsScreen';
import { LevelsScreen } from '../../screens/LevelsScreen';
import { ProgressScreen } from '../../screens/ProgressScreen';
import { RecapScreen } from '../../screens/RecapScreen';
import { StreakScreen } from '../../screens/StreakScreen';

export const PROGRESS_ROUTES = [
  { name: 'Progress', getComponent: () => ProgressScreen, path: 'progress' },
  { name: 'Streak', getComponent: () => StreakScreen, path: 'streak' },
  { name: 'Recap', getComponent: () => RecapScreen, path: 'recap' },
  { name: 'Achievements', getComponent: () => AchievementsScreen },
  { name: 'Levels', getComponent: () => LevelsScreen },
];
