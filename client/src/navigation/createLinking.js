import { Linking } from 'react-native';
import { LINK_PREFIX } from '../constants/links';
import { STACK_ROUTES } from './routes';

const TAB_PATHS = { Today: 'today', Pantry: 'pantry', Planner: 'planner', Recipes: 'recipes' };

/** Returns the deep link configuration of the navigation container. A tap on the live display is a link too. */
export function createLinking({ liveDisplay }) {
  const linkedRoutes = STACK_ROUTES.filter((route) => route.path);

  function subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    const unsubscribeFromTaps = liveDisplay.subscribeToTaps(listener);
    return () => {
      subscription.remove();
      unsubscribeFromTaps();
    };
  }

  return {
    prefixes: [LINK_PREFIX],
    getInitialURL: async () => (await liveDisplay.getLaunchUrl()) ?? Linking.getInitialURL(),
    subscribe,
    config: {
      initialRouteName: 'Main',
      screens: {
        Main: { screens: { Tabs: { screens: TAB_PATHS } } },
        ...Object.fromEntries(linkedRoutes.map((route) => [route.name, route.path])),
      },
    },
  };
}
