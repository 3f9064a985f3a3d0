/** Inserts or updates rows of createProductParser. An unchanged row is not rewritten. */
export async function upsertCatalogProducts(database, rows) {
  await database.query(
    `INSERT INTO catalog_products AS stored (barcode, name, brand, pack_size, pack_unit, category_names, allergens, traces)
     SELECT * FROM json_to_recordset($1) AS loaded (
       barcode text, name text, brand text, "packSize" double precision, "packUnit" text,
       "categoryNames" text[], allergens text[], traces text[])
     ON CONFLICT (barcode) DO UPDATE
     SET (name, brand, pack_size, pack_unit, category_names, allergens, traces) = (excluded.name, excluded.brand,
       excluded.pack_size, excluded.pack_unit, excluded.category_names, excluded.allergens, excluded.traces)
     WHERE stored IS DISTINCT FROM excluded`,
    [JSON.stringify(rows)],
  );
}

export async function findCatalogProduct(database, barcode) {
  const { rows } = await database.query(
    `SELECT barcode, name, brand, pack_size AS "packSize", pack_unit AS "packUnit",
       category_names AS "categoryNames", allergens, traces
     FROM catalog_products WHERE barcode = $1`,
    [barcode],
  );
  return rows[0] ?? null;
}

export async function countCatalogProducts(database) {
  const { rows } = await database.query('SELECT count(*)::integer AS "productCount" FROM catalog_products');
  return rows[0].productCount;
}
