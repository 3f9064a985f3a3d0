import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BottomBar } from '../components/shell/BottomBar';
import { TabScene } from '../components/shell/TabScene';
import { PantryListScreen } from '../screens/PantryListScreen';
import { RecipeListScreen } from '../screens/RecipeListScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { WeekPlannerScreen } from '../screens/WeekPlannerScreen';
import { usePreloadedTabs } from './usePreloadedTabs';

const Tabs = createBottomTabNavigator();

const renderScene = ({ children }) => <TabScene>{children}</TabScene>;
const renderTabBar = ({ state, navigation }) => <BottomBar state={state} navigation={navigation} />;

export function TabNavigator() {
  const preloadedTabs = usePreloadedTabs();

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({ headerShown: false, lazy: !preloadedTabs.includes(route.name) })}
      screenLayout={renderScene}
      tabBar={renderTabBar}
    >
      <Tabs.Screen name="Today" getComponent={() => TodayScreen} />
      <Tabs.Screen name="Pantry" getComponent={() => PantryListScreen} />
      <Tabs.Screen name="Planner" getComponent={() => WeekPlannerScreen} />
      <Tabs.Screen name="Recipes" getComponent={() => RecipeListScreen} />
    </Tabs.Navigator>
  );
}
