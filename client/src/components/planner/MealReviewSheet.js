import { compareSlots } from '@thyme-left/domain/planner';
import { useTranslation } from 'react-i18next';
import { useStoreValue } from '../../hooks/useStoreValue';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Sheet } from '../common/Sheet';
import { UnconfirmedMealRow } from './UnconfirmedMealRow';

/** Asks whether each past meal of slotIds was made. A meal leaves the list once it is answered. */
export function MealReviewSheet({ slotIds, onContinue, onClose }) {
  const { t } = useTranslation();
  const planSlots = useStoreValue('planner', (state) => state.planSlots);
  const slots = planSlots.filter((slot) => slotIds.includes(slot.id) && slot.status === 'planned').sort(compareSlots);
  const isComplete = slots.length === 0;
  const footer = (
    <Button
      grows
      variant={isComplete ? 'primary' : 'secondary'}
      label={t(isComplete ? 'planner.review.continue' : 'planner.review.skip')}
      onPress={onContinue}
    />
  );

  return (
    <Sheet title={t('planner.review.title')} subtitle={t('planner.review.subtitle')} footer={footer} onClose={onClose}>
      {slots.map((slot) => (
        <UnconfirmedMealRow key={slot.id} slot={slot} />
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
