/** Synthetic products. Codes that start with 2 are reserved for use inside a store, so no real product has them. */
export const SAMPLE_PRODUCTS = [
  {
    code: '2000000000015',
    product_name: 'Whole milk',
    brands: 'Meadow Lane',
    quantity: '1 l',
    categories_tags: 'en:whole-milks',
    allergens: 'en:milk',
    traces: '',
  },
  {
    code: '2000000000022',
    product_name: 'Greek yogurt',
    brands: 'Meadow Lane',
    quantity: '500 g',
    categories_tags: 'en:yogurts',
    allergens: 'en:milk',
    traces: '',
  },
  {
    code: '2000000000039',
    product_name: 'Free-range eggs',
    brands: 'Meadow Lane',
    quantity: '12 eggs',
    categories_tags: 'en:eggs',
    allergens: 'en:eggs',
    traces: '',
  },
  {
    code: '2000000000046',
    product_name: 'Crunchy peanut butter',
    brands: 'Larder & Co',
    quantity: '340 g',
    categories_tags: 'en:peanut-butters',
    allergens: 'en:peanuts',
    traces: 'en:nuts',
  },
  {
    code: '2000000000053',
    product_name: 'Chickpeas',
    brands: 'Larder & Co',
    quantity: '425 g',
    categories_tags: 'en:chickpeas',
    allergens: '',
    traces: '',
  },
  {
    code: '2000000000060',
    product_name: 'Spaghetti n. 5',
    brands: 'Larder & Co',
    quantity: '500 g',
    categories_tags: 'en:pastas,en:spaghetti',
    allergens: 'en:gluten',
    traces: 'en:eggs',
  },
];

/** A valid code that no sample product has. */
export const UNKNOWN_BARCODE = '2999999999991';
