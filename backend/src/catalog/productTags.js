import { ALLERGENS, detectAllergens } from '@thyme-left/domain/foods';

const MAX_CATEGORY_COUNT = 4;
/** The entries of the Open Food Facts allergen taxonomy, by our allergen ids. */
const TAG_BY_ALLERGEN = {
  peanuts: 'en:peanuts',
  tree_nuts: 'en:nuts',
  milk: 'en:milk',
  eggs: 'en:eggs',
  gluten: 'en:gluten',
  soy: 'en:soybeans',
  fish: 'en:fish',
  crustaceans: 'en:crustaceans',
  molluscs: 'en:molluscs',
  sesame: 'en:sesame-seeds',
  mustard: 'en:mustard',
  celery: 'en:celery',
  lupin: 'en:lupin',
  sulphites: 'en:sulphur-dioxide-and-sulphites',
};
const TAXONOMY_TAGS = new Set(Object.values(TAG_BY_ALLERGEN));

function splitTags(text) {
  return text
    .toLowerCase()
    .split(',')
    .map((tag) => tag.trim())
    .filter(Boolean);
}

function getTagName(tag) {
  return tag.replace(/^[a-z]{2}:/, '').replaceAll('-', ' ');
}

/** Returns the allergen ids in a list of tags. A tag outside the taxonomy, such as "en:oats", is read as food text. */
export function parseAllergenTags(text) {
  const tags = splitTags(text);
  const namedAllergens = tags
    .filter((tag) => !TAXONOMY_TAGS.has(tag))
    .flatMap((tag) => detectAllergens(getTagName(tag)));
  return ALLERGENS.filter((allergen) => tags.includes(TAG_BY_ALLERGEN[allergen]) || namedAllergens.includes(allergen));
}

/** Returns the most specific English category names in a list of tags, which runs from general to specific. */
export function parseCategoryTags(text) {
  const englishTags = splitTags(text).filter((tag) => tag.startsWith('en:'));
  return englishTags.slice(-MAX_CATEGORY_COUNT).reverse().map(getTagName);
}
