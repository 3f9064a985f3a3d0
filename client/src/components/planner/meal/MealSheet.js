import { isRatableSlot } from '@thyme-left/domain/planner';
import { useTranslation } from 'react-i18next';
import { usePlannerText } from '../../../hooks/usePlannerText';
import { useToday } from '../../../hooks/useStoreValue';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { Row } from '../../common/Row';
import { Sheet } from '../../common/Sheet';
import { ConflictNotice } from '../../recipes/ConflictNotice';
import { FeedbackButtons } from '../feedback/FeedbackButtons';
import { MealActions } from './MealActions';
import { MealButtons } from './MealButtons';
import { MealExplanation } from './MealExplanation';
import { MealHero } from './MealHero';
import { ServingsRow } from './ServingsRow';

/** The explanation and the actions of a planned meal. */
export function MealSheet({ cell, hasLeftoverOptions, onOpenSheet, onClose }) {
  const { t } = useTranslation();
  const { formatCellContent, formatCellHeading } = usePlannerText();
  const today = useToday();
  const { slot, recipe, explanation, isEditable, hasConflict } = cell;

  const footer = recipe
    ? slot.status !== 'cooked' && <MealButtons cell={cell} onClose={onClose} />
    : isEditable && <Button grows label={t('planner.meal.choose')} onPress={() => onOpenSheet('swap')} />;

  return (
    <Sheet title={formatCellContent(cell)} subtitle={formatCellHeading(cell)} footer={footer} onClose={onClose}>
      <MealHero cell={cell} />
      {recipe && isEditable && <ConflictNotice recipe={recipe} />}
      {!recipe && (
        <AppText color="secondaryText">
          {t(slot.kind === 'eating_out' ? 'planner.meal.eatingOutMessage' : 'planner.meal.deletedMessage')}
        </AppText>
      )}
      {recipe && isEditable && <ServingsRow cell={cell} />}
      {recipe && isEditable && !hasConflict && <MealExplanation explanation={explanation} />}
      {recipe && isRatableSlot(slot, today) && (
        <Row wraps justify="space-between">
          <AppText variant="row">{t('planner.meal.opinion')}</AppText>
          <FeedbackButtons cell={cell} />
        </Row>
      )}
      <MealActions cell={cell} hasLeftoverOptions={hasLeftoverOptions} onOpenSheet={onOpenSheet} onClose={onClose} />
    </Sheet>
  );
}
