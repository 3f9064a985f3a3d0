import pluralize from 'pluralize';
import { listFoodNames } from './catalog.js';
import { tokenizeFoodText } from './normalizeFoodName.js';
import { resolveFood } from './resolveFood.js';

const getLastWord = (text) => tokenizeFoodText(text).at(-1);

/** Returns the record's name in the singular or plural. Mass nouns and unknown foods stay as they are written. */
export function inflectFoodName(record, { isPlural }) {
  const food = resolveFood(record);
  const name = record.name ?? food.name;
  if (!food || food.name === food.pluralName) return name;
  if (name === food.name || name === food.pluralName) return isPlural ? food.pluralName : food.name;

  const endsWithNoun = listFoodNames(food).map(getLastWord).includes(getLastWord(name));
  if (!endsWithNoun) return name;
  return isPlural ? pluralize.plural(name) : pluralize.singular(name);
}
