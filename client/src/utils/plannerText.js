import { getWeekEnd } from '@thyme-left/domain/dates';
import { inflectFoodName, resolveFood } from '@thyme-left/domain/foods';
import { listCellMarks, parseSlotId } from '@thyme-left/domain/planner';
import { formatShortList } from './formatShortList';

const MAX_NAME_COUNT = 3;
const MAX_CELL_COUNT = 2;

/** Returns "avocado" for one avocado and "avocados" for two. */
function inflectItemName(item) {
  return inflectFoodName({ ...item, name: resolveFood(item)?.name ?? item.name }, { isPluralCount: item.qty > 1 });
}

/** Returns the functions that format cells, reasons and rotations. format is from createFormat. */
export function createPlannerText({ t, format }) {
  const { formatDate, formatDateRange, formatList } = format;

  /** Returns text such as "Monday's dinner". */
  function formatCellName({ date, meal }) {
    return t('planner.cell.name', { weekday: formatDate(date, 'weekdayLong'), meal: t(`planner.mealNames.${meal}`) });
  }

  /** Returns text such as "Dinner · Mon, Jan 11". */
  function formatCellHeading({ date, meal }) {
    return t('planner.cell.heading', { meal: t(`foods.meals.${meal}`), date: formatDate(date, 'weekdayMonthDay') });
  }

  function formatCellContent({ slot, recipe }) {
    if (!slot) {
      return t('planner.cell.empty');
    }
    if (slot.kind === 'eating_out') {
      return t('planner.cell.eatingOut');
    }
    return recipe?.title ?? t('planner.cell.deletedRecipe');
  }

  /** Returns what a screen reader says for cell, such as "Monday's dinner: Lentil stew, Locked". */
  function formatCellLabel(cell) {
    const markLabels = listCellMarks(cell).map((mark) => t(`planner.marks.${mark}`));
    const content = [formatCellContent(cell), ...markLabels].join(', ');
    return t('planner.cell.label', { name: formatCellName(cell), content });
  }

  function formatSlotIds(slotIds) {
    if (slotIds.length > MAX_CELL_COUNT) {
      return t('planner.reasons.otherMeals', { count: slotIds.length });
    }
    return formatList(slotIds.map((slotId) => formatCellName(parseSlotId(slotId))));
  }

  function formatNames(names) {
    return formatShortList(names, MAX_NAME_COUNT, { t, format });
  }

  /** Names foods without an amount, as in "eggs and cabbage". */
  function formatFoodNames(names) {
    return formatNames(names.map((name) => inflectFoodName({ name, unit: 'g' }, { isPluralCount: true })));
  }

  function formatReason(reason) {
    const key = `planner.reasons.${reason.type}`;
    switch (reason.type) {
      case 'leftovers':
        return t(key, { cell: formatSlotIds([reason.sourceSlotId]) });
      case 'rotation':
        return t(`${key}.${reason.every}`);
      case 'rescues':
        return t(key, { names: formatNames(reason.items.map(inflectItemName)) });
      case 'sharesPack':
        return t(key, { names: formatFoodNames(reason.names), cells: formatSlotIds(reason.slotIds) });
      case 'usesPantry':
        return t(reason.count === reason.total ? 'planner.reasons.usesOnlyPantry' : key, reason);
      case 'variety':
        return t(key, { cuisine: t(`foods.cuisines.${reason.cuisine}`) });
      default:
        return t(key, reason);
    }
  }

  function formatRotation({ every, meal, nextDate }) {
    return t(`planner.rotations.schedule.${every}`, {
      meal: t(`foods.meals.${meal}`),
      weekday: formatDate(nextDate, 'weekdayLong'),
      day: formatDate(nextDate, 'day'),
    });
  }

  function formatWeekRange(weekStart) {
    return formatDateRange(weekStart, getWeekEnd(weekStart));
  }

  function formatWeekSubtitle({ plan, profile }) {
    return t('planner.weekSubtitle', { dates: formatWeekRange(plan.weekStart), count: profile.householdSize });
  }

  return {
    formatCellName,
    formatCellHeading,
    formatCellContent,
    formatCellLabel,
    formatSlotIds,
    formatNames,
    formatFoodNames,
    formatReason,
    formatRotation,
    formatWeekRange,
    formatWeekSubtitle,
  };
}
