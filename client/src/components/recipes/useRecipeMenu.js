import { useState } from 'react';
import { DeleteRecipeSheet } from './DeleteRecipeSheet';
import { RecipeMenuSheet } from './RecipeMenuSheet';

/** Returns openMenu(recipe), and the menuSheet element that the caller renders. onDeleted follows a deletion. */
export function useRecipeMenu({ onDeleted } = {}) {
  const [menuRecipe, setMenuRecipe] = useState(null);
  const [recipeToDelete, setRecipeToDelete] = useState(null);

  const menuSheet = (
    <>
      {menuRecipe && (
        <RecipeMenuSheet recipe={menuRecipe} onDelete={setRecipeToDelete} onClose={() => setMenuRecipe(null)} />
      )}
      {recipeToDelete && (
        <DeleteRecipeSheet recipe={recipeToDelete} onDeleted={onDeleted} onClose={() => setRecipeToDelete(null)} />
      )}
    </>
  );
  return { openMenu: setMenuRecipe, menuSheet };
}
