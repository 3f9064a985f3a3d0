import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCookCommands } from '../../../hooks/useCookCommands';
import { useLayout } from '../../../hooks/useLayout';
import { useRunAction } from '../../../hooks/useRunAction';
import { Button } from '../../common/Button';

export function RecipePageButtons({ recipe, servings, slotId, hasShortages }) {
  const { t } = useTranslation();
  const { isLargeText, isNarrow } = useLayout();
  const { startCooking } = useCookCommands();
  const runAction = useRunAction();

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
        label={t('recipes.view.cook')}
        onPress={() => startCooking({ recipe, servings, slotId })}
        style={styles.cookButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cookButton: { flexGrow: 4 },
});
