/** The generator minimizes a sum of costs. These weights convert each quantity to that common unit. */
export const WEIGHTS = {
  // Food, for each person of the household.
  wastedGram: 0.04,
  wastedPrice: 0.5,
  spentPrice: 0.6,
  consumedPrice: 0.6,

  // Each day on which a food is used.
  unavailableFood: 25,
  pastExpiryFood: 0.7,
  thawedFood: 0.3,

  // Each meal.
  appeal: 6,
  noise: 2,
  earlierUse: 0.7,
  replacedRecipe: 4,
  minute: 0.04,
  minuteOverQuickLimit: 0.3,
  missingProteinGram: 0.1,
  missingProduceGram: 0.01,
  missingKcal: 0.005,
  surplusServing: 8,
  poorLeftovers: 30,

  // Each pair of meals, or each day.
  sameCuisine: 0.4,
  sameDishType: 0.7,
  sameProtein: 0.2,
  adjacentDayFactor: 3,
  closeRepeat: 100,
  kcalOutsideRange: 0.01,

  // Rules, in ascending priority. Each outweighs all costs above it, so it is broken only when nothing else fits.
  dinnerProteinOverLimit: 1e3,
  weeknightOverLimit: 1e4,
  recentRepeat: 1e5,
  sameWeekRepeat: 1e6,
};

/** The estimates behind the projected waste. */
export const WASTE_MODEL = {
  /** The probability that a planned meal is not cooked. */
  skipProbability: 0.15,
  /** The daily rate at which later weeks use a surplus: a base rate, plus a rate for each recipe that has the food. */
  baseReuseRate: 0.03,
  reuseRatePerRecipeShare: 1,
  /** The probability that frozen food is never used. */
  frozenRisk: 0.25,
};

export const LIMITS = {
  dinnersPerProtein: 3,
  quickWeekdayMinutes: { breakfast: 15, lunch: 25, dinner: Infinity },
  /** The fraction of the daily calorie goal for each meal. The rest is for snacks and drinks. */
  kcalShare: { breakfast: 0.22, lunch: 0.28, dinner: 0.33 },
  kcalTolerance: 0.15,
  proteinGrams: { breakfast: 20, lunch: 28, dinner: 35 },
  produceGrams: { breakfast: 120, lunch: 250, dinner: 250 },
  leftoverDays: 3,
};

/** Values for what a user's recipe or food leaves unknown. They affect only the ranking, never an amount or a price. */
export const ASSUMED = {
  meals: ['lunch', 'dinner'],
  minutes: { breakfast: 15, lunch: 25, dinner: 35 },
  kcal: 500,
  proteinGrams: 25,
  ingredientGrams: 25,
  packGrams: 100,
  packPrice: 2,
};

export const SEARCH = {
  improvementPassCount: 3,
  maxCandidatesPerMeal: 200,
  /** While the week exceeds the budget, each further pass multiplies the weight of spending by this factor. */
  budgetSpendFactor: 2.5,
  maxBudgetPassCount: 4,
};
