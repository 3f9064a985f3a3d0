import { UNITS, getUnitKind } from './units.js';

/** Spellings other than the unit id and its regular plural. */
const SPELLINGS_BY_UNIT = {
  item: ['piece', 'pc', 'ct', 'count', 'each', 'ea', 'bulb'],
  g: ['gram', 'gramme', 'gr', 'gm'],
  kg: ['kilogram', 'kilo'],
  oz: ['ounce'],
  lb: ['pound'],
  ml: ['milliliter', 'millilitre'],
  l: ['liter', 'litre', 'ltr', 'lt'],
  tsp: ['teaspoon', 'teaspoonful', 'tspn', 't'],
  tbsp: ['tablespoon', 'tablespoonful', 'tbspn', 'tblsp', 'tbl', 'tb'],
  fl_oz: ['floz'],
  cup: ['cupful', 'c'],
  pint: ['pt', 'pnt'],
  quart: ['qt'],
  gallon: ['gal'],
  pinch: ['pinches'],
  dash: ['dashes'],
  can: ['tin'],
  box: ['boxes'],
  pack: ['package', 'packet', 'pkg', 'pkt', 'pk', 'envelope', 'sachet', 'punnet'],
  tub: ['container'],
  bunch: ['bunches'],
  loaf: ['loaves'],
  slice: ['rasher'],
  leaf: ['leaves'],
};

const listUnitSpellings = (unit) => [unit, ...(SPELLINGS_BY_UNIT[unit] ?? [])];

const UNMODELED_UNITS = `drop knob splash glug drizzle dollop shot strip wedge square scoop cube part recipe batch mg
  dessertspoon spoonful teacup glass mug ladle jigger measure portion serving quantity pair nest stem slab chunk pat
  squeeze sprinkle dusting twist grind spoon blade strand thread ladleful bundle sliver gill dab squirt`.split(/\s+/);

/** A regular expression source that matches the measures that have no unit id. They are not counts of items. */
export const UNMODELED_UNIT_PATTERN = `(?:${UNMODELED_UNITS.join('|')})(?:e?s)?`;

const UNIT_BY_WORD = new Map(
  UNITS.flatMap((unit) =>
    listUnitSpellings(unit).flatMap((word) => [
      [word, unit],
      [`${word}s`, unit],
    ]),
  ),
);

/** Returns the id of the unit that word spells, or null. By convention 'T' is a tablespoon and 't' a teaspoon. */
export function findUnit(word) {
  return word === 'T' ? 'tbsp' : (UNIT_BY_WORD.get(word.toLowerCase()) ?? null);
}

/** Returns a regular expression source that matches every spelling of the units of the given kinds. */
export function createUnitPattern(...kinds) {
  const words = UNITS.filter((unit) => kinds.includes(getUnitKind(unit))).flatMap(listUnitSpellings);
  return `(?:${words.join('|')})s?(?![a-zà-ÿ'’-])\\.?`;
}
