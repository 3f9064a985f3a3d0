import { AFRICAN_MAINS } from './africanMains.js';
import { BRITISH_MAINS } from './britishMains.js';
import { CENTRAL_EUROPEAN_MAINS } from './centralEuropeanMains.js';
import { FRENCH_MAINS } from './frenchMains.js';
import { GREEK_MAINS } from './greekMains.js';
import { ITALIAN_MAINS } from './italianMains.js';
import { ITALIAN_PASTA_MAINS } from './italianPastaMains.js';
import { MIDDLE_EASTERN_MAINS } from './middleEasternMains.js';
import { NORDIC_MAINS } from './nordicMains.js';
import { SPANISH_MAINS } from './spanishMains.js';

/** The built-in hot main dishes, before nutrition, allergens and diets are computed. */
export const MAIN_DISHES = [
  ...AFRICAN_MAINS,
  ...BRITISH_MAINS,
  ...CENTRAL_EUROPEAN_MAINS,
  ...FRENCH_MAINS,
  ...GREEK_MAINS,
  ...ITALIAN_MAINS,
  ...ITALIAN_PASTA_MAINS,
  ...MIDDLE_EASTERN_MAINS,
  ...NORDIC_MAINS,
  ...SPANISH_MAINS,
];
