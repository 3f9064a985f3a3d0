import { hasFeature } from '@thyme-left/domain/account';
import { getWeekEnd } from '@thyme-left/domain/dates';
import { planRemainingWeek } from '@thyme-left/domain/planner';
import { getRemainingBudget, sumPurchases } from '@thyme-left/domain/shopping';
import { differenceBy } from 'es-toolkit';
import { selectEntitlement } from '../../store/accountSelectors';
import { getPlanInput } from '../../utils/planInput';
import { editSlots, saveWeekFields } from './planWrites';

const SEED_HEX_LENGTH = 7;

export function createWeekActions({ database, stores, services }) {
  /** The result is { generatedAt, notices }. */
  function generateWeek(weekStart, { keepsPlannedMeals = false } = {}) {
    return database.runTransaction(async (repositories) => {
      if (!hasFeature(selectEntitlement(stores.device.getState()), 'learningPlanner')) {
        throw new Error('generateWeek requires the learningPlanner feature');
      }
      const now = services.clock.now();
      const input = getPlanInput(stores, weekStart);
      const seed = Number.parseInt(services.createId().slice(0, SEED_HEX_LENGTH), 16);
      const purchases = await repositories.purchases.listBetween(weekStart, getWeekEnd(weekStart));
      const budget = getRemainingBudget(input.budget, sumPurchases(purchases));
      const { slots: weekSlots, notices } = planRemainingWeek({ ...input, budget, now, seed, keepsPlannedMeals });
      const generatedAt = now.toISOString();

      await editSlots(repositories, { today: input.today }, (slots) => [
        ...differenceBy(slots, input.plan.slots, (slot) => slot.id),
        ...weekSlots,
      ]);
      await saveWeekFields(repositories, input.plan, { generatedAt });
      return { generatedAt, notices };
    });
  }

  function updateWeek(weekStart, fields) {
    return database.runTransaction((repositories) =>
      saveWeekFields(repositories, getPlanInput(stores, weekStart).plan, fields),
    );
  }

  return {
    generateWeek,
    setShoppingDate: (weekStart, shoppingDate) => updateWeek(weekStart, { shoppingDate }),
    rateWeek: (weekStart, rating) => updateWeek(weekStart, { rating }),
  };
}
