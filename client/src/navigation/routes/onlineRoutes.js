import { BarcodeScannerScreen } from '../../screens/BarcodeScannerScreen';
import { RecipeImportScreen } from '../../screens/RecipeImportScreen';

export const ONLINE_ROUTES = [
  {
    name: 'Scanner',
    getComponent: () => BarcodeScannerScreen,
    path: 'scan',
    options: { animation: 'slide_from_bottom' },
  },
  { name: 'RecipeImport', getComponent: () => RecipeImportScreen, path: 'import' },
];
