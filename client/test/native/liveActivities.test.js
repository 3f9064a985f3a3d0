import { resetSystemState, systemState } from './expoWidgetsMock';
import { MS_PER_MINUTE } from '@thyme-left/domain/dates';
import { mapValues, range } from 'es-toolkit';
import { createLiveDisplay } from '../../src/services/liveDisplay';
import { NOW, RUN_CONTENT, createTimerContent } from './nativeFixtures';
import { evaluateLayout, listTexts, listUnsupportedTypes } from './widgetRuntime';

const RICE = { label: 'Rice', minutes: 10 };
const EGGS = { label: 'Eggs', minutes: 6 };

beforeEach(resetSystemState);

function renderActivity({ isStale = false } = {}) {
  const [{ name, propsJson }] = systemState.activities;
  return evaluateLayout(systemState.layoutByName[name], JSON.parse(propsJson), { colorScheme: 'light', isStale });
}

test('a grocery run fills the lock screen and every Dynamic Island region', async () => {
  await createLiveDisplay().showGroceryRun(RUN_CONTENT);

  expect(mapValues(renderActivity(), listTexts)).toEqual({
    banner: ['2 left to get', '1 of 3 in your cart', '2 cans black beans · Paper towels'],
    compactLeading: [],
    compactTrailing: ['2'],
    minimal: ['2'],
    expandedLeading: [],
    expandedCenter: ['2 left to get'],
    expandedTrailing: ['1/3'],
    expandedBottom: ['2 cans black beans · Paper towels'],
  });
});

test('a grocery run shows a check mark once everything is in the cart', async () => {
  await createLiveDisplay().showGroceryRun({ ...RUN_CONTENT, checkedCount: 3 });

  expect(renderActivity().compactLeading.props.systemName).toBe('checkmark.circle.fill');
});

test('the system counts the soonest timer down in the Dynamic Island', async () => {
  await createLiveDisplay().showTimers(createTimerContent(RICE, EGGS));
  const timerInterval = { lower: NOW.getTime(), upper: NOW.getTime() + 6 * MS_PER_MINUTE };
  const countdown = { props: { timerInterval, countsDown: true } };

  expect(renderActivity()).toMatchObject({
    compactLeading: { props: { systemName: 'timer' } },
    compactTrailing: countdown,
    minimal: countdown,
    expandedCenter: { props: { text: 'Eggs' } },
    expandedTrailing: countdown,
  });
});

test('a paused timer shows its remaining time', async () => {
  await createLiveDisplay().showTimers(createTimerContent({ ...RICE, isPaused: true }));

  expect(listTexts(renderActivity().banner)).toEqual(['Rice', 'Paused', '10:00']);
  expect(systemState.activities[0].staleAtMs).toBeUndefined();
});

test('the next timer takes over when the first one ends while the app is suspended', async () => {
  await createLiveDisplay().showTimers(createTimerContent(RICE, EGGS));

  const { banner, expandedCenter } = renderActivity({ isStale: true });

  expect(systemState.activities[0].staleAtMs).toBe(NOW.getTime() + 6 * MS_PER_MINUTE);
  expect(listTexts(banner)).toEqual(['Eggs', "Time's up", 'Rice']);
  expect(listTexts(expandedCenter)).toEqual(['Rice']);
});

test('20 timers with long labels stay under the 4 KB limit', async () => {
  const definitions = range(1, 21).map((minutes) => ({ label: '米'.repeat(80), minutes }));

  await createLiveDisplay().showTimers(createTimerContent(...definitions));

  expect(Buffer.byteLength(JSON.stringify(systemState.activities[0]))).toBeLessThan(4000);
  expect(listTexts(renderActivity().banner)).toContain('+17 more timers');
});

test.each([
  ['showGroceryRun', RUN_CONTENT],
  ['showTimers', createTimerContent(RICE, { ...EGGS, isPaused: true })],
])('%s uses only views and modifiers that the extension implements', async (methodName, content) => {
  await createLiveDisplay()[methodName](content);

  expect(Object.values(renderActivity()).flatMap(listUnsupportedTypes)).toEqual([]);
});

test('each activity links to its screen', async () => {
  const liveDisplay = createLiveDisplay();

  await liveDisplay.showGroceryRun(RUN_CONTENT);
  await liveDisplay.showTimers(createTimerContent(RICE));

  expect(systemState.activities.map(({ url }) => url)).toEqual(['thymeleft://run', 'thymeleft://cooking']);
});

test('updates the activity of an earlier process instead of starting another', async () => {
  await createLiveDisplay().showGroceryRun(RUN_CONTENT);

  await createLiveDisplay().showGroceryRun({ ...RUN_CONTENT, checkedCount: 2 });

  expect(systemState.activities).toHaveLength(1);
  expect(listTexts(renderActivity().minimal)).toEqual(['1']);
});

test('ending the timers keeps the grocery run', async () => {
  const liveDisplay = createLiveDisplay();
  await liveDisplay.showGroceryRun(RUN_CONTENT);
  await liveDisplay.showTimers(createTimerContent(RICE));

  await liveDisplay.showTimers(null);

  expect(systemState.activities.map(({ name }) => name)).toEqual(['GroceryRunActivity']);
});

test('resolves when the user has disabled Live Activities', async () => {
  systemState.startError = Object.assign(new Error('not supported'), { code: 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED' });

  await expect(createLiveDisplay().showGroceryRun(RUN_CONTENT)).resolves.toBeUndefined();
});

test('rejects with any other start error', async () => {
  systemState.startError = new Error('Failed to start live activity');

  await expect(createLiveDisplay().showGroceryRun(RUN_CONTENT)).rejects.toThrow('Failed to start');
});
