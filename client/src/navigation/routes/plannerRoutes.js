import { LearnedTastesScreen } from '../../screens/LearnedTastesScreen';
import { RateWeekScreen } from '../../screens/RateWeekScreen';
import { RotationListScreen } from '../../screens/RotationListScreen';
import { SavedPlanListScreen } from '../../screens/SavedPlanListScreen';

export const PLANNER_ROUTES = [
  { name: 'RateWeek', getComponent: () => RateWeekScreen },
  { name: 'SavedPlans', getComponent: () => SavedPlanListScreen },
  { name: 'Rotations', getComponent: () => RotationListScreen },
  { name: 'LearnedTastes', getComponent: () => LearnedTastesScreen },
];
