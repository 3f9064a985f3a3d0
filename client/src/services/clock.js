import { AppState } from 'react-native';

/** subscribe reports each return to the foreground, when the date or the time zone may have changed. */
export function createClock() {
  function subscribe(listener) {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  }

  return { now: () => new Date(), isInForeground: () => AppState.currentState !== 'background', subscribe };
}
