/** The generator minimizes a sum of costs. These weights convert each quantity to that common unit. */
export const WEIGHTS = {
  // Each gram or currency unit of food. spentPrice is for whole packs, consumedPrice for what one serving uses.
  wastedGram: 0.09,
  wastedPrice: 1,
  spentPrice: 2.4,
  consumedPrice: 2.6,

  // Each day on which a food is used.
  unavailableFood: 250,
  pastExpiryFood: 2.5,
  thawedFood: 0.4,

  // Each meal. appeal is a reward, which the weight learned from likes and ratings multiplies.
  appeal: 18,
  ownRecipeAppeal: 25,
  noise: 3,
  earlierUse: 4.5,
  replacedRecipe: 10,
  minute: 0.1,
  minuteOverQuickLimit: 0.8,
  missingProteinGram: 0.3,
  missingProduceGram: 0.023,
  missingKcal: 0.003,
  // A diet removes sources of protein and produce, so it multiplies the three costs above by this factor.
  dietNutritionFactor: 3,
  surplusServing: 30,
  poorLeftovers: 200,

  // Each pair of similar meals. The factors apply to a pair within a day of each other, and to a lunch and a dinner.
  sameCuisine: 1.4,
  sameDishType: 1.8,
  sameProtein: 0.8,
  adjacentDayFactor: 3,
  lunchAndDinnerFactor: 0.5,
  closeRepeat: 300,

  // Each day.
  kcalOutsideRange: 0.02,

  // Rules, in ascending priority. Each outweighs the costs above it, so it is broken only when nothing else fits.
  dinnerProteinOverLimit: 1e5,
  weeknightOverLimit: 1e6,
  recentRepeat: 1e7,
  sameWeekRepeat: 1e9,
};

/** Costs are divided by the household size to these powers: spending grows almost with it, and waste hardly. */
export const HOUSEHOLD_EXPONENTS = { spend: 0.8, waste: 0.25 };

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
  quickWeekdayMinutes: { breakfast: 15, lunch: 25, dinner: Infinity },
  /** The fraction of the daily calorie goal for each meal. The rest is for snacks and drinks. */
  kcalShare: { breakfast: 0.22, lunch: 0.28, dinner: 0.33 },
  /** The fraction of the daily calorie goal by which a day may differ at no cost. */
  kcalTolerance: 0.12,
  /** Protein and fresh produce in one serving lower the cost up to these amounts. */
  proteinGrams: { breakfast: 30, lunch: 40, dinner: 45 },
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
  budgetSpendFactor: 3,
  maxBudgetPassCount: 4,
};
