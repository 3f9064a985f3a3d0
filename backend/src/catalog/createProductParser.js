import { normalizeBarcode } from '@thyme-left/domain/barcodes';
import { normalizeWhitespace, splitPlainLines } from '../importer/textLines.js';
import { InvalidRowError } from './InvalidRowError.js';
import { parsePackSize } from './parsePackSize.js';
import { parseAllergenTags, parseCategoryTags } from './productTags.js';

const REQUIRED_COLUMNS = ['code', 'product_name'];
const NAME_COLUMNS = ['product_name', 'abbreviated_product_name', 'generic_name'];
const ALLERGEN_COLUMNS = ['allergens', 'allergens_tags'];
const TRACE_COLUMNS = ['traces', 'traces_tags'];
const USED_COLUMNS = [
  'code',
  ...NAME_COLUMNS,
  'brands',
  'quantity',
  'categories_tags',
  ...ALLERGEN_COLUMNS,
  ...TRACE_COLUMNS,
];
/** The longest name of a pantry item. */
const MAX_NAME_LENGTH = 80;
const MAX_MARKUP_LENGTH = 500;

/** Removes the tags and entities that contributors paste into names. */
function toPlainName(markup) {
  const name = splitPlainLines(markup.slice(0, MAX_MARKUP_LENGTH)).join(' ');
  return name.slice(0, MAX_NAME_LENGTH).trim().toWellFormed();
}

/** The export is unquoted, but a spreadsheet that saves it again quotes whole fields. */
function cleanField(field = '') {
  const text = normalizeWhitespace(field);
  const isQuoted = /^"(?:[^"]|"")*"$/.test(text);
  return isQuoted ? text.slice(1, -1).replaceAll('""', '"') : text;
}

function parseHeader(line) {
  const columns = line.split('\t').map((field) => cleanField(field).toLowerCase().replaceAll(' ', '_'));
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `The first line must be the tab-separated header of an Open Food Facts export; it lacks ${missingColumns.join(' and ')}`,
    );
  }
  const indexByColumn = new Map(USED_COLUMNS.map((column) => [column, columns.indexOf(column)]));
  return { indexByColumn, minFieldCount: Math.max(...indexByColumn.values()) + 1, maxFieldCount: columns.length };
}

function parseProduct(line, { indexByColumn, minFieldCount, maxFieldCount }) {
  const fields = line.split('\t');
  if (fields.length < minFieldCount || fields.slice(maxFieldCount).some(cleanField)) {
    throw new InvalidRowError(`row has ${fields.length} fields, expected ${maxFieldCount}`);
  }
  const readField = (column) => cleanField(fields[indexByColumn.get(column)]);
  const barcode = normalizeBarcode(readField('code'));
  if (!barcode) {
    throw new InvalidRowError(`code must have 1 to 14 digits, received "${toPlainName(readField('code'))}"`);
  }
  const name = NAME_COLUMNS.map(readField).map(toPlainName).find(Boolean);
  if (!name) {
    throw new InvalidRowError('product_name is empty');
  }
  const pack = parsePackSize(readField('quantity'));

  return {
    barcode,
    name,
    brand: toPlainName(readField('brands').split(',')[0]) || null,
    packSize: pack?.size,
    packUnit: pack?.unit,
    categoryNames: parseCategoryTags(readField('categories_tags')),
    allergens: parseAllergenTags(ALLERGEN_COLUMNS.map(readField).join(',')),
    traces: parseAllergenTags(TRACE_COLUMNS.map(readField).join(',')),
  };
}

/** Returns parseLine for one Open Food Facts export. Columns are found by name, because their order changes. */
export function createProductParser() {
  let header = null;
  return function parseProductLine(line) {
    if (header) {
      return parseProduct(line, header);
    }
    header = parseHeader(line);
    return null;
  };
}
