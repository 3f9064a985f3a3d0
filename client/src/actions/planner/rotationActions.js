import { getWeekStart } from '@thyme-left/domain/dates';
import { getNextRotationDate, isSameCell, listMissingRotationSlots } from '@thyme-left/domain/planner';
import { getPlanInput } from '../../utils/planInput';
import { storeRecipe } from '../recipeWrites';
import { editSlots } from './planWrites';

export function createRotationActions({ database, stores }) {
  /** Plans the next meal of rotation if its cell is free, or marks that meal if it is planned already. */
  function planNextOccurrence(repositories, rotation, recipe) {
    const { today } = stores.clock.getState();
    const cell = { date: getNextRotationDate(rotation, today), meal: rotation.meal };
    const input = getPlanInput(stores, getWeekStart(cell.date, stores.profile.getState().profile.weekStartsOn));
    const isOccurrence = (slot) => isSameCell(slot, cell) && slot.recipeId === recipe.id;

    return editSlots(repositories, { today }, (slots) => [
      ...slots.map((slot) => (isOccurrence(slot) ? { ...slot, rotationId: rotation.id } : slot)),
      ...listMissingRotationSlots({ ...input, recipes: [recipe], rotations: [rotation] }),
    ]);
  }

  /** A recipe has at most one rotation, which has the recipe's id. */
  function saveRotation(recipe, { meal, every, nextDate }) {
    return database.runTransaction(async (repositories) => {
      const rotation = { id: recipe.id, recipeId: recipe.id, meal, every, nextDate };
      await storeRecipe(repositories, recipe);
      await repositories.rotations.save(rotation);
      await planNextOccurrence(repositories, rotation, recipe);
    });
  }

  /** The meals that the rotation has already planned stay, as ordinary meals. */
  function deleteRotation(id) {
    return database.runTransaction(async (repositories) => {
      await repositories.rotations.remove(id);
      await editSlots(repositories, { today: stores.clock.getState().today }, (slots) =>
        slots.map((slot) => (slot.rotationId === id ? { ...slot, rotationId: null } : slot)),
      );
    });
  }

  function planDueRotations(weekStart) {
    return database.runTransaction(({ planSlots }) =>
      planSlots.saveAll(listMissingRotationSlots(getPlanInput(stores, weekStart))),
    );
  }

  return { saveRotation, deleteRotation, planDueRotations };
}
