import { STACK_ROUTES } from './routes';

const TAB_PATHS = { Today: 'today', Pantry: 'pantry', Planner: 'planner', Recipes: 'recipes' };

/** Returns the deep link configuration of the navigation container. */
export function createLinking() {
  const linkedRoutes = STACK_ROUTES.filter((route) => route.path);
  return {
    prefixes: ['thymeleft://'],
    config: {
      initialRouteName: 'Main',
      screens: {
        Main: { screens: { Tabs: { screens: TAB_PATHS } } },
        ...Object.fromEntries(linkedRoutes.map((route) => [route.name, route.path])),
      },
    },
  };
}
