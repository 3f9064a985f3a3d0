import { loadProducts } from '../catalog/loadCatalog.js';
import { runCatalogCommand } from './runCatalogCommand.js';

await runCatalogCommand('products', loadProducts);
