export const MUSCLES_BY_GROUP = {
  chest: ['chest'],
  back: ['lats', 'upper_back', 'lower_back', 'traps'],
  shoulders: ['shoulders'],
  arms: ['biceps', 'triceps', 'forearms'],
  legs: ['quads', 'hamstrings', 'glutes', 'adductors', 'calves'],
  core: ['abs', 'obliques'],
};

export const MUSCLE_GROUPS = Object.keys(MUSCLES_BY_GROUP);
export const MUSCLES = Object.values(MUSCLES_BY_GROUP).flat();
export const EQUIPMENT = ['none', 'barbell', 'dumbbell', 'kettlebell', 'cable', 'machine', 'bars', 'band', 'rope'];
export const WEIGHT_UNITS = ['kg', 'lb'];

export const MAX_WEIGHT_KILOGRAMS = 700;
export const MAX_COUNT_BY_FIELD = { reps: 500, seconds: 3600 };
export const MAX_SET_COUNT = 20;
export const MAX_EXERCISE_COUNT = 30;
export const MAX_PROGRAM_DAY_COUNT = 7;
