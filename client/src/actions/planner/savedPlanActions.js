import { getWeekEnd } from '@thyme-left/domain/dates';
import { putSlot, resolveSavedPlan, toSavedSlots } from '@thyme-left/domain/planner';
import { getPlanInput } from '../../utils/planInput';
import { editSlots } from './planWrites';

export function createSavedPlanActions({ database, stores, services }) {
  function savePlan(weekStart, name) {
    return database.runTransaction(async ({ mealPlans, planSlots }) => {
      const slots = await planSlots.listBetween(weekStart, getWeekEnd(weekStart));
      await mealPlans.save({ id: services.createId(), status: 'saved', name, savedSlots: toSavedSlots(slots) });
    });
  }

  /** The result is that of resolveSavedPlan. */
  function applySavedPlan({ savedSlots }, weekStart) {
    return database.runTransaction(async (repositories) => {
      const input = getPlanInput(stores, weekStart);
      const resolvedPlan = resolveSavedPlan({ ...input, savedSlots });
      await editSlots(repositories, { today: input.today }, (slots) => resolvedPlan.slots.reduce(putSlot, slots));
      return resolvedPlan;
    });
  }

  function renameSavedPlan(id, name) {
    return database.runTransaction(({ mealPlans }) => mealPlans.save({ id, name }));
  }

  function deleteSavedPlan(id) {
    return database.runTransaction(({ mealPlans }) => mealPlans.remove(id));
  }

  return { savePlan, applySavedPlan, renameSavedPlan, deleteSavedPlan };
}
