import { TabScreen } from '../components/shell/TabScreen';

export function WeekPlannerScreen() {
  return <TabScreen title="Planner" />;
}
