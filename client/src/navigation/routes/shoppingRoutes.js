import { AisleOrderScreen } from '../../screens/AisleOrderScreen';
import { BudgetScreen } from '../../screens/BudgetScreen';
import { GroceryRunScreen } from '../../screens/GroceryRunScreen';
import { ShoppingListScreen } from '../../screens/ShoppingListScreen';

export const SHOPPING_ROUTES = [
  { name: 'Shopping', getComponent: () => ShoppingListScreen, path: 'shopping' },
  { name: 'GroceryRun', getComponent: () => GroceryRunScreen, path: 'run' },
  { name: 'Budget', getComponent: () => BudgetScreen },
  { name: 'AisleOrder', getComponent: () => AisleOrderScreen },
];
