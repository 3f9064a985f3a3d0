export const MIN_HOUSEHOLD_SIZE = 1;
export const MAX_HOUSEHOLD_SIZE = 12;

/** The profile fields that a household shares. All other fields stay on the phone. */
export const HOUSEHOLD_PROFILE_FIELDS = ['householdSize', 'currency', 'weekStartsOn'];

/** The value of each field until the device's locale or the user sets it. */
export const DEFAULT_PROFILE = {
  isOnboarded: false,
  householdSize: 2,

  diets: [],
  allergies: [],
  avoidedFoods: [],
  mealTimes: { breakfast: '08:00', lunch: '12:30', dinner: '18:30' },

  kcalGoal: 2000,
  macroGoals: { protein: 100, carbs: 250, fat: 67 },

  reminderExpiry: true,
  reminderLowStock: true,
  reminderThaw: true,
  reminderRecap: true,
  reminder7pm: false,

  plannedMeals: ['breakfast', 'lunch', 'dinner'],
  hasLeftoverLunches: false,
  weeknightMaxMinutes: 45,
  hasOnlineSurprises: false,
  aisleOrder: [],

  workoutProgramId: null,
  weightUnit: 'lb',
  restSeconds: 90,

  theme: 'system',
  textScale: 1,
  measurementSystem: 'us',
  currency: 'USD',
  weekStartsOn: 1,
  isErrorLogEnabled: false,
};
