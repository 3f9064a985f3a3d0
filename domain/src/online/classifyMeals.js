const MAIN_MEALS = ['lunch', 'dinner'];

/** Returns a pattern that matches any of the comma-separated keywords as a whole word, in the singular or plural. */
function createKeywordPattern(keywords) {
  return new RegExp(`\\b(?:${keywords.split(/,\s+/).join('|')})(?:e?s)?\\b`);
}

const PROTEIN_KEYWORDS = `meat, chicken, beef, steak, pork, sausage, lamb, turkey, duck, fish, salmon, tuna, cod,
  seafood, shrimp, prawn, crab, tofu, paneer, lentil, chickpea`;
const PROTEIN = createKeywordPattern(PROTEIN_KEYWORDS);
const MAIN_DISH = createKeywordPattern(`${PROTEIN_KEYWORDS}, soup, stew, curry, salad, sandwich, burger, taco, pasta,
  spaghetti, macaroni, lasagn[ae], gnocchi, noodle, risotto, rice, pizza, quiche, casserole, stir.fry`);
const MAIN_COURSE = createKeywordPattern('main, entr[eé]e');
const BREAKFAST = createKeywordPattern(`breakfast, brunch, pancake, waffle, omelet(?:te)?, porridge, oatmeal, granola,
  french toast`);
const NOT_A_MEAL = createKeywordPattern(`dessert, (?<!fish |salmon |tuna |crab )cake, cupcake, cheesecake, cookie,
  brownie, ice cream, rice pudding, frosting, icing, confection, candy, beverage, drink, cocktail, sauce, gravy, stock,
  marinade, dressing, condiment, dip, jam, spice mix, seasoning, snack, side, side dish, appetizer`);
const SWEETENER = createKeywordPattern('sugar, syrup, chocolate, vanilla');
const SAVORY_SEASONING = createKeywordPattern('onion, garlic, pepper');

/** The part of a title that does not say what the dish is: "chicken with mushroom sauce" is not a sauce. */
const TITLE_QUALIFIER = / (?:with |in |recipe\b|\().*/;

/** Returns the meals that text implies: [] for a dessert, drink or side, and null when it implies nothing. */
function findMeals(text) {
  const isMainCourse = MAIN_COURSE.test(text);
  const namedMeals = [
    BREAKFAST.test(text) && 'breakfast',
    (isMainCourse || /\blunch/.test(text)) && 'lunch',
    (isMainCourse || /\b(?:dinner|supper)/.test(text)) && 'dinner',
  ].filter(Boolean);
  if (namedMeals.length > 0 || NOT_A_MEAL.test(text)) {
    return namedMeals;
  }
  return MAIN_DISH.test(text) ? MAIN_MEALS : null;
}

/** The last words of a dish name have priority: "soy sauce chicken" is a main dish, and "oatmeal cookies" no meal. */
function findTitleMeals(title) {
  const dishName = title.replace(TITLE_QUALIFIER, '');
  const hasSuffix = (pattern) => new RegExp(`${pattern.source}$`).test(dishName);
  if (hasSuffix(NOT_A_MEAL)) {
    return [];
  }
  return findMeals(hasSuffix(MAIN_DISH) ? dishName.replace(NOT_A_MEAL, '') : dishName);
}

function findIngredientMeals(ingredients) {
  const names = ingredients.map(({ name }) => name.toLowerCase()).join(', ');
  if (PROTEIN.test(names)) {
    return MAIN_MEALS;
  }
  return SWEETENER.test(names) && !SAVORY_SEASONING.test(names) ? [] : null;
}

/**
 * Returns the meals of a recipe, as findMeals does, by its publisher's category, else its title, else its ingredients.
 */
export function classifyMeals({ category = '', title, ingredients }) {
  return findMeals(category.toLowerCase()) ?? findTitleMeals(title.toLowerCase()) ?? findIngredientMeals(ingredients);
}
