import { formatCountdown, getRemainingSeconds, getTimerStatus } from '@thyme-left/domain/cooking';
import { listLines, listRemainingLines } from '@thyme-left/domain/shopping';
import { subSeconds } from 'date-fns/subSeconds';
import { sortBy } from 'es-toolkit';
import { LINK_PREFIX } from '../constants/links';
import { DETAIL_SEPARATOR, formatLineTitle } from '../utils/shoppingText';

const NEXT_LINE_COUNT = 3;
/** A Live Activity is at most 160 points high, and its props are limited to 4 KB. */
export const MAX_ACTIVITY_TIMER_COUNT = 3;

/** Returns what the lock screen shows for groceryRun, or null when no run is in progress. */
export function buildRunContent({ groceryRun, listItems, aisleOrder }, { t, format }) {
  if (!groceryRun) {
    return null;
  }
  const { listId } = groceryRun;
  const remainingLines = listRemainingLines(listItems, { listId, aisleOrder });
  const lineCount = listLines(listItems, listId).length;
  const checkedCount = lineCount - remainingLines.length;
  const nextTitles = remainingLines.slice(0, NEXT_LINE_COUNT).map((line) => formatLineTitle(line, format));

  return {
    title: t('shopping.run.remaining', { count: remainingLines.length }),
    body: nextTitles.join(DETAIL_SEPARATOR) || t('shopping.run.doneMessage'),
    progressText: t('shopping.run.progress', { checkedCount, lineCount }),
    checkedCount,
    lineCount,
    url: `${LINK_PREFIX}run`,
  };
}

/** Returns what the lock screen shows for the cooking timers, soonest first and paused last, or null without any. */
export function buildTimerContent({ timers = [], now }, t) {
  const activeTimers = timers.filter((timer) => timer.kind === 'cooking' && getTimerStatus(timer, now) !== 'ended');
  if (activeTimers.length === 0) {
    return null;
  }
  const rows = activeTimers.map((timer) => buildTimerRow(timer, now));
  const hiddenCount = rows.length - MAX_ACTIVITY_TIMER_COUNT;

  return {
    timers: sortBy(rows, [(row) => row.endsAtMs ?? Infinity]),
    overflowText: hiddenCount > 0 ? t('native.moreTimers', { count: hiddenCount }) : null,
    pausedText: t('cooking.timer.paused'),
    endedText: t('cooking.timer.status.ended'),
    url: `${LINK_PREFIX}cooking`,
  };
}

/** The system counts down from startsAtMs to endsAtMs. Both are null while timer is paused. */
function buildTimerRow(timer, now) {
  const isPaused = getTimerStatus(timer, now) === 'paused';
  const remainingSeconds = getRemainingSeconds(timer, now);

  return {
    id: timer.id,
    label: timer.label,
    isPaused,
    startsAtMs: isPaused ? null : subSeconds(timer.endsAt, timer.durationSeconds).getTime(),
    endsAtMs: isPaused ? null : Date.parse(timer.endsAt),
    remainingText: formatCountdown(remainingSeconds),
    remainingShare: remainingSeconds / timer.durationSeconds,
    url: `${LINK_PREFIX}cooking?recipeId=${encodeURIComponent(timer.recipeId)}`,
  };
}
