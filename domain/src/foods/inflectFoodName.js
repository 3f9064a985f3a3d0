import pluralize from 'pluralize';
import { getUnitKind } from '../units/units.js';
import { listFoodNames } from './catalog.js';
import { tokenizeFoodText } from './normalizeFoodName.js';
import { resolveFood } from './resolveFood.js';

const MAX_PIECE_GRAMS_BY_VOLUME = 130;
const MAX_PIECE_GRAMS_BY_WEIGHT = 300;
/** The noun for one piece of a food whose name cannot be counted: "1 ginger root", not "1 ginger". */
const PIECE_NOUN_BY_FOOD_ID = {
  ginger: 'root',
  galangal: 'root',
  cassava: 'root',
  taro: 'root',
  fennel: 'bulb',
};

const getLastWord = (text) => tokenizeFoodText(text).at(-1);

/** A counted alias can have a plural although the catalog name has none: "2 zucchini", but "2 courgettes". */
function isInvariant(name, unit, food) {
  const isCountedAlias = unit === 'item' && food.unit === 'item' && getLastWord(name) !== getLastWord(food.name);
  return food.name === food.pluralName && !isCountedAlias;
}

/** A measure that holds several whole pieces takes the plural: "1 cup blueberries", but "2 cups cabbage". */
function holdsSeveralPieces(unit, food) {
  const kind = getUnitKind(unit);
  if (kind === 'portion' && unit !== 'handful') {
    return false;
  }
  return (food.pieceGrams ?? 0) <= (kind === 'volume' ? MAX_PIECE_GRAMS_BY_VOLUME : MAX_PIECE_GRAMS_BY_WEIGHT);
}

/**
 * Returns the record's name in the number that its unit calls for; isPluralCount decides for a counted food.
 * Mass nouns and unknown foods stay as they are written.
 */
export function inflectFoodName(record, { isPluralCount }) {
  const food = resolveFood(record);
  const name = record.name ?? food.name;
  const pieceNoun = PIECE_NOUN_BY_FOOD_ID[food?.id];
  if (pieceNoun && record.unit === 'item' && name.toLowerCase() === food.name) {
    return `${name} ${isPluralCount ? pluralize.plural(pieceNoun) : pieceNoun}`;
  }
  if (!food || isInvariant(name, record.unit, food)) {
    return name;
  }

  const isPlural = record.unit === 'item' ? isPluralCount : holdsSeveralPieces(record.unit, food);
  if (name === food.name || name === food.pluralName) {
    return isPlural ? food.pluralName : food.name;
  }

  const endsWithNoun = listFoodNames(food).map(getLastWord).includes(getLastWord(name));
  if (!endsWithNoun) {
    return name;
  }
  return isPlural ? pluralize.plural(name) : pluralize.singular(name);
}
