import { useNavigation } from '@react-navigation/native';
import { rankSwapAlternatives } from '@thyme-left/domain/planner';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanEdits } from '../../../hooks/usePlanEdits';
import { usePlannerText } from '../../../hooks/usePlannerText';
import { Chip } from '../../common/Chip';
import { EmptyState } from '../../common/EmptyState';
import { Notice } from '../../common/Notice';
import { Row } from '../../common/Row';
import { Sheet } from '../../common/Sheet';
import { AlternativeCard } from './AlternativeCard';

/** Ranked recipes for cell, which may be empty, and the other ways to fill it. */
export function SwapSheet({ cell, input, hasLeftoverSources, onOpenSheet, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCellName, formatSlotIds } = usePlannerText();
  const { planRecipe, planEatingOut } = usePlanEdits();
  const { date, meal, slot, explanation } = cell;
  const alternatives = useMemo(() => rankSwapAlternatives({ ...input, date, meal }), [input, date, meal]);
  const leftoverSlotIds = explanation?.leftoverSlotIds ?? [];

  function selectRecipe(recipe) {
    onClose();
    planRecipe(cell, { recipe });
  }

  function selectEatingOut() {
    onClose();
    planEatingOut(cell);
  }

  return (
    <Sheet
      title={t(slot ? 'planner.swap.title' : 'planner.swap.addTitle', { cell: formatCellName(cell) })}
      subtitle={t('planner.swap.subtitle')}
      onClose={onClose}
    >
      <Row wraps>
        <Chip icon="search" label={t('planner.swap.search')} onPress={() => onOpenSheet('search')} />
        {hasLeftoverSources && (
          <Chip
            icon="return-down-forward"
            label={t('planner.leftovers.title')}
            onPress={() => onOpenSheet('leftovers')}
          />
        )}
        {!slot && <Chip icon="restaurant-outline" label={t('planner.cell.eatingOut')} onPress={selectEatingOut} />}
      </Row>
      {leftoverSlotIds.length > 0 && (
        <Notice message={t('planner.swap.changesLeftovers', { cells: formatSlotIds(leftoverSlotIds) })} />
      )}
      {alternatives.map((alternative) => (
        <AlternativeCard key={alternative.recipe.id} alternative={alternative} onPress={selectRecipe} />
      ))}
      {alternatives.length === 0 && (
        <EmptyState
          emoji="📖"
          sideEmojis={['🥕', '🧄']}
          title={t(cell.recipe ? 'planner.swap.emptyTitle' : 'planner.swap.emptyAddTitle')}
          message={t('planner.swap.emptyMessage')}
          actionLabel={t('planner.swap.addRecipe')}
          onAction={() => navigation.navigate('RecipeEditor')}
        />
      )}
    </Sheet>
  );
}
