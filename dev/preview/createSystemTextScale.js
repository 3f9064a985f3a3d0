import { Dimensions } from 'react-native';
import { createFakeStore } from '../fakes/createFakeStore';

/** Supplies the phone's text size setting, which a browser lacks, as the fontScale of the window's dimensions. */
export function createSystemTextScale() {
  const store = createFakeStore('systemTextScale', { fontScale: 1 });

  // This listener is registered before the app mounts, so the app's listeners receive the modified dimensions.
  Dimensions.addEventListener('change', (dimensions) => Object.assign(dimensions.window, store.getState()));
  store.subscribe(() => window.visualViewport.dispatchEvent(new Event('resize')));

  return { setFontScale: (fontScale) => store.setState({ fontScale }), store };
}
