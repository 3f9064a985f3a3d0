const GRAMS_PER_OUNCE = 28.349523125;
const MILLILITERS_PER_CUP = 236.5882365;

export const GRAMS_BY_UNIT = { g: 1, kg: 1000, oz: GRAMS_PER_OUNCE, lb: 16 * GRAMS_PER_OUNCE };

/** Cups, spoons, pints, quarts and gallons are US customary measures. */
export const MILLILITERS_BY_UNIT = {
  ml: 1,
  l: 1000,
  tsp: MILLILITERS_PER_CUP / 48,
  tbsp: MILLILITERS_PER_CUP / 16,
  fl_oz: MILLILITERS_PER_CUP / 8,
  cup: MILLILITERS_PER_CUP,
  pint: MILLILITERS_PER_CUP * 2,
  quart: MILLILITERS_PER_CUP * 4,
  gallon: MILLILITERS_PER_CUP * 16,
  pinch: MILLILITERS_PER_CUP / 768,
  dash: MILLILITERS_PER_CUP / 384,
};

const UNITS_BY_KIND = {
  count: ['item'],
  mass: Object.keys(GRAMS_BY_UNIT),
  volume: Object.keys(MILLILITERS_BY_UNIT),
  pack: ['can', 'jar', 'bottle', 'carton', 'bag', 'box', 'pack', 'tub', 'bunch', 'loaf', 'block', 'bar', 'tube'],
  portion: ['clove', 'slice', 'stalk', 'sprig', 'leaf', 'head', 'ear', 'fillet', 'stick', 'sheet', 'handful'],
};

const KIND_BY_UNIT = new Map(
  Object.entries(UNITS_BY_KIND).flatMap(([kind, units]) => units.map((unit) => [unit, kind])),
);

export const UNITS = [...KIND_BY_UNIT.keys()];

export const METRIC_UNITS = ['g', 'kg', 'ml', 'l'];

/** Returns 'count', 'mass', 'volume', 'pack' or 'portion', or null for an unknown unit. */
export function getUnitKind(unit) {
  return KIND_BY_UNIT.get(unit) ?? null;
}
