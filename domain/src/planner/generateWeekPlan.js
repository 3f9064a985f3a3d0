import { fitBudget } from './generator/fitBudget.js';
import { listSearchNotices } from './generator/notices.js';
import { createRecipeHistory } from './generator/recipeHistory.js';
import { fillCells, improveCells, prepareCellOptions } from './generator/search.js';
import { linkSurplusLeftovers } from './generator/surplusLeftovers.js';
import { createWeekLayout } from './generator/weekLayout.js';
import { createWeekModel, listPlannedSlots } from './generator/weekModel.js';
import { SEARCH } from './generator/weights.js';
import { createPlanContext, replaceContextSlots } from './planContext.js';

/**
 * Plans the week of weekStart as a whole and returns { weekStart, shoppingDate, slots, notices }.
 * plan holds the week's current slots, if any. The result is deterministic for an integer seed.
 */
export function generateWeekPlan({ plan, weekStart = plan.weekStart, seed = 0, ...input }) {
  const context = createPlanContext({ ...input, plan: { slots: [], ...plan, weekStart } });
  const history = createRecipeHistory(context);
  const layout = createWeekLayout(context, history);
  const replacedRecipeIds = new Set(context.slots.map((slot) => slot.recipeId));
  const week = createWeekModel(replaceContextSlots(context, layout.slots), { history, replacedRecipeIds, seed });

  prepareCellOptions(week);
  fillCells(week);
  for (let passIndex = 0; passIndex < SEARCH.improvementPassCount; passIndex += 1) {
    improveCells(week);
    linkSurplusLeftovers(week);
  }
  const budgetNotices = fitBudget(week, context);

  return {
    weekStart,
    shoppingDate: context.shoppingDate,
    slots: listPlannedSlots(week),
    notices: [...layout.notices, ...listSearchNotices(week), ...budgetNotices],
  };
}
