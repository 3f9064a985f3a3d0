const CUISINE_PATTERNS = Object.entries({
  latin_american: /latin|south american|peruvian|brazilian|argentin|colombian|chilean|venezuelan|bolivian|ecuador/,
  north_african: /north.african|moroccan|tunisian|algerian|egyptian|libyan/,
  west_african: /west.african|nigerian|ghanaian|senegalese|ivorian|gambian|liberian/,
  middle_eastern: /middle.eastern|lebanese|turkish|persian|iranian|israeli|syrian|palestinian|iraqi|jordanian/,
  central_european: /central.european|german|austrian|polish|hungarian|czech|slovak|swiss/,
  nordic: /nordic|scandinavian|swedish|danish|norwegian|finnish|icelandic/,
  caribbean: /caribbean|jamaican|cuban|puerto rican|trinidad|haitian|dominican/,
  mexican: /mexican|tex.mex/,
  italian: /italian|sicilian|tuscan/,
  french: /french/,
  spanish: /spanish/,
  greek: /greek/,
  indian: /indian/,
  chinese: /chinese|sichuan|cantonese/,
  japanese: /japanese/,
  korean: /korean/,
  thai: /\bthai/,
  vietnamese: /vietnamese/,
  british: /british|english|scottish|welsh/,
  american: /american|cajun|southern/,
});

/** The part of a title that does not say what the dish is: "chicken with mushroom sauce" is not a sauce. */
const ACCOMPANIMENT = / (?:with|in) .*/;
const BREAKFAST = /\b(?:breakfast|brunch|pancakes?|waffles?|omelet(?:te)?s?|porridge|oatmeal|granola|french toast)\b/;
const NOT_A_MEAL =
  /\b(?:dessert|beverage|drink|cocktail|sauce|dressing|condiment|dip|jam|spice mix|frosting|icing|cookie|cake|confection|candy|snack|side|side dish|appetizer)(?:e?s)?\b/;
const MAIN_DISH =
  /\b(?:main|entr[eé]e|soup|stew|curry|salad|sandwich|burger|taco|pasta|spaghetti|noodle|risotto|rice|pizza|casserole|stir.fry|meat|chicken|beef|pork|lamb|turkey|fish|seafood)(?:e?s)?\b/;

/** Returns the id of the cuisine that text names, or null. */
export function classifyCuisine(text) {
  const lowerCaseText = text.toLowerCase();
  return CUISINE_PATTERNS.find(([, pattern]) => pattern.test(lowerCaseText))?.[0] ?? null;
}

/** Returns the meals that text implies: [] for a dessert, drink or side, and null when it implies nothing. */
function findMeals(text) {
  const namedMeals = [
    BREAKFAST.test(text) && 'breakfast',
    /\blunch/.test(text) && 'lunch',
    /\b(?:dinner|supper)/.test(text) && 'dinner',
  ].filter(Boolean);
  if (namedMeals.length > 0 || NOT_A_MEAL.test(text)) {
    return namedMeals;
  }
  return MAIN_DISH.test(text) ? ['lunch', 'dinner'] : null;
}

/** Returns the meals that a recipe fits, by its publisher's category or else by its title. */
export function classifyMeals({ category, title }) {
  return findMeals(category.toLowerCase()) ?? findMeals(title.toLowerCase().replace(ACCOMPANIMENT, '')) ?? [];
}
