import { compareSlots } from '@thyme-left/domain/planner';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../../hooks/useRunAction';
import { useStoreValue } from '../../../hooks/useStoreValue';
import { Button } from '../../common/Button';
import { Divider } from '../../common/Divider';
import { EmptyState } from '../../common/EmptyState';
import { Sheet } from '../../common/Sheet';
import { UnconfirmedMealRow } from './UnconfirmedMealRow';

/**
 * Confirms slots in order, with one undo for all. The result counts them. One that needs an amount stays unconfirmed.
 */
async function confirmSlots(actions, slots) {
  const outcomes = [];
  for (const slot of slots) {
    outcomes.push(await actions.cooking.confirmSlot(slot.id));
  }

  async function undo() {
    for (const outcome of [...outcomes].reverse()) {
      await outcome.undo();
    }
  }

  return { result: outcomes.filter((outcome) => outcome.result.status === 'recorded').length, undo };
}

/** Asks whether each past meal of slotIds was made. A meal leaves the list once it is answered. */
export function MealReviewSheet({ slotIds, onContinue, onClose }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const planSlots = useStoreValue('planner', (state) => state.planSlots);
  const slots = planSlots.filter((slot) => slotIds.includes(slot.id) && slot.status === 'planned').sort(compareSlots);
  const isComplete = slots.length === 0;

  async function confirmAndContinue(actions) {
    const outcome = await confirmSlots(actions, slots);
    if (outcome.result === slots.length) {
      await onContinue();
    }
    return outcome;
  }

  function confirmAllMeals() {
    const message = (count) => t('planner.toasts.mealsConfirmed', { count });
    return runAction(confirmAndContinue, { message, canUndo: true });
  }

  const footer = (
    <>
      <Button
        grows
        variant={isComplete ? 'primary' : 'secondary'}
        label={t(isComplete ? 'planner.review.continue' : 'planner.review.skip')}
        onPress={onContinue}
      />
      {slots.length > 1 && <Button grows label={t('planner.review.confirmAll')} onPress={confirmAllMeals} />}
    </>
  );

  return (
    <Sheet title={t('planner.review.title')} subtitle={t('planner.review.subtitle')} footer={footer} onClose={onClose}>
      {slots.map((slot) => (
        <Fragment key={slot.id}>
          <UnconfirmedMealRow slot={slot} />
          <Divider />
        </Fragment>
      ))}
      {isComplete && (
        <EmptyState
          emoji="🧺"
          sideEmojis={['🥦', '🥕', '✨']}
          title={t('planner.review.doneTitle')}
          message={t('planner.review.doneMessage')}
        />
      )}
    </Sheet>
  );
}
