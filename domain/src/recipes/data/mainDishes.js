import { AFRICAN_MAINS } from './africanMains.js';
import { AMERICAN_MAINS } from './americanMains.js';
import { BRITISH_MAINS } from './britishMains.js';
import { CARIBBEAN_AND_LATIN_MAINS } from './caribbeanAndLatinMains.js';
import { CENTRAL_EUROPEAN_MAINS } from './centralEuropeanMains.js';
import { CHINESE_MAINS } from './chineseMains.js';
import { FRENCH_MAINS } from './frenchMains.js';
import { GREEK_MAINS } from './greekMains.js';
import { INDIAN_MAINS } from './indianMains.js';
import { ITALIAN_MAINS } from './italianMains.js';
import { ITALIAN_PASTA_MAINS } from './italianPastaMains.js';
import { JAPANESE_AND_KOREAN_MAINS } from './japaneseAndKoreanMains.js';
import { MEXICAN_MAINS } from './mexicanMains.js';
import { MIDDLE_EASTERN_MAINS } from './middleEasternMains.js';
import { NORDIC_MAINS } from './nordicMains.js';
import { SPANISH_MAINS } from './spanishMains.js';
import { THAI_AND_VIETNAMESE_MAINS } from './thaiAndVietnameseMains.js';

/** The built-in hot main dishes, before nutrition, allergens and diets are computed. */
export const MAIN_DISHES = [
  ...AFRICAN_MAINS,
  ...AMERICAN_MAINS,
  ...BRITISH_MAINS,
  ...CARIBBEAN_AND_LATIN_MAINS,
  ...CENTRAL_EUROPEAN_MAINS,
  ...CHINESE_MAINS,
  ...FRENCH_MAINS,
  ...GREEK_MAINS,
  ...INDIAN_MAINS,
  ...ITALIAN_MAINS,
  ...ITALIAN_PASTA_MAINS,
  ...JAPANESE_AND_KOREAN_MAINS,
  ...MEXICAN_MAINS,
  ...MIDDLE_EASTERN_MAINS,
  ...NORDIC_MAINS,
  ...SPANISH_MAINS,
  ...THAI_AND_VIETNAMESE_MAINS,
];
