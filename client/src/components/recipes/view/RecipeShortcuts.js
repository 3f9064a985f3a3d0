import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useCookCommands } from '../../../hooks/useCookCommands';
import { useLayout } from '../../../hooks/useLayout';
import { usePendingCallback } from '../../../hooks/usePendingCallback';
import { useStoreValue } from '../../../hooks/useStoreValue';
import { Chip } from '../../common/Chip';
import { Row } from '../../common/Row';
import { AddToPlanSheet } from '../../planner/AddToPlanSheet';
import { RotationSheet } from '../../planner/RotationSheet';

export function RecipeShortcuts({ recipe, servings, slotId }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const [openSheetName, setOpenSheetName] = useState(null);
  const isOnRotation = useStoreValue('planner', (state) =>
    state.rotations.some(({ recipeId }) => recipeId === recipe.id),
  );
  const { markRecipeMade } = useCookCommands();
  const [markMade] = usePendingCallback(() => markRecipeMade({ recipe, servings, slotId }));
  // Unless the user changed the servings, the planner uses the household size.
  const plannedServings = servings === recipe.servings ? undefined : servings;
  const closeSheet = () => setOpenSheetName(null);

  return (
    <>
      <Row wraps>
        <Chip
          icon={!isNarrow && 'calendar-outline'}
          label={t('recipes.view.plan')}
          onPress={() => setOpenSheetName('plan')}
          style={styles.chip}
        />
        <Chip
          icon={!isNarrow && 'repeat'}
          label={t(isOnRotation ? 'recipes.view.onRotation' : 'recipes.view.rotation')}
          onPress={() => setOpenSheetName('rotation')}
          style={styles.chip}
        />
        <Chip
          icon={!isNarrow && 'checkmark-done'}
          label={t('recipes.view.madeIt')}
          onPress={markMade}
          style={styles.chip}
        />
      </Row>
      {openSheetName === 'plan' && <AddToPlanSheet recipe={recipe} servings={plannedServings} onClose={closeSheet} />}
      {openSheetName === 'rotation' && <RotationSheet recipe={recipe} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: SPACE.sm },
});
