import { screen, within } from '@testing-library/react-native';
import { BUILT_IN_RECIPES } from '@thyme-left/domain/recipes';

/** Returns the built-in recipe on the card of the Surprise sheet. */
export function getShownRecipe() {
  const card = within(screen.getByRole('button', { name: /serves \d/ }));
  return BUILT_IN_RECIPES.find(({ title }) => card.queryByText(title));
}
