/** The pictures of each key of PAID_FEATURES. The first is the main one. */
export const FEATURE_EMOJIS = {
  learningPlanner: ['🗓️', '🥑', '🍝', '✨', '🥕'],
  onlineRecipes: ['🌍', '🌮', '🍜', '🥗', '🍛'],
  recipeImport: ['🔗', '📖', '🥘', '✨', '🧄'],
  householdSync: ['🏡', '🛒', '🥛', '💚', '🍞'],
  unlimitedScans: ['🥫', '📱', '🧃', '✨', '🧀'],
  fullNutrition: ['🎯', '🥦', '🍗', '🥚', '🍎'],
  budgetAnalytics: ['💰', '🛒', '📊', '🪙', '🧾'],
  dietaryFilters: ['🥗', '🌱', '🐟', '🌾', '🥜'],
  onlineSurprises: ['🎁', '🍲', '🌮', '✨', '🍋'],
};

export const PLUS_EMOJIS = ['🌿', '🥑', '🍝', '✨', '🍋'];

export const PLAN_CURRENCY = 'USD';
export const PLAN_PRICES = { yearly: 29.99, monthly: 3.99 };
