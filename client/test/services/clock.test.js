import { AppState } from 'react-native';
import { createClock } from '../../src/services/clock';

test.each([
  { appState: 'active', expectedCallCount: 1 },
  { appState: 'background', expectedCallCount: 0 },
])('notifies $expectedCallCount times when the app state becomes $appState', ({ appState, expectedCallCount }) => {
  const listener = jest.fn();
  createClock().subscribe(listener);

  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState(appState);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test.each([
  { appState: 'active', isExpectedInForeground: true },
  { appState: 'background', isExpectedInForeground: false },
])(
  'reports isInForeground as $isExpectedInForeground in the $appState state',
  ({ appState, isExpectedInForeground }) => {
    AppState.currentState = appState;

    expect(createClock().isInForeground()).toBe(isExpectedInForeground);
  },
);
