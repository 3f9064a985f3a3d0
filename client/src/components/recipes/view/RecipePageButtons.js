import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCookCommands } from '../../../hooks/useCookCommands';
import { useCookSession } from '../../../hooks/useCookSessions';
import { useLayout } from '../../../hooks/useLayout';
import { useRunAction } from '../../../hooks/useRunAction';
import { Button } from '../../common/Button';

export function RecipePageButtons({ recipe, servings, slotId, hasShortages }) {
  const { t } = useTranslation();
  const { isLargeText, isNarrow } = useLayout();
  const { startCooking } = useCookCommands();
  const runAction = useRunAction();
  const session = useCookSession(recipe.id);

  function addMissingToList() {
    return runAction((actions) => actions.shopping.addMissingIngredients({ recipe, servings }), {
      message: ({ count }) => t('shopping.added', { count }),
      canUndo: true,
    });
  }

  return (
    <>
      {hasShortages && (
        <Button
          grows
          variant="secondary"
          icon={isLargeText ? null : 'cart-outline'}
          label={t(isLargeText || isNarrow ? 'recipes.view.addMissingShort' : 'recipes.view.addMissing')}
          aria-label={t('recipes.view.addMissing')}
          onPress={addMissingToList}
        />
      )}
      <Button
        grows
        label={t(session ? 'recipes.view.resume' : 'recipes.view.cook')}
        onPress={() => startCooking({ recipe, servings, slotId })}
        style={styles.cookButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cookButton: { flexGrow: 4 },
});
