import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCookCommands } from '../../hooks/useCookCommands';
import { useRunAction } from '../../hooks/useRunAction';
import { playSelectionHaptic } from '../../utils/haptics';
import { Button } from '../common/Button';

/** Cook, Skip and Another. Skip records feedback at once, and Cook when the cook is finished. */
export function SurprisePickActions({ pick: { recipe, servings, todaySlot }, meal, onDismissPick, onClose }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { startCooking } = useCookCommands();

  async function cookPick() {
    if (await startCooking({ recipe, servings, meal, slotId: todaySlot?.id })) {
      onClose();
    }
  }

  async function skipPick() {
    const options = { message: t('cooking.toasts.skipped'), canUndo: true };
    if (await runAction((actions) => actions.cooking.skipRecipe(recipe.id), options)) {
      onDismissPick();
    }
  }

  function showAnotherPick() {
    playSelectionHaptic();
    onDismissPick();
  }

  return (
    <>
      <Button icon="flame" label={t('cooking.surprise.cook')} onPress={cookPick} style={styles.cook} />
      <Button grows variant="secondary" label={t('cooking.surprise.skip')} onPress={skipPick} style={styles.half} />
      <Button
        grows
        variant="secondary"
        icon="shuffle"
        label={t('cooking.surprise.another')}
        onPress={showAnotherPick}
        style={styles.half}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cook: { width: '100%' },
  half: { flexBasis: '40%', paddingHorizontal: 0 },
});
