import { waitFor } from '@testing-library/react-native';
import { findTimelineEntry } from '../../src/widgets/widgetTimeline';
import { TODAY, startTestRuntime } from '../support/testRuntime';
import { createTimeline } from './nativeFixtures';

const readTimeline = ({ services }) => services.widget.store.getState().timeline;

test('after midnight, days left fall by one and expired food becomes a count', () => {
  expect(findTimelineEntry(createTimeline(), '2027-01-12')).toMatchObject({
    expiredText: '1 to check',
    rows: [
      { name: 'Spinach', daysLeftText: 'Today', tone: 'danger' },
      { name: 'Milk', daysLeftText: '6 days left', tone: 'success' },
    ],
  });
});

test('the streak spends its freeze and then ends while the app stays closed', () => {
  expect(createTimeline().slice(0, 4)).toMatchObject([
    { streakText: '12', freezeText: '1 freeze', isDayCounted: true },
    { streakText: '12', freezeText: '1 freeze', isDayCounted: false },
    { streakText: '12', freezeText: 'No freezes' },
    { streakText: '0', freezeText: 'No freezes' },
  ]);
});

test('omits food that is used up or has no date', () => {
  const pantryItems = [
    { id: 'milk', name: 'Milk', qty: 0, expiresOn: '2027-01-12' },
    { id: 'salt', name: 'Salt', qty: 1, expiresOn: null },
  ];

  expect(createTimeline({ pantryItems })[0].rows).toEqual([]);
});

test('asks to open the app after the last entry', () => {
  const timeline = createTimeline({ pantryItems: [{ id: 'rice', name: 'Rice', qty: 1, expiresOn: '2027-06-01' }] });

  expect(findTimelineEntry(timeline, '2027-03-01')).toMatchObject({
    rows: [],
    emptyText: "Open Thyme Left to see what's next.",
  });
});

test('shows the first entry when the clock is set back', () => {
  expect(findTimelineEntry(createTimeline(), '2027-01-09').date).toBe('2027-01-11');
});

test('the widget receives an added item and the current streak', async () => {
  const runtime = await startTestRuntime();

  await runtime.actions.pantry.addItems([{ name: 'Milk' }]);

  await waitFor(() =>
    expect(readTimeline(runtime)[0]).toMatchObject({ date: TODAY, streakText: '1', rows: [{ name: 'Milk' }] }),
  );
});

test('a return to the foreground starts the timeline on the new day', async () => {
  const runtime = await startTestRuntime();

  runtime.services.clock.advance({ days: 1 });

  await waitFor(() => expect(readTimeline(runtime)[0]).toMatchObject({ date: '2027-01-12', isDayCounted: true }));
});

test('erasing all data clears what the widget stored', async () => {
  const runtime = await startTestRuntime();
  await runtime.actions.pantry.addItems([{ name: 'Milk' }]);
  await waitFor(() => expect(readTimeline(runtime)[0].rows).toHaveLength(1));

  await runtime.actions.privacy.eraseAllData();

  await waitFor(() => expect(readTimeline(runtime)).toEqual(createTimeline({ pantryItems: [], streak: null })));
});
