import { loadProductCatalog } from '../catalog/loadProductCatalog.js';
import { runCatalogCommand } from './runCatalogCommand.js';

await runCatalogCommand('products', loadProductCatalog);
