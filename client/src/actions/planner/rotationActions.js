import { getWeekStart } from '@thyme-left/domain/dates';
import { listMissingRotationSlots } from '@thyme-left/domain/planner';
import { getPlanInput } from '../../utils/planInput';
import { storeRecipe } from '../recipeWrites';
import { editSlots } from './planWrites';

export function createRotationActions({ database, stores }) {
  /** A recipe has at most one rotation, which has the recipe's id. Its first meal is planned if that cell is free. */
  function saveRotation(recipe, { meal, every, nextDate }) {
    return database.runTransaction(async (repositories) => {
      const rotation = { id: recipe.id, recipeId: recipe.id, meal, every, nextDate };
      const input = getPlanInput(stores, getWeekStart(nextDate, stores.profile.getState().profile.weekStartsOn));
      await storeRecipe(repositories, recipe);
      await repositories.rotations.save(rotation);
      await repositories.planSlots.saveAll(
        listMissingRotationSlots({ ...input, recipes: [recipe], rotations: [rotation] }),
      );
    });
  }

  /** The meals that the rotation has already planned stay, as ordinary meals. */
  function deleteRotation(id) {
    return database.runTransaction(async (repositories) => {
      await repositories.rotations.remove(id);
      await editSlots(repositories, stores.clock.getState(), (slots) =>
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
