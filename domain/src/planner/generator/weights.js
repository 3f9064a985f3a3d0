/** The generator minimizes a sum of costs. These weights convert each quantity to that common unit. */
export const WEIGHTS = {
  // Each gram or currency unit of food. spentPrice is for whole packs, consumedPrice for what one serving uses.
  wastedGram: 0.17,
  wastedPrice: 5,
  spentPrice: 6,
  consumedPrice: 3.2,

  // Each expiring food of the pantry that no meal uses, however little it weighs.
  unrescuedFood: 14,

  // Each day on which a food is used.
  unavailableFood: 2000,
  pastExpiryFood: 10,
  thawedFood: 0.4,

  // Each meal. appeal is a reward, which the weight learned from likes and ratings multiplies.
  appeal: 26,
  ownRecipeAppeal: 36,
  noise: 5,
  earlierUse: 11,
  replacedRecipe: 16,
  minute: 0.11,
  minuteOverQuickLimit: 2.2,
  missingProteinGram: 0.37,
  missingProduceGram: 0.028,
  uneatenServing: 60,
  poorLeftovers: 1000,

  // Each pair of similar meals. The factors apply to a pair within a day of each other, and to a lunch and a dinner.
  sameCuisine: 1.8,
  sameDishType: 2.2,
  sameProtein: 1.2,
  adjacentDayFactor: 3,
  lunchAndDinnerFactor: 0.5,
  closeRepeat: 1000,

  // Each dinner without meat beyond the limit. Where the diet has no meat, it is the same for every recipe.
  meatlessDinner: 25,

  // Each day.
  kcalOutsideRange: 0.04,

  // Rules, in ascending priority. Each outweighs the costs above it, so it is broken only when nothing else fits.
  dinnerProteinOverLimit: 1e5,
  weeknightOverLimit: 1e6,
  recentRepeat: 1e7,
  sameWeekRepeat: 1e9,
};

/**
 * Factors for the diets that exclude most recipes. price multiplies consumedPrice and wastedPrice, protein and produce
 * multiply missingProteinGram and missingProduceGram, and earlierUse multiplies its weight. Vegan recipes differ little
 * in price and protein, the cheapest gluten-free ones are short of protein, and for both the repeat rule alone cycles
 * through most of what remains.
 */
const DIET_FACTORS = [
  { diet: 'vegan', price: 8, protein: 0.9, produce: 9.5, earlierUse: 0.1 },
  { diet: 'gluten_free', price: 1, protein: 6.1, produce: 3.1, earlierUse: 0.1 },
];
const DEFAULT_FACTORS = { price: 1, protein: 1, produce: 1, earlierUse: 1 };

export function getDietFactors({ diets }) {
  return DIET_FACTORS.find(({ diet }) => diets.includes(diet)) ?? DEFAULT_FACTORS;
}

/** Costs are divided by the household size to these powers: both grow with it, but pack sizes do not. */
export const HOUSEHOLD_EXPONENTS = { spend: 1, waste: 0.45 };

/** The estimates behind the projected waste. */
export const WASTE_MODEL = {
  /** The probability that a planned meal is not cooked. */
  skipProbability: 0.2,
  /** The daily rate at which later weeks use a surplus: a base, plus a rate for each pack that a mean meal uses. */
  baseReuseRate: 0.02,
  reuseRatePerPack: 3,
  /** The probability that frozen food is never used. */
  frozenUnusedProbability: 0.2,
};

export const LIMITS = {
  dinnersPerProtein: 3,
  meatlessDinners: 5,
  quickWeekdayMinutes: { breakfast: 15, lunch: 25, dinner: Infinity },
  /** The fraction of the daily calorie goal for each meal. The rest is for snacks and drinks. */
  kcalShare: { breakfast: 0.22, lunch: 0.28, dinner: 0.33 },
  /** The fraction of the daily calorie goal by which a day may differ at no cost. */
  kcalTolerance: 0.12,
  /** Protein and fresh produce in one serving lower the cost up to these amounts. */
  proteinGrams: { breakfast: 14, lunch: 28, dinner: 50 },
  produceGrams: { breakfast: 250, lunch: 400, dinner: 400 },
};

/** Values for what a user's recipe or food leaves unknown. They affect only the ranking, never an amount or a price. */
export const ASSUMED = {
  minutes: { breakfast: 15, lunch: 25, dinner: 35 },
  kcal: 500,
  proteinGrams: 25,
  ingredientGrams: 50,
  packGrams: 50,
  packPrice: 1.5,
};

export const SEARCH = {
  improvementPassCount: 2,
  maxCandidatesPerMeal: 150,
  /** While the week exceeds the budget, each further pass multiplies the weight of spending by this factor. */
  budgetSpendFactor: 5,
  maxBudgetPassCount: 2,
};
