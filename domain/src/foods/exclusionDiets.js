export const RED_MEAT = ['beef', 'pork', 'lamb', 'game'];
const MEAT = [...RED_MEAT, 'poultry', 'processed_meat', 'gelatin'];
const SHELLFISH = ['shellfish', 'crustaceans', 'molluscs'];
const NON_VEGETARIAN = [...MEAT, 'fish', ...SHELLFISH, 'animal_rennet'];
const DAIRY = ['dairy', 'milk'];
const EGG = ['egg', 'eggs'];

/** The food attributes and allergen ids that each diet excludes, by filter group. */
export const EXCLUSIONS_BY_GROUP = {
  lifestyle: {
    vegetarian: NON_VEGETARIAN,
    vegan: [...NON_VEGETARIAN, ...DAIRY, ...EGG, 'honey'],
    pescatarian: MEAT,
    lacto_vegetarian: [...NON_VEGETARIAN, ...EGG],
    no_red_meat: RED_MEAT,
    no_pork_or_alcohol: ['pork', 'gelatin', 'alcohol'],
    no_pork_or_shellfish: ['pork', 'gelatin', ...SHELLFISH],
    paleo_style: [
      'grain',
      'gluten',
      'corn',
      'legume',
      'peanuts',
      'soy',
      ...DAIRY,
      'added_sugar',
      'processed_meat',
      'alcohol',
    ],
  },
  allergen: {
    gluten_free: ['gluten'],
    dairy_free: DAIRY,
    no_eggs: EGG,
    no_peanuts: ['peanuts'],
    no_nuts: ['peanuts', 'tree_nuts'],
    no_soy: ['soy'],
    no_fish: ['fish'],
    no_shellfish: SHELLFISH,
    no_sesame: ['sesame'],
    no_mustard: ['mustard'],
    no_celery: ['celery'],
    no_sulphites: ['sulphites'],
  },
  ingredient: {
    no_beef: ['beef', 'gelatin'],
    no_pork: ['pork', 'gelatin'],
    no_processed_meat: ['processed_meat'],
    no_alcohol: ['alcohol'],
    no_caffeine: ['caffeine'],
    no_added_sugar: ['added_sugar', 'honey'],
    no_grains: ['grain', 'gluten'],
    no_legumes: ['legume', 'peanuts', 'soy'],
    no_nightshades: ['nightshade'],
    no_onion_or_garlic: ['allium'],
    no_mushrooms: ['mushroom'],
    no_coconut: ['coconut'],
    no_corn: ['corn'],
    no_citrus: ['citrus'],
    not_spicy: ['spicy'],
    low_lactose: ['high_lactose'],
  },
};

const EXCLUSIONS_BY_DIET = new Map(Object.values(EXCLUSIONS_BY_GROUP).flatMap(Object.entries));

export function isExclusionDiet(dietId) {
  return EXCLUSIONS_BY_DIET.has(dietId);
}

/** Returns true when traits, a Set of food attributes and allergen ids, has one that the diet excludes. */
export function violatesDiet(traits, dietId) {
  return EXCLUSIONS_BY_DIET.get(dietId)?.some((trait) => traits.has(trait)) ?? false;
}
