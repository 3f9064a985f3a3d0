import { EXCLUSIONS_BY_GROUP, violatesDiet } from '../foods/exclusionDiets.js';

export const HIGH_PROTEIN_GRAMS = 25;

/** Inclusive limits for one serving. Sodium, cholesterol, iron and calcium are in milligrams. */
const NUTRIENT_LIMITS = {
  high_protein: { nutrient: 'protein', minimum: HIGH_PROTEIN_GRAMS },
  low_carb: { nutrient: 'carbs', maximum: 25 },
  very_low_carb: { nutrient: 'carbs', maximum: 10 },
  low_calorie: { nutrient: 'kcal', maximum: 400 },
  low_fat: { nutrient: 'fat', maximum: 10 },
  low_saturated_fat: { nutrient: 'saturatedFat', maximum: 4 },
  low_sugar: { nutrient: 'sugar', maximum: 5 },
  low_sodium: { nutrient: 'sodium', maximum: 500 },
  low_cholesterol: { nutrient: 'cholesterol', maximum: 60 },
  high_fiber: { nutrient: 'fiber', minimum: 8 },
  high_iron: { nutrient: 'iron', minimum: 4 },
  high_calcium: { nutrient: 'calcium', minimum: 300 },
};

function createExclusionFilter(id, group) {
  return { id, group, isMet: ({ traits, isFullyRecognized }) => isFullyRecognized && !violatesDiet(traits, id) };
}

function createNutritionFilter([id, { nutrient, minimum = 0, maximum = Infinity }]) {
  const isWithinLimits = (value) => Number.isFinite(value) && value >= minimum && value <= maximum;
  return { id, group: 'nutrition', isMet: ({ nutrition }) => isWithinLimits(nutrition[nutrient]) };
}

/**
 * A recipe with an unrecognized ingredient meets no exclusion filter, and one with unknown nutrition no nutrition
 * filter.
 */
export const DIETARY_FILTERS = [
  ...Object.entries(EXCLUSIONS_BY_GROUP).flatMap(([group, diets]) =>
    Object.keys(diets).map((id) => createExclusionFilter(id, group)),
  ),
  ...Object.entries(NUTRIENT_LIMITS).map(createNutritionFilter),
];

export const DIETARY_FILTER_IDS = DIETARY_FILTERS.map((filter) => filter.id);
