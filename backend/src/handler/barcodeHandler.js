import { normalizeBarcode } from '@thyme-left/domain/barcodes';
import { ApiError } from '../ApiError.js';
import { findProductFood } from '../catalog/findProductFood.js';
import { findCatalogProduct } from '../repository/catalogProductRepository.js';

/** The ODbL requires this credit wherever the data is shown. */
const PRODUCT_SOURCE = { creditText: 'Open Food Facts', license: 'https://opendatacommons.org/licenses/odbl/1-0/' };

export async function lookUpProduct({ pool }, { code, barcodeType }) {
  const barcode = normalizeBarcode(code, barcodeType);
  const product = barcode && (await findCatalogProduct(pool, barcode));
  if (!product) {
    throw new ApiError(404, 'product_not_found', `No product has code=${code}`);
  }
  const { packSize, packUnit, categoryNames, ...label } = product;
  return {
    ...label,
    pack: packSize === null ? null : { size: packSize, unit: packUnit },
    foodId: findProductFood(product)?.id ?? null,
    ...PRODUCT_SOURCE,
  };
}
