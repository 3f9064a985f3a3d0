import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { usePlannerText } from '../../../hooks/usePlannerText';
import { Column } from '../../common/Column';
import { CELL_MARKS } from '../cellMarks';
import { IconLine } from './IconLine';

const MAX_REASON_COUNT = 3;

const ICON_BY_REASON = {
  leftovers: CELL_MARKS.leftovers.icon,
  pantryLeftovers: CELL_MARKS.leftovers.icon,
  rotation: CELL_MARKS.rotation.icon,
  rescues: CELL_MARKS.rescues.icon,
  liked: 'thumbs-up',
  sharesPack: 'link',
  usesPantry: 'file-tray-stacked',
  quick: 'timer',
  variety: 'earth',
};

/** Says why a meal is in the plan, and what it takes: servings to cook, and food to buy, freeze and thaw. */
export function MealExplanation({ explanation }) {
  const { t } = useTranslation();
  const { formatReason, formatFoodNames, formatSlotIds } = usePlannerText();
  const { reasons, cookedServings, surplusServings, missingServings, leftoverSlotIds } = explanation;

  function createFoodLine(noteName, style) {
    const names = explanation[`${noteName}Names`];
    return names.length > 0 && { ...style, text: t(`planner.notes.${noteName}`, { names: formatFoodNames(names) }) };
  }

  const reasonLines = reasons
    .slice(0, MAX_REASON_COUNT)
    .map((reason) => ({ icon: ICON_BY_REASON[reason.type], tone: 'success', text: formatReason(reason) }));
  const noteLines = compact([
    missingServings > 0 && { ...CELL_MARKS.shortage, text: t('planner.notes.shortage', { count: missingServings }) },
    leftoverSlotIds.length > 0 && {
      ...CELL_MARKS.leftovers,
      text: t('planner.notes.leftovers', { count: cookedServings, cells: formatSlotIds(leftoverSlotIds) }),
    },
    surplusServings > 0 && {
      icon: 'pie-chart',
      tone: 'neutral',
      text: t('planner.notes.surplus', { count: surplusServings }),
    },
    createFoodLine('missing', { icon: 'basket', tone: 'neutral' }),
    createFoodLine('freeze', CELL_MARKS.freeze),
    createFoodLine('thaw', CELL_MARKS.thaw),
    createFoodLine('unavailable', CELL_MARKS.unavailable),
  ]);

  return (
    <Column gap="sm">
      {[...reasonLines, ...noteLines].map((line) => (
        <IconLine key={line.text} {...line} />
      ))}
    </Column>
  );
}
