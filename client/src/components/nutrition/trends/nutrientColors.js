export const COLOR_BY_NUTRIENT = { kcal: 'accent', protein: 'protein', carbs: 'carbs', fat: 'fat' };
