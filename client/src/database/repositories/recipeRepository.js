import { createTableRepository } from '../createTableRepository';

// Saved plans and the cook in progress hold their recipe ids inside JSON.
const FIND_REFERENCE_SQL = `
  SELECT 1 FROM planSlots WHERE deletedAt IS NULL AND recipeId = ?1
  UNION ALL
  SELECT 1 FROM pantryItems WHERE deletedAt IS NULL AND qty > 0 AND recipeId = ?1
  UNION ALL
  SELECT 1 FROM mealPlans, json_tree(mealPlans.savedSlots) AS node WHERE deletedAt IS NULL AND node.atom = ?1
  UNION ALL
  SELECT 1 FROM deviceState, json_tree(deviceState.value) AS node WHERE node.key = 'recipeId' AND node.atom = ?1
  LIMIT 1
`;

export function createRecipeRepository(session) {
  /** Resolves to true when a planned meal, leftovers, a saved plan or the cook in progress has recipeId. */
  async function isReferenced(recipeId) {
    const rows = await session.runSql(FIND_REFERENCE_SQL, [recipeId]);
    return rows.length > 0;
  }

  return {
    recipes: { ...createTableRepository(session, 'recipes'), isReferenced },
    recipeFeedback: createTableRepository(session, 'recipeFeedback'),
    recipePhotos: createTableRepository(session, 'recipePhotos'),
  };
}
