import { LogFoodScreen } from '../../screens/LogFoodScreen';
import { NutritionGoalsScreen } from '../../screens/NutritionGoalsScreen';
import { NutritionScreen } from '../../screens/NutritionScreen';
import { NutritionTrendsScreen } from '../../screens/NutritionTrendsScreen';

export const NUTRITION_ROUTES = [
  { name: 'Nutrition', getComponent: () => NutritionScreen, path: 'nutrition' },
  { name: 'LogFood', getComponent: () => LogFoodScreen, options: { animation: 'slide_from_bottom' } },
  { name: 'NutritionTrends', getComponent: () => NutritionTrendsScreen },
  { name: 'NutritionGoals', getComponent: () => NutritionGoalsScreen },
];
