import { parseIngredientLines } from '@thyme-left/domain/online';
import { range } from 'es-toolkit';
import { SAMPLE_PHOTO_DATA_URI } from '../fakes/fakePhotoPicker';
import { SAMPLE_RECIPES } from './sampleRecipes';

const FAVORITE_IDS = ['sample_fried_rice', 'chicken_and_avocado_salad'];

export async function seedRecipes({ database }, { scale }) {
  const recipes = SAMPLE_RECIPES.map((recipe) => ({
    ...recipe,
    ingredients: parseIngredientLines(recipe.ingredients),
  }));
  const variants = range(2, scale + 1).flatMap((number) =>
    recipes.map((recipe) => ({ ...recipe, id: `${recipe.id}_${number}`, title: `${recipe.title} ${number}` })),
  );

  await database.runTransaction(async (repositories) => {
    await repositories.recipes.saveAll([...recipes, ...variants]);
    await repositories.recipePhotos.save({ id: 'sample_tomato_soup', dataUri: SAMPLE_PHOTO_DATA_URI });
    await repositories.recipeFeedback.saveAll(FAVORITE_IDS.map((id) => ({ id, isFavorite: true })));
  });
}
