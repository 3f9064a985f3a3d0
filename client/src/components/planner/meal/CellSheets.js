import { listLeftoverOptions } from '@thyme-left/domain/planner';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanEdits } from '../../../hooks/usePlanEdits';
import { usePlannerText } from '../../../hooks/usePlannerText';
import { RecipePickerSheet } from '../../recipes/RecipePickerSheet';
import { CellPickerSheet } from '../CellPickerSheet';
import { RotationSheet } from '../RotationSheet';
import { LeftoverLinkSheet } from './LeftoverLinkSheet';
import { MealSheet } from './MealSheet';
import { SwapSheet } from './SwapSheet';

/** The sheet that a tap on cell opens, and those that it leads to. */
export function CellSheets({ cell, input, onClose }) {
  const { t } = useTranslation();
  const { formatCellName, formatCellHeading } = usePlannerText();
  const { planRecipe, moveMeal, rescheduleMeal } = usePlanEdits();
  const [openedSheetName, setOpenedSheetName] = useState(null);
  const leftoverOptions = listLeftoverOptions(cell, input);
  const hasLeftoverSources = leftoverOptions.pantryLeftovers.length > 0 || leftoverOptions.sourceCells.length > 0;
  const sharedProps = { cell, onOpenSheet: setOpenedSheetName, onClose };

  switch (openedSheetName ?? (cell.slot ? 'meal' : 'swap')) {
    case 'swap':
      return <SwapSheet input={input} hasLeftoverSources={hasLeftoverSources} {...sharedProps} />;
    case 'search':
      return (
        <RecipePickerSheet
          title={t('planner.meal.choose')}
          subtitle={formatCellHeading(cell)}
          meal={cell.meal}
          onSelect={(recipe) => planRecipe(cell, { recipe })}
          onClose={onClose}
        />
      );
    case 'move':
      return (
        <CellPickerSheet
          title={t('planner.move.title', { cell: formatCellName(cell) })}
          subtitle={t('planner.move.subtitle')}
          initialWeekStart={input.plan.weekStart}
          excludedCellId={cell.id}
          onSelect={(targetCell) => moveMeal(cell, targetCell)}
          onClose={onClose}
        />
      );
    case 'reschedule':
      return (
        <CellPickerSheet
          title={t('planner.move.rescheduleTitle')}
          subtitle={t('planner.addToPlan.subtitle')}
          onSelect={(targetCell) => rescheduleMeal(cell, targetCell)}
          onClose={onClose}
        />
      );
    case 'leftovers':
      return (
        <LeftoverLinkSheet cell={cell} options={leftoverOptions} hasSources={hasLeftoverSources} onClose={onClose} />
      );
    case 'rotation':
      return cell.recipe && <RotationSheet recipe={cell.recipe} initialCell={cell} onClose={onClose} />;
    default:
      return (
        <MealSheet hasLeftoverOptions={hasLeftoverSources || leftoverOptions.targetCells.length > 0} {...sharedProps} />
      );
  }
}
