import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunAction } from './useRunAction';

const NOTICE_ORDER = [
  'noRecipes',
  'lockedSlotReplaced',
  'tooFewRecipes',
  'overBudget',
  'rotationSkipped',
  'overTimeLimit',
];

function waitForNextFrame() {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

/** Returns { generateWeek(options), isGenerating, notices, dismissNotices } for the week of plan. */
export function useWeekGeneration(plan) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const [isGenerating, setIsGenerating] = useState(false);
  const [lastResult, setLastResult] = useState(null);

  async function runGeneration(actions, options) {
    const outcome = await actions.planner.generateWeek(plan.weekStart, options);
    const notices = sortBy(outcome.result.notices, [(notice) => NOTICE_ORDER.indexOf(notice.type)]);
    setLastResult({ planId: plan.id, generatedAt: outcome.result.generatedAt, notices });
    return outcome;
  }

  function formatOutcome({ notices }) {
    const hasEmptyMeals = notices.some((notice) => notice.type === 'noRecipes');
    return t(hasEmptyMeals ? 'planner.generate.incomplete' : 'planner.generate.done');
  }

  async function generateWeek(options) {
    setIsGenerating(true);
    // The generator blocks the JavaScript thread. The progress is committed in one frame and drawn by the next.
    await waitForNextFrame();
    await waitForNextFrame();
    await runAction((actions) => runGeneration(actions, options), { message: formatOutcome, canUndo: true });
    setIsGenerating(false);
  }

  // Undo restores the earlier generatedAt, which hides the notices of the plan that was undone.
  const isResultCurrent = lastResult?.planId === plan.id && lastResult.generatedAt === plan.generatedAt;

  return {
    generateWeek,
    isGenerating,
    notices: isResultCurrent ? lastResult.notices : [],
    dismissNotices: () => setLastResult(null),
  };
}
