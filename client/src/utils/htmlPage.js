import { escape } from 'es-toolkit';
import { LIGHT_THEME } from '../constants/theme';

const { colors } = LIGHT_THEME;

const PAGE_CSS = `
  @page { margin: 14mm; }
  :root {
    --text: ${colors.text}; --secondary-text: ${colors.secondaryText}; --primary: ${colors.primary};
    --border: ${colors.border}; --fill: ${colors.successFill};
  }
  * { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { padding: 18pt; font: 11pt/1.35 -apple-system, Roboto, sans-serif; color: var(--text); overflow-wrap: anywhere; }
  header { margin-bottom: 16pt; padding: 14pt 18pt; border-radius: 14pt; background: var(--fill); }
  h1 { font-size: 22pt; color: var(--primary); }
  header p, footer { color: var(--secondary-text); }
  footer { margin-top: 16pt; padding-top: 8pt; border-top: 1px solid var(--border); font-size: 9pt; }
`;

/**
 * Returns a page to print or share. title and subtitle are plain text, and the caller escapes the text in bodyHtml.
 * css can use the variables --text, --secondary-text, --primary, --border and --fill.
 */
export function renderHtmlPage({ title, subtitle, bodyHtml, css = '' }, t) {
  return `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escape(title)}</title>
    <style>${PAGE_CSS}${css}</style>
  </head>
  <body>
    <header><h1>${escape(title)}</h1><p>${escape(subtitle)}</p></header>
    <main>${bodyHtml}</main>
    <footer>${escape(t('common.appName'))} · ${escape(t('common.tagline'))}</footer>
  </body>
</html>`;
}
