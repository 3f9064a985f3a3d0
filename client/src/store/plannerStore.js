import { DAYS_PER_WEEK, addDays, toCalendarDate } from '@thyme-left/domain/dates';
import { unionBy } from 'es-toolkit';
import { createMirrorStore } from './createMirrorStore';

// The generator varies meals over 12 whole weeks before the current one.
const HISTORY_WEEK_COUNT = 13;

/** planSlots has every slot from historyStart on, and the older slots that hold a like or a pass. */
export async function createPlannerStore(context) {
  const historyStart = addDays(toCalendarDate(context.services.clock.now()), -HISTORY_WEEK_COUNT * DAYS_PER_WEEK);

  async function listInitialSlots(planSlots) {
    const [recentSlots, ratedSlots] = await Promise.all([
      planSlots.listFrom(historyStart),
      planSlots.listWithFeedback(),
    ]);
    return unionBy(recentSlots, ratedSlots, (slot) => slot.id);
  }

  const store = await createMirrorStore(context, ['mealPlans', 'planSlots', 'rotations'], {
    planSlots: listInitialSlots,
  });
  store.setState({ historyStart });
  return store;
}
