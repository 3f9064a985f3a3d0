-- barcode is the lookup key of normalizeBarcode. category_names lists English categories, most specific first.
CREATE TABLE catalog_products (
  barcode text COLLATE "C" PRIMARY KEY,
  name text NOT NULL,
  brand text,
  pack_size double precision,
  pack_unit text,
  category_names text[] NOT NULL,
  allergens text[] NOT NULL,
  traces text[] NOT NULL
);
