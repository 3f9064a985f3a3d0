/**
 * The features of Thyme Left Plus, in the paywall's order. Every gate on the phone and on the server names one of them.
 * A feature with needsAccount is served by the backend, which checks the entitlement itself.
 */
export const PAID_FEATURES = {
  learningPlanner: { needsAccount: false },
  onlineRecipes: { needsAccount: true },
  recipeImport: { needsAccount: true },
  householdSync: { needsAccount: true },
  unlimitedScans: { needsAccount: false },
  fullNutrition: { needsAccount: false },
  budgetAnalytics: { needsAccount: false },
  dietaryFilters: { needsAccount: false },
  onlineSurprises: { needsAccount: true },
};

export function hasFeature(entitlement, feature) {
  if (!(feature in PAID_FEATURES)) {
    throw new RangeError(`feature must be a key of PAID_FEATURES, received ${feature}`);
  }
  return entitlement.active;
}
