import { TabScreen } from '../components/shell/TabScreen';

export function RecipeListScreen() {
  return <TabScreen title="Recipes" />;
}
