export const TAB_NAMES = ['Today', 'Pantry', 'Planner', 'Recipes'];

/** Shows a tab from any screen, closing the screens above the tabs. */
export function openTab(navigation, tabName, params) {
  navigation.navigate('Main', { screen: 'Tabs', params: { screen: tabName, params } }, { pop: true });
}
