/** The only tables whose rows ever leave the phone. */
export const SHARED_TABLES = [
  'householdSettings',
  'sharedAllergies',
  'pantryItems',
  'foodDefaults',
  'recipes',
  'mealPlans',
  'planSlots',
  'rotations',
  'shoppingLists',
  'listItems',
  'packSizes',
  'purchases',
];
