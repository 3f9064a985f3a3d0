import { estimateTotal } from '@thyme-left/domain/shopping';
import { compact, escape } from 'es-toolkit';
import { renderHtmlPage } from './htmlPage';
import { DETAIL_SEPARATOR, formatEstimate, formatLineTitle, listLineDetails } from './shoppingText';

const LIST_CSS = `
  main { columns: 2; column-gap: 24pt; }
  section { margin-bottom: 12pt; }
  h2 { padding-bottom: 3pt; border-bottom: 2px solid var(--primary); font-size: 12pt; break-after: avoid; }
  li { display: flex; gap: 7pt; padding: 4pt 0; border-bottom: 1px solid var(--border); break-inside: avoid; }
  li::before { content: ''; flex: none; width: 11pt; height: 11pt; border: 1px solid var(--primary); border-radius: 50%; }
  li div { flex: 1; }
  li span { white-space: nowrap; }
  small { display: block; color: var(--secondary-text); }
  .checked::before { background: var(--primary); }
  .checked b { text-decoration: line-through; }
`;

/** Returns a list as plain text for a message. sections is [{ aisle, lines }]. */
export function formatListText({ title, sections }, { t, format }) {
  function formatLine(line) {
    const { note } = line.item;
    return compact([line.checked ? '[x]' : '-', formatLineTitle(line, format), note && `(${note})`]).join(' ');
  }
  const formatSection = ({ aisle, lines }) => [`${t(`foods.aisles.${aisle}`)}:`, ...lines.map(formatLine)].join('\n');
  return [`${title}:`, ...sections.map(formatSection)].join('\n\n');
}

export function renderListHtml({ title, sections }, textContext) {
  const { t, format, today } = textContext;
  const lines = sections.flatMap((section) => section.lines);
  const subtitle = [
    format.formatDate(today, 'long'),
    t('shopping.itemCount', { count: lines.length }),
    formatEstimate(estimateTotal(lines), textContext),
  ].join(DETAIL_SEPARATOR);
  const bodyHtml = sections.map((section) => renderSection(section, textContext)).join('');
  return renderHtmlPage({ title, subtitle, bodyHtml, css: LIST_CSS }, t);
}

function renderSection({ aisle, lines }, textContext) {
  const heading = escape(textContext.t(`foods.aisles.${aisle}`));
  return `<section><h2>${heading}</h2><ul>${lines.map((line) => renderLine(line, textContext)).join('')}</ul></section>`;
}

function renderLine(line, textContext) {
  const { format } = textContext;
  const details = listLineDetails(line, textContext).join(DETAIL_SEPARATOR);
  const price = line.estPrice === null ? '' : format.formatMoney(line.estPrice);
  return `
    <li class="${line.checked ? 'checked' : ''}">
      <div><b>${escape(formatLineTitle(line, format))}</b><small>${escape(details)}</small></div>
      <span>${escape(price)}</span>
    </li>`;
}
