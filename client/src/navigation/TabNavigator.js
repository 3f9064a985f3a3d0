import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BottomBar } from '../components/shell/BottomBar';
import { PantryListScreen } from '../screens/PantryListScreen';
import { RecipeListScreen } from '../screens/RecipeListScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { WeekPlannerScreen } from '../screens/WeekPlannerScreen';

const Tabs = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <BottomBar {...props} />}>
      <Tabs.Screen name="Today" getComponent={() => TodayScreen} />
      <Tabs.Screen name="Pantry" getComponent={() => PantryListScreen} />
      <Tabs.Screen name="Planner" getComponent={() => WeekPlannerScreen} />
      <Tabs.Screen name="Recipes" getComponent={() => RecipeListScreen} />
    </Tabs.Navigator>
  );
}
