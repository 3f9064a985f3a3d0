import { parseQueryText } from '../catalog/parseQueryText.js';
import { buildTierQueries } from '../catalog/searchTerms.js';
import { findCatalogRecipes } from '../repository/catalogRecipeRepository.js';
import { countSearchableRecipes, findMatches } from '../repository/recipeSearchRepository.js';
import { expandQueryWord } from './queryWordHandler.js';

const FIRST_CURSOR = '0-0';

/** Returns up to limit matches after cursor, tier by tier. A cursor is "<tier>-<rank>". */
async function collectMatches(pool, { tierQueries, filters, cursor, limit }) {
  const [firstTier, cursorRank] = cursor.split('-').map(Number);
  const matches = [];
  for (let tier = firstTier; tier < tierQueries.length && matches.length < limit; tier += 1) {
    const rows = await findMatches(pool, {
      ...filters,
      tsquery: tierQueries[tier],
      afterRank: tier === firstTier ? cursorRank : 0,
      limit: limit - matches.length,
    });
    matches.push(...rows.map(({ rank, recipeId }) => ({ recipeId, cursor: `${tier}-${rank}` })));
  }
  return matches;
}

function formatCorrectedQuery(words, expansions) {
  const hasCorrection = expansions.some(({ correction }) => correction);
  return hasCorrection ? words.map((word, index) => expansions[index].correction ?? word).join(' ') : null;
}

/** Returns one page of { recipes, nextCursor, correctedQuery, catalogSize } for a query of recipeSearchSchema. */
export async function searchRecipes(services, { q, cursor = FIRST_CURSOR, limit, ...filters }) {
  const { pool } = services;
  const { words, typedDiets } = parseQueryText(q);
  const expansions = await Promise.all(words.map((word) => expandQueryWord(services, word)));
  const tierQueries = buildTierQueries({
    ...filters,
    typedDiets,
    wordGroups: expansions.map(({ alternatives }) => alternatives),
  });
  // One match beyond the page shows whether another page exists.
  const matches = await collectMatches(pool, { tierQueries, filters, cursor, limit: limit + 1 });
  const recipeIds = matches.slice(0, limit).map((match) => match.recipeId);

  return {
    recipes: await findCatalogRecipes(pool, recipeIds),
    nextCursor: matches.length > limit ? matches[limit - 1].cursor : null,
    correctedQuery: formatCorrectedQuery(words, expansions),
    catalogSize: await countSearchableRecipes(pool),
  };
}
