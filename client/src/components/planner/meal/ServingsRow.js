import { MAX_SERVINGS } from '@thyme-left/domain/recipes';
import { useTranslation } from 'react-i18next';
import { useOptimisticValue } from '../../../hooks/useOptimisticValue';
import { useRecipeFormat } from '../../../hooks/useRecipeFormat';
import { useRunAction } from '../../../hooks/useRunAction';
import { AppText } from '../../common/AppText';
import { Row } from '../../common/Row';
import { Stepper } from '../../common/Stepper';

/** The time and calories of a planned recipe, and the servings of its slot. */
export function ServingsRow({ cell: { slot, recipe } }) {
  const { t } = useTranslation();
  const { formatRecipeFacts, formatServings } = useRecipeFormat();
  const runAction = useRunAction();
  const [servings, showDuringWrite] = useOptimisticValue(slot.servings);

  function changeServings(newServings) {
    const writePromise = runAction((actions) => actions.planner.setServings(slot, newServings));
    showDuringWrite(newServings, writePromise);
  }

  return (
    <Row wraps justify="space-between">
      <AppText variant="label" color="secondaryText">
        {formatRecipeFacts(recipe)}
      </AppText>
      <Stepper
        label={t('planner.meal.servingsLabel')}
        value={servings}
        valueText={formatServings(servings)}
        max={MAX_SERVINGS}
        onChange={changeServings}
      />
    </Row>
  );
}
