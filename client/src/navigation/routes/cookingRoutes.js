import { CookingScreen } from '../../screens/CookingScreen';
import { FinishCookingScreen } from '../../screens/FinishCookingScreen';

export const COOKING_ROUTES = [
  {
    name: 'Cooking',
    getComponent: () => CookingScreen,
    path: 'cooking',
    // A swipe to the right goes to the previous step, not to the previous screen.
    options: { animation: 'slide_from_bottom', gestureEnabled: false },
  },
  { name: 'FinishCooking', getComponent: () => FinishCookingScreen },
];
