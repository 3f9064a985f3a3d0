import { isUsableOn } from '@thyme-left/domain/pantry';
import {
  MAIN_LIST_ID,
  addPlanDates,
  listPlanShortages,
  replacePlanNeeds,
  replaceRecipeNeeds,
} from '@thyme-left/domain/shopping';
import { getPlanInput } from '../../utils/planInput';
import { consumePantryBatches } from '../pantryWrites';
import { readList, updateListItems } from './listWrites';

/** Returns the actions that put what recipes and planned meals lack on the main list. */
export function createMealActions(context) {
  const { database, stores } = context;

  function addMissingIngredients({ recipe, servings }) {
    const updateItems = (listContext) => replaceRecipeNeeds({ ...getPlanInput(stores), recipe, servings }, listContext);
    return database.runTransaction((repositories) =>
      updateListItems(repositories, { listId: MAIN_LIST_ID, updateItems }, context),
    );
  }

  /** Adds the weeks of weekStarts to those that the list covers. Lines that the user removed return. */
  function shopWeeks(weekStarts) {
    return database.runTransaction(async (repositories) => {
      const list = await readList(repositories, MAIN_LIST_ID);
      const planDates = addPlanDates(list.planDates, { weekStarts, today: stores.clock.getState().today });
      await repositories.shoppingLists.save({ id: MAIN_LIST_ID, planDates, dismissedNeedIds: [] });
      return writePlanNeeds(repositories);
    });
  }

  /** Records every usable batch of the food of itemId as used up, and lists what the meals now lack. */
  function replaceMissingStock(itemId) {
    return database.runTransaction(async (repositories) => {
      const { today } = stores.clock.getState();
      const batches = await repositories.pantryItems.listBatchesOf(await repositories.pantryItems.listByIds([itemId]));
      const uses = batches.filter((batch) => isUsableOn(batch, today)).map((batch) => ({ itemId: batch.id }));
      await consumePantryBatches(repositories, uses, context);
      return writePlanNeeds(repositories);
    });
  }

  async function writePlanNeeds(repositories) {
    const { planDates, dismissedNeedIds } = await readList(repositories, MAIN_LIST_ID);
    // The stores do not yet hold what this transaction wrote to the pantry.
    const input = { ...getPlanInput(stores), pantryItems: await repositories.pantryItems.listAll() };
    const shortages = listPlanShortages(input, planDates);
    const updateItems = (listContext) => replacePlanNeeds({ shortages, dismissedNeedIds }, listContext);
    return updateListItems(repositories, { listId: MAIN_LIST_ID, updateItems }, context);
  }

  return {
    addMissingIngredients,
    shopWeeks,
    replaceMissingStock,
    updateFromPlan: () => database.runTransaction(writePlanNeeds),
  };
}
