import { createLineActions } from './shopping/lineActions';
import { createListActions } from './shopping/listActions';
import { createMealActions } from './shopping/mealActions';
import { createRunActions } from './shopping/runActions';

export function createShoppingActions(context) {
  return {
    ...createListActions(context),
    ...createLineActions(context),
    ...createMealActions(context),
    ...createRunActions(context),
  };
}
