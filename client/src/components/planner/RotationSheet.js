import { addDays } from '@thyme-left/domain/dates';
import { createExclusionLookup } from '@thyme-left/domain/planner';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanEdits } from '../../hooks/usePlanEdits';
import { usePlanInput } from '../../hooks/usePlanInput';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { RecipeArtwork } from '../recipes/RecipeArtwork';
import { RotationFields } from './RotationFields';

/** Puts recipe on rotation, or edits its rotation. initialCell suggests the first date and the meal. */
export function RotationSheet({ recipe, initialCell, onClose }) {
  const { t } = useTranslation();
  const { saveRotation, stopRotation } = usePlanEdits();
  const input = usePlanInput();
  const rotation = input.rotations.find((other) => other.recipeId === recipe.id);
  const exclusion = createExclusionLookup({ ...input, recipes: [recipe] })(recipe.id);
  const [schedule, setSchedule] = useState(
    rotation ?? {
      every: 'week',
      meal: initialCell?.meal ?? recipe.meals.at(-1) ?? 'dinner',
      nextDate: initialCell?.date ?? addDays(input.today, 1),
    },
  );

  async function closeOnSuccess(edit) {
    if (await edit) {
      onClose();
    }
  }

  const footer = (
    <>
      {rotation && (
        <Button
          grows
          variant="danger"
          label={t('planner.rotations.stop')}
          onPress={() => closeOnSuccess(stopRotation(rotation))}
        />
      )}
      <Button grows label={t('common.save')} onPress={() => closeOnSuccess(saveRotation(recipe, schedule))} />
    </>
  );

  return (
    <Sheet
      title={t(rotation ? 'planner.rotations.editTitle' : 'planner.rotations.sheetTitle')}
      subtitle={recipe.title}
      footer={footer}
      onClose={onClose}
    >
      <Card isFlush>
        <RecipeArtwork recipe={recipe} height={104} />
      </Card>
      {exclusion && <Notice tone="warning" message={t(`planner.rotations.exclusionMessages.${exclusion}`)} />}
      <RotationFields schedule={schedule} onChange={setSchedule} />
    </Sheet>
  );
}
