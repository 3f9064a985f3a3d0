import { compact, differenceBy, uniq, uniqBy } from 'es-toolkit';
import { getFoodById } from '../foods/catalog.js';
import { isFoodAllowed } from '../foods/foodConflicts.js';
import { splitWords } from '../foods/normalizeFoodName.js';
import { suggestFoods } from '../foods/suggestFoods.js';
import { isRecipeAllowed } from '../recipes/recipeConflicts.js';
import { searchRecipes } from '../recipes/searchRecipes.js';
import { createDraftFromLog, createFoodDraft, createRecipeDraft, getDraftKey } from './entryDrafts.js';
import { listFoodPortions } from './portions.js';

const MAX_FOOD_COUNT = 40;
const MAX_OVERVIEW_DRAFT_COUNT = 6;

/** Foods that are commonly eaten as they are, listed until the user types. */
const READY_TO_EAT_FOOD_IDS = `banana apple egg bread greek_yogurt milk brewed_coffee orange_juice orange strawberry
  blueberry grape avocado almond peanut_butter cheddar granola_bar cooked_rice cooked_pasta cooked_chicken hummus carrot
  pizza sandwich cookie dark_chocolate potato_chips ice_cream cola beer`.split(/\s+/);

const SEARCH_BY_SOURCE = { recent: searchRecentDrafts, foods: searchFoodDrafts, recipes: searchRecipeDrafts };

export const DRAFT_SOURCES = ['all', ...Object.keys(SEARCH_BY_SOURCE)];

/**
 * Returns the non-empty sections, [{ source, drafts }], that match query. The source 'all' has the first few of each.
 * context is { latestLogs (latest first), recipes, profile }. Without a query, foods and recipes are suggestions and
 * follow the diet and allergies of profile. A query finds everything, since the log records what was eaten.
 */
export function searchDrafts({ source, query }, context) {
  const search = (sourceName) => SEARCH_BY_SOURCE[sourceName](query.trim(), context);
  const sections = source === 'all' ? listOverviewSections(search) : [{ source, drafts: search(source) }];
  return sections.filter((section) => section.drafts.length > 0);
}

function listOverviewSections(search) {
  const recentDrafts = search('recent').slice(0, MAX_OVERVIEW_DRAFT_COUNT);
  const otherSections = ['foods', 'recipes'].map((source) => ({
    source,
    drafts: differenceBy(search(source), recentDrafts, getDraftKey).slice(0, MAX_OVERVIEW_DRAFT_COUNT),
  }));
  return [{ source: 'recent', drafts: recentDrafts }, ...otherSections];
}

function searchRecentDrafts(query, { latestLogs }) {
  const prefixes = splitWords(query);
  const isMatch = ({ name }) => prefixes.every((prefix) => splitWords(name).some((word) => word.startsWith(prefix)));
  return uniqBy(latestLogs, getDraftKey).filter(isMatch).map(createDraftFromLog);
}

function searchFoodDrafts(query, { profile }) {
  const foods = query
    ? uniq(suggestFoods(query, { limit: MAX_FOOD_COUNT }).flatMap(listFoodForms))
    : READY_TO_EAT_FOOD_IDS.map(getFoodById).filter((food) => isFoodAllowed(food, profile));
  return foods.map((food) => createFoodDraft(food, listFoodPortions(food, profile.measurementSystem)[0]));
}

/** Lists the prepared form of food first, if the catalog has one: cooked rice, then dry rice. */
function listFoodForms(food) {
  return compact([getFoodById(`cooked_${food.id}`), getFoodById(`brewed_${food.id}`), food]);
}

function searchRecipeDrafts(query, { recipes, profile }) {
  const matches = query ? searchRecipes(recipes, query) : recipes.filter((recipe) => isRecipeAllowed(recipe, profile));
  return matches.map(createRecipeDraft);
}
