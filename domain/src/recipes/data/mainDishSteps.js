/** Gives the water as a ratio, so the step stays correct for any number of servings. */
export const COOK_RICE_STEP =
  'Rinse the rice and add one and a half times its volume of boiling water. Cover, cook on low for 15 minutes, then keep it covered off the heat.';
