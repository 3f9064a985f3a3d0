import { loadRecipeCatalog } from '../catalog/loadRecipeCatalog.js';
import { runCatalogCommand } from './runCatalogCommand.js';

await runCatalogCommand('recipes', loadRecipeCatalog);
