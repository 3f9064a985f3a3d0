import { AppSettingsScreen } from '../../screens/AppSettingsScreen';
import { DietSettingsScreen } from '../../screens/DietSettingsScreen';
import { MealSettingsScreen } from '../../screens/MealSettingsScreen';

export const SETTINGS_ROUTES = [
  { name: 'Settings', getComponent: () => AppSettingsScreen, path: 'settings' },
  { name: 'DietSettings', getComponent: () => DietSettingsScreen },
  { name: 'MealSettings', getComponent: () => MealSettingsScreen },
];
