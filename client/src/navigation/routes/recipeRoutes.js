import { RecipeEditorScreen } from '../../screens/RecipeEditorScreen';
import { RecipeViewScreen } from '../../screens/RecipeViewScreen';

export const RECIPE_ROUTES = [
  { name: 'RecipeView', getComponent: () => RecipeViewScreen },
  { name: 'RecipeEditor', getComponent: () => RecipeEditorScreen },
];
