import { compact, uniq } from 'es-toolkit';
import { getNutrientAmount } from '../recipes/recipeNutrition.js';
import { convertToGrams } from '../units/convertAmount.js';

const SINGLE_SERVING_PACKS = ['can', 'bar'];
const WHOLE_PIECE_UNITS = ['slice', 'fillet', 'head', ...SINGLE_SERVING_PACKS];
const SPOONED_CATEGORIES = ['condiments', 'spices', 'baking'];
const UNCOOKED_AISLES = ['pasta_grains', 'meat_seafood'];
const EQUAL_WEIGHT_TOLERANCE_GRAMS = 2;
const MAX_MEASURE_KCAL = 350;
/** A piece outside these limits, such as one almond or a whole melon, is offered but is not the default. */
const DEFAULT_PIECE_LIMITS = { minGrams: 14, maxGrams: 380, maxKcal: 700 };

const createPortion = (servings, servingUnit) => ({ servings, servingUnit });

export const RECIPE_PORTIONS = [0.5, 1, 1.5, 2].map((servings) => createPortion(servings, null));

export function getPortionGrams({ servings, servingUnit }, food) {
  return convertToGrams(servings, servingUnit, food);
}

/** Returns true if the catalog states the nutrients of food for its dry or raw weight. */
export function isMeasuredUncooked(food) {
  return UNCOOKED_AISLES.includes(food.aisle) && food.category !== 'leftovers';
}

/** Returns one { servings, servingUnit } for each unit in which food is eaten. The first is the default. */
export function listFoodPortions(food, measurementSystem) {
  const pieces = listPiecePortions(food);
  const measures = [...listVolumePortions(food, measurementSystem), ...listMassPortions(measurementSystem)];
  const defaultPortion =
    pieces.find((piece) => isDefaultPiece(piece, food)) ??
    measures.find((measure) => getPortionKcal(measure, food) <= MAX_MEASURE_KCAL);
  return uniq(compact([defaultPortion, ...pieces, ...measures]));
}

function getPortionKcal(portion, food) {
  return getNutrientAmount({ food, grams: getPortionGrams(portion, food) }, 'kcal');
}

function isDefaultPiece(piece, food) {
  const { minGrams, maxGrams, maxKcal } = DEFAULT_PIECE_LIMITS;
  const grams = getPortionGrams(piece, food);
  const isWithinLimits = grams >= minGrams && grams <= maxGrams && getPortionKcal(piece, food) <= maxKcal;
  return isWithinLimits && piece.servingUnit !== 'head';
}

/** A named piece replaces the generic item of the same weight: bread has a slice, not an item. */
function listPiecePortions(food) {
  const packUnits = SINGLE_SERVING_PACKS.filter((unit) => unit === food.pack.name);
  const namedPieces = uniq([...Object.keys(food.unitGrams ?? {}), ...packUnits])
    .map((unit) => createPortion(1, unit))
    .filter((piece) => getPortionGrams(piece, food) !== null);
  const isSameAsItem = (piece) =>
    WHOLE_PIECE_UNITS.includes(piece.servingUnit) &&
    Math.abs(getPortionGrams(piece, food) - food.pieceGrams) < EQUAL_WEIGHT_TOLERANCE_GRAMS;
  const hasItem = food.pieceGrams && !namedPieces.some(isSameAsItem);
  return hasItem ? [createPortion(1, 'item'), ...namedPieces] : namedPieces;
}

function listVolumePortions(food, measurementSystem) {
  if (!food.density) {
    return [];
  }
  const isDrinkPowder = food.category === 'drinks' && food.pack.unit !== 'ml';
  if (isDrinkPowder || SPOONED_CATEGORIES.includes(food.category)) {
    return [createPortion(1, 'tbsp'), createPortion(1, 'tsp')];
  }
  const wholeCup = createPortion(1, 'cup');
  const cup = getPortionKcal(wholeCup, food) > MAX_MEASURE_KCAL ? createPortion(0.5, 'cup') : wholeCup;
  if (food.pack.unit !== 'ml') {
    return food.pieceGrams ? [cup] : [cup, createPortion(1, 'tbsp')];
  }
  return measurementSystem === 'us' ? [cup, createPortion(1, 'fl_oz')] : [createPortion(100, 'ml'), cup];
}

function listMassPortions(measurementSystem) {
  const grams = createPortion(100, 'g');
  return measurementSystem === 'us' ? [grams, createPortion(1, 'oz')] : [grams];
}
