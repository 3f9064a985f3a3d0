import { MEALS } from '@thyme-left/domain/recipes';
import { escape } from 'es-toolkit';
import { LIGHT_THEME } from '../constants/theme';
import { getArtworkTint } from './artworkTint';
import { renderHtmlPage } from './htmlPage';
import { createPlannerText } from './plannerText';

const PLAN_CSS = `
  table { width: 100%; table-layout: fixed; border-spacing: 5pt; }
  tr { break-inside: avoid; }
  th { color: var(--secondary-text); font-size: 10pt; }
  thead td { width: 34pt; }
  tbody th b { display: block; color: var(--text); font-size: 15pt; }
  tbody td { height: 62pt; padding: 5pt 7pt; border-radius: 10pt; text-align: center; font-size: 10pt; font-weight: 600; }
  .vacant { border: 1px dashed var(--border); color: var(--secondary-text); }
  small { display: block; margin-top: 2pt; color: var(--secondary-text); font-size: 9pt; font-weight: 400; }
`;

function renderCell(cell, textContext) {
  const { slot, recipe } = cell;
  const titleHtml = slot ? escape(createPlannerText(textContext).formatCellContent(cell)) : '';
  if (!recipe) {
    return `<td class="vacant">${titleHtml}</td>`;
  }
  const tint = getArtworkTint(LIGHT_THEME.colors, recipe.id);
  return `<td style="background: ${tint}">${titleHtml}<small>${escape(formatEffort(cell, textContext.t))}</small></td>`;
}

function formatEffort({ slot, recipe: { minutes } }, t) {
  if (slot.kind === 'leftovers') {
    return t('planner.cell.leftovers');
  }
  return minutes ? t('recipes.minutes', { minutes }) : '';
}

function formatMeal(cell, textContext) {
  const title = createPlannerText(textContext).formatCellContent(cell);
  return cell.slot.kind === 'leftovers' ? textContext.t('planner.cell.leftoversOf', { title }) : title;
}

function renderDay({ date, cells }, textContext) {
  const { formatDate } = textContext.format;
  const dateHtml = `<th>${escape(formatDate(date, 'weekday'))}<b>${escape(formatDate(date, 'day'))}</b></th>`;
  return `<tr>${dateHtml}${cells.map((cell) => renderCell(cell, textContext)).join('')}</tr>`;
}

/** Returns the page of a week. days is from listWeekDays, and textContext is { t, format }. */
export function renderPlanPage({ days, subtitle }, textContext) {
  const { t } = textContext;
  const headerHtml = MEALS.map((meal) => `<th>${escape(t(`foods.meals.${meal}`))}</th>`).join('');
  const rowsHtml = days.map((day) => renderDay(day, textContext)).join('');
  const bodyHtml = `<table><thead><tr><td></td>${headerHtml}</tr></thead><tbody>${rowsHtml}</tbody></table>`;
  return renderHtmlPage({ title: t('planner.share.title'), subtitle, bodyHtml, css: PLAN_CSS }, t);
}

/** Returns the planned meals of a week as plain text, one paragraph a day. */
export function formatPlanText({ days, subtitle }, textContext) {
  const { t, format } = textContext;
  const formatLine = (cell) =>
    t('planner.cell.label', { name: t(`foods.meals.${cell.meal}`), content: formatMeal(cell, textContext) });
  const paragraphs = days.flatMap(({ date, cells }) => {
    const lines = cells.filter((cell) => cell.slot).map(formatLine);
    return lines.length > 0 ? [[format.formatDate(date, 'long'), ...lines].join('\n')] : [];
  });
  return [`${t('planner.share.title')}\n${subtitle}`, ...paragraphs].join('\n\n');
}
