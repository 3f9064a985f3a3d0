import { createTimer, pauseTimer } from '@thyme-left/domain/cooking';
import { createI18n } from '../../src/locales/createI18n';
import { buildTimerContent } from '../../src/widgets/liveContent';
import { buildWidgetTimeline } from '../../src/widgets/widgetTimeline';

const { t } = createI18n();

export const NOW = new Date('2027-01-11T12:00');
const STREAK = { current: 12, best: 12, freezes: 1, lastActiveDate: '2027-01-11', daysSinceFreeze: 5 };

export const RUN_CONTENT = {
  title: '2 left to get',
  body: '2 cans black beans · Paper towels',
  progressText: '1 of 3 in your cart',
  checkedCount: 1,
  lineCount: 3,
  url: 'thymeleft://run',
};

const PANTRY_ITEMS = [
  { id: 'milk', name: 'Milk', qty: 1, expiresOn: '2027-01-18' },
  { id: 'avocado', name: 'Avocado', qty: 1, expiresOn: '2027-01-11' },
  { id: 'spinach', name: 'Spinach', qty: 1, expiresOn: '2027-01-12' },
];

export function createTimeline({ pantryItems = PANTRY_ITEMS, streak = STREAK, today = '2027-01-11' } = {}) {
  return buildWidgetTimeline({ pantryItems, streak, today }, t);
}

/** Each of definitions is { label, minutes, isPaused? } and starts at NOW. */
export function createTimerContent(...definitions) {
  const timers = definitions.map(({ label, minutes, isPaused }, index) => {
    const fields = { id: `timer${index}`, kind: 'cooking', label, durationSeconds: minutes * 60, recipeId: 'paella' };
    const timer = createTimer(fields, NOW);
    return isPaused ? pauseTimer(timer, NOW) : timer;
  });
  return buildTimerContent({ timers, now: NOW }, t);
}
