import { listCellMarks } from '@thyme-left/domain/planner';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useCookCommands } from '../../../hooks/useCookCommands';
import { useLayout } from '../../../hooks/useLayout';
import { usePlannerText } from '../../../hooks/usePlannerText';
import { useRecipeFormat } from '../../../hooks/useRecipeFormat';
import { Button } from '../../common/Button';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';
import { CellRow } from '../CellRow';
import { MarkBadges } from '../MarkBadges';

// In a narrow layout, a longer title takes the full row width and the button moves below it.
const MAX_INLINE_TITLE_LENGTH = 30;

/** One of today's meals, with the button that confirms it, or else its status. */
export function TodayMealRow({ cell, onPress }) {
  const { t } = useTranslation();
  const { isLargeText, isNarrow } = useLayout();
  const { formatCellLabel, formatCellContent } = usePlannerText();
  const { formatMinutes } = useRecipeFormat();
  const { markSlotMade } = useCookCommands();
  const { slot, recipe, meal, isEditable, hasConflict } = cell;
  const effort = slot.kind === 'leftovers' ? t('planner.cell.leftovers') : formatMinutes(recipe?.minutes);
  const canConfirm = recipe !== null && isEditable && !hasConflict;
  const confirmLabel = canConfirm && t(`planner.meal.confirm.${slot.kind}`);
  const title = (isNarrow && recipe?.shortTitle) || formatCellContent(cell);
  const isStacked = isLargeText || (isNarrow && title.length > MAX_INLINE_TITLE_LENGTH);
  const Container = isStacked ? Column : Row;

  return (
    <Container style={styles.row}>
      <CellRow
        cell={cell}
        aria-label={formatCellLabel(cell)}
        title={title}
        subtitle={compact([t(`foods.meals.${meal}`), effort]).join(' · ')}
        trailing={null}
        onPress={onPress}
        style={[styles.meal, !isStacked && styles.growingMeal]}
      />
      <View style={isStacked && styles.stackedStatus}>
        {canConfirm ? (
          <Button
            isSmall
            variant="tonal"
            label={confirmLabel}
            aria-label={t('planner.meal.actionLabel', { action: confirmLabel, title: recipe.title })}
            onPress={() => markSlotMade(slot)}
          />
        ) : (
          <MarkBadges marks={listCellMarks(cell).slice(0, 1)} />
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg },
  meal: { paddingHorizontal: 0 },
  growingMeal: { flex: 1 },
  stackedStatus: { paddingBottom: SPACE.md },
});
