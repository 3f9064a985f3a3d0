import { createScanDraft } from '../../src/barcodes/index.js';

const barcode = '96385074';
const product = {
  name: 'Lait',
  foodId: 'milk',
  pack: { size: 1000, unit: 'ml' },
  allergens: ['milk'],
  traces: ['soy'],
};

test('leaves the quantity to the food catalog when the pack size is unknown', () => {
  expect(createScanDraft({ barcode, product: { ...product, pack: null } })).not.toHaveProperty('qty');
});

test("prefers the user's values", () => {
  const rememberedProduct = { name: 'Milk', qty: 1, unit: 'carton', labelAllergens: [] };

  expect(createScanDraft({ barcode, product, rememberedProduct })).toMatchObject({
    name: 'Milk',
    qty: 1,
    unit: 'carton',
  });
});

test("keeps the label's allergens of a remembered product", () => {
  const rememberedProduct = { name: 'Milk', qty: 1, unit: 'carton', labelAllergens: [] };

  expect(createScanDraft({ barcode, product, rememberedProduct })).toMatchObject({
    labelAllergens: ['milk', 'soy'],
  });
});
