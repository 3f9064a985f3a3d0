import { findPlannedSlot, getMealInstant, listLeftoverUses } from '@thyme-left/domain/cooking';
import { toCalendarDate } from '@thyme-left/domain/dates';
import { readRecipe } from '../recipeWrites';
import { saveLeftoverMeal } from './mealWrites';
import { recordCook } from './recordCook';

/** The result of each action is that of recordCook. */
export function createMealActions(context) {
  const { database, services, stores } = context;

  function finishCook(cook) {
    return database.runTransaction((repositories) => recordCook(repositories, cook, context));
  }

  /** Confirms a planned meal with its own servings. A leftovers slot deducts leftovers, not ingredients. */
  function confirmSlot(slotId) {
    return database.runTransaction(async (repositories) => {
      const slot = await repositories.planSlots.getById(slotId);
      const recipe = slot && (await readRecipe(repositories, slot.recipeId));
      if (!recipe) {
        throw new Error(`slotId=${slotId} has no recipe`);
      }
      return slot.kind === 'leftovers'
        ? serveLeftoverSlot(repositories, slot, recipe)
        : recordCook(repositories, { recipe, slotId }, context);
    });
  }

  async function serveLeftoverSlot(repositories, slot, recipe) {
    if (slot.status === 'cooked') {
      return { status: 'duplicate' };
    }
    const eatenAt = getMealInstant(slot, { now: services.clock.now(), profile: stores.profile.getState().profile });
    const uses = listLeftoverUses(slot, await repositories.pantryItems.listAll());
    const { isExcluded } = await saveLeftoverMeal(repositories, { uses, recipe, slot, eatenAt }, context);
    return { status: 'recorded', isExcluded };
  }

  /** Deducts qty of a leftovers item and logs one serving. It confirms a slot that plans those leftovers today. */
  function eatLeftovers(itemId, qty = 1) {
    return database.runTransaction(async (repositories) => {
      const item = await repositories.pantryItems.getById(itemId);
      if (!item?.qty) {
        return { status: 'duplicate' };
      }
      const eatenAt = services.clock.now();
      const slots = await repositories.planSlots.listFrom(toCalendarDate(eatenAt));
      const leftoverSlots = slots.filter(({ kind, recipeId }) => kind === 'leftovers' && recipeId === item.recipeId);
      const slot = findPlannedSlot(leftoverSlots, eatenAt);
      const recipe = await readRecipe(repositories, item.recipeId);
      const { isExcluded } = await saveLeftoverMeal(
        repositories,
        { uses: [{ itemId, qty }], recipe, name: item.name, slot, eatenAt },
        context,
      );
      return { status: 'recorded', isExcluded };
    });
  }

  return { finishCook, confirmSlot, eatLeftovers };
}
