/** The theme's macro colors lack the contrast that text needs, so text uses the nearest tone. */
export const TONE_BY_MACRO = { protein: 'danger', carbs: 'info', fat: 'warning' };
