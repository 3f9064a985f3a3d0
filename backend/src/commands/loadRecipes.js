import { loadRecipes } from '../catalog/loadCatalog.js';
import { runCatalogCommand } from './runCatalogCommand.js';

await runCatalogCommand('recipes', loadRecipes);
