import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../../constants/theme';
import { useRecipeMatch } from '../../../hooks/useRecipes';
import { Column } from '../../common/Column';
import { DeferredContent } from '../../common/DeferredContent';
import { Screen } from '../../common/Screen';
import { RecipeArtwork } from '../RecipeArtwork';
import { AllergenSection } from './AllergenSection';
import { CookedTodayNotice } from './CookedTodayNotice';
import { IngredientSection } from './IngredientSection';
import { RecipeOverview } from './RecipeOverview';
import { RecipePageButtons } from './RecipePageButtons';
import { RecipeShortcuts } from './RecipeShortcuts';
import { RecipeTopBar } from './RecipeTopBar';
import { SourceSection } from './SourceSection';
import { StepSection } from './StepSection';

const ARTWORK_HEIGHT = 190;

/** slotId is the planned meal that cooking from this page confirms. */
export function RecipePage({ recipe, initialServings, slotId }) {
  const insets = useSafeAreaInsets();
  const [servings, setServings] = useState(initialServings);
  // The stepper responds first, and the amounts follow in a background render.
  const deferredServings = useDeferredValue(servings);
  const match = useRecipeMatch(recipe, deferredServings);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const footer = (
    <RecipePageButtons recipe={recipe} servings={servings} slotId={slotId} hasShortages={match.shortages.length > 0} />
  );

  return (
    <Screen hasTopBar={false} isScrollable={false} footer={footer}>
      <RecipeTopBar recipe={recipe} scrollOffset={scrollOffset} />
      <Animated.ScrollView onScroll={handleScroll}>
        <RecipeArtwork recipe={recipe} height={ARTWORK_HEIGHT} topInset={insets.top + SPACE.xxl} />
        <Column gap="md" style={styles.content}>
          <RecipeOverview recipe={recipe} />
          <RecipeShortcuts recipe={recipe} servings={servings} slotId={slotId} />
          <CookedTodayNotice recipeId={recipe.id} />
          <IngredientSection recipe={recipe} match={match} servings={servings} onChangeServings={setServings} />
          <DeferredContent>
            <StepSection steps={recipe.steps} />
            <AllergenSection recipe={recipe} />
            <SourceSection recipe={recipe} />
          </DeferredContent>
        </Column>
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.lg },
});
