import { applyRecipeEdit } from '@thyme-left/domain/recipes';
import { storeRecipe } from './recipeWrites';

export function createRecipeActions({ database, services }) {
  /**
   * Stores the editor's output. baseRecipe is the recipe or draft that it opened with. The result is the recipe's id.
   */
  function saveRecipe({ photoDataUri, ...fields }, baseRecipe = {}) {
    return database.runTransaction(async (repositories) => {
      const record = applyRecipeEdit(baseRecipe, fields, services);
      await repositories.recipes.save(record);
      if (photoDataUri) {
        await repositories.recipePhotos.save({ id: record.id, dataUri: photoDataUri });
      } else {
        await repositories.recipePhotos.remove(record.id);
      }
      return record.id;
    });
  }

  function saveToMyRecipes(recipe) {
    return database.runTransaction((repositories) => addToMyRecipes(repositories, recipe));
  }

  /** A recipe that other rows refer to only leaves My Recipes, so that its planned meals can still be cooked. */
  function deleteRecipe(recipeId) {
    return database.runTransaction(async (repositories) => {
      const rotations = (await repositories.rotations.listAll()).filter((rotation) => rotation.recipeId === recipeId);
      await repositories.rotations.removeAll(rotations.map((rotation) => rotation.id));
      await repositories.recipePhotos.remove(recipeId);
      await repositories.recipeFeedback.remove(recipeId);
      if (await repositories.recipes.isReferenced(recipeId)) {
        await repositories.recipes.save({ id: recipeId, isInMyRecipes: false });
      } else {
        await repositories.recipes.remove(recipeId);
      }
    });
  }

  /** A favorite online recipe is also saved to My Recipes, where the Favorites chip can find it. */
  function setFavorite(recipe, isFavorite) {
    return database.runTransaction(async (repositories) => {
      if (isFavorite && recipe.source !== 'builtin') {
        await addToMyRecipes(repositories, recipe);
      }
      await repositories.recipeFeedback.save({ id: recipe.id, isFavorite });
    });
  }

  function setHidden(recipeId, isHidden) {
    return database.runTransaction((repositories) => repositories.recipeFeedback.save({ id: recipeId, isHidden }));
  }

  return { saveRecipe, saveToMyRecipes, deleteRecipe, setFavorite, setHidden };
}

async function addToMyRecipes(repositories, recipe) {
  await storeRecipe(repositories, recipe);
  await repositories.recipes.save({ id: recipe.id, isInMyRecipes: true });
}
