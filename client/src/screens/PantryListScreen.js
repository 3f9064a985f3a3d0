import { TabScreen } from '../components/shell/TabScreen';

export function PantryListScreen() {
  return <TabScreen title="Pantry" />;
}
