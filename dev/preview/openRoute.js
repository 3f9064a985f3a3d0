import { TAB_NAMES, openTab } from '@thyme-left/client/src/navigation/openTab';

/** Opens a tab or a stack screen by name. */
export function openRoute(navigation, routeName, params) {
  if (TAB_NAMES.includes(routeName)) {
    openTab(navigation, routeName, params);
  } else {
    navigation.navigate(routeName, params);
  }
}
