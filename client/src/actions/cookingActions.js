import { createMealActions } from './cooking/mealActions';
import { createSessionActions } from './cooking/sessionActions';
import { createSuggestionActions } from './cooking/suggestionActions';

export function createCookingActions(context) {
  return { ...createSessionActions(context), ...createMealActions(context), ...createSuggestionActions(context) };
}
