import { REMEMBERED_PRODUCT_FIELDS } from '@thyme-left/domain/barcodes';
import { pick } from 'es-toolkit';

/** Remembers each of the newly added items that has a barcode, so that its next scan fills the same values. */
export async function rememberScannedProducts(repositories, items) {
  for (const item of items.filter(({ barcode }) => barcode)) {
    await repositories.rememberedProducts.save({ id: item.barcode, ...pick(item, REMEMBERED_PRODUCT_FIELDS) });
  }
}
