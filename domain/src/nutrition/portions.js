import { uniq, uniqBy } from 'es-toolkit';
import { getNutrientAmount } from '../recipes/recipeNutrition.js';
import { convertToGrams } from '../units/convertAmount.js';
import { TYPICAL_PORTIONS } from './typicalPortions.js';

const SINGLE_SERVING_PACKS = ['can', 'bar'];
const WHOLE_PIECE_UNITS = ['slice', 'fillet', 'head', ...SINGLE_SERVING_PACKS];
const SPOONED_CATEGORIES = ['condiments', 'spices', 'baking'];
const UNCOOKED_AISLES = ['pasta_grains', 'meat_seafood'];
const EQUAL_WEIGHT_TOLERANCE_GRAMS = 2;
const MAX_MEASURE_KCAL = 350;
const CUP_AMOUNTS = [1, 0.5, 0.25];
const GRAM_AMOUNTS = [100, 50, 25];
const METRIC_GLASS_ML = 200;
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
  const measures = listMeasurePortions(food, measurementSystem);
  const defaultPortion =
    findTypicalPortion(food, measurementSystem) ?? pieces.find((piece) => isDefaultPiece(piece, food)) ?? measures[0];
  return uniqBy([defaultPortion, ...pieces, ...measures], (portion) => portion.servingUnit);
}

function findTypicalPortion(food, measurementSystem) {
  const portions = TYPICAL_PORTIONS.find(({ foodIds }) => foodIds.includes(food.id));
  return portions && createPortion(...portions[measurementSystem]);
}

function getPortionKcal(portion, food) {
  return getNutrientAmount({ food, grams: getPortionGrams(portion, food) }, 'kcal');
}

function isDefaultPiece(piece, food) {
  const { minGrams, maxGrams, maxKcal } = DEFAULT_PIECE_LIMITS;
  const grams = getPortionGrams(piece, food);
  const isWithinLimits = grams >= minGrams && grams <= maxGrams && getPortionKcal(piece, food) <= maxKcal;
  return isWithinLimits && piece.servingUnit !== 'head' && food.category !== 'spices';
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

/** Returns the portions by volume and by mass, the more usual ones first. */
function listMeasurePortions(food, measurementSystem) {
  const isMetric = measurementSystem === 'metric';
  const grams = selectMeasurePortion(food, GRAM_AMOUNTS, 'g');
  if (food.category === 'meat') {
    return isMetric ? [grams] : [createPortion(4, 'oz'), grams];
  }
  const masses = isMetric ? [grams] : [createPortion(1, 'oz'), grams];
  const volumes = listVolumePortions(food, isMetric);
  const isWeighed = isMetric && !isLiquid(food) && !isMeasuredInSpoons(food);
  return isWeighed ? [...masses, ...volumes] : [...volumes, ...masses];
}

function listVolumePortions(food, isMetric) {
  if (!food.density) {
    return [];
  }
  if (isMeasuredInSpoons(food)) {
    const units = food.category === 'spices' ? ['tsp', 'tbsp'] : ['tbsp', 'tsp'];
    return units.map((unit) => createPortion(1, unit));
  }
  const cup = selectMeasurePortion(food, CUP_AMOUNTS, 'cup');
  if (!isLiquid(food)) {
    return food.pieceGrams ? [cup] : [cup, createPortion(1, 'tbsp')];
  }
  return isMetric ? [createPortion(cup.servings * METRIC_GLASS_ML, 'ml'), cup] : [cup, createPortion(1, 'fl_oz')];
}

/** Returns the portion of the first of amounts that is within MAX_MEASURE_KCAL, or else that of the last. */
function selectMeasurePortion(food, amounts, unit) {
  const portions = amounts.map((amount) => createPortion(amount, unit));
  return portions.find((portion) => getPortionKcal(portion, food) <= MAX_MEASURE_KCAL) ?? portions.at(-1);
}

function isLiquid(food) {
  return food.pack.unit === 'ml';
}

function isMeasuredInSpoons(food) {
  const isDrinkPowder = food.category === 'drinks' && !isLiquid(food);
  return isDrinkPowder || SPOONED_CATEGORIES.includes(food.category);
}
