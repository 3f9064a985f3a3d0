import { ITALIAN_PASTA_MAINS } from './italianPastaMains.js';

/** The built-in hot main dishes, before nutrition, allergens and diets are computed. */
export const MAIN_DISHES = [...ITALIAN_PASTA_MAINS];
