import { useNavigation } from '@react-navigation/native';
import { getCookedServings } from '@thyme-left/domain/planner';
import { useRunAction } from './useRunAction';
import { useRuntime } from './useRuntime';

/** Returns startCooking(cell) and confirmMeal(cell). Both cook the servings of the meal and of its leftovers. */
export function useMealCooking() {
  const { stores } = useRuntime();
  const navigation = useNavigation();
  const runAction = useRunAction();

  function toCookRequest({ slot, recipe }) {
    const servings = getCookedServings(slot, stores.planner.getState().planSlots, recipe);
    return { recipeId: recipe.id, servings, slotId: slot.id };
  }

  return {
    startCooking: (cell) => navigation.navigate('Cooking', toCookRequest(cell)),
    confirmMeal: (cell) => runAction((actions) => actions.cooking.confirmMeal(toCookRequest(cell))),
  };
}
