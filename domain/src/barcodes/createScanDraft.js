import { pick, uniq } from 'es-toolkit';

/** The fields of a pantry item that the phone remembers for its barcode. */
export const REMEMBERED_PRODUCT_FIELDS = ['name', 'foodId', 'qty', 'unit', 'category', 'location', 'labelAllergens'];

/**
 * Returns the pantry item draft for a barcode. product is the backend's answer, and rememberedProduct is what the user
 * last saved; either may be null. The user's values win, and the label allergens of both are kept.
 */
export function createScanDraft({ barcode, product, rememberedProduct }) {
  const allergenLists = [product?.allergens, product?.traces, rememberedProduct?.labelAllergens];
  return {
    barcode,
    ...(product && { name: product.name, foodId: product.foodId }),
    ...(product?.pack && { qty: product.pack.size, unit: product.pack.unit }),
    ...(rememberedProduct && pick(rememberedProduct, REMEMBERED_PRODUCT_FIELDS)),
    labelAllergens: uniq(allergenLists.flatMap((allergens) => allergens ?? [])),
  };
}
