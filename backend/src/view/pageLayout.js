const STYLES = `
  :root { color-scheme: light dark; --page: #E6F3E5; --card: #FFF; --text: #1A1D1E; --muted: #525F66;
    --primary: #2E7D32; --on-primary: #FFF; --danger: #B71C1C; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0D1117; --card: #161B22; --text: #F2F5F3; --muted: #A3ADB7;
      --primary: #95D5B2; --on-primary: #0D1117; --danger: #FF9E96; }
  }
  * { box-sizing: border-box; }
  body { margin: 0; padding: 32px 16px; background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; }
  main { max-width: 28rem; margin: auto; padding: 24px; border-radius: 24px; background: var(--card); overflow-wrap: anywhere; }
  header, a { color: var(--primary); font-weight: 800; }
  h1 { margin: 4px 0 12px; font-size: 1.6rem; line-height: 1.25; }
  p { color: var(--muted); }
  label { display: block; font-weight: 700; }
  input, button { width: 100%; min-height: 52px; margin-top: 8px; padding: 0 16px; border-radius: 14px; font: inherit; }
  input { border: 1px solid var(--muted); background: none; }
  button { margin-top: 16px; border: 0; background: var(--primary); color: var(--on-primary); font-weight: 700; cursor: pointer; }
  button.danger { background: var(--danger); }
  [role=alert] { margin: 8px 0 0; color: var(--danger); font-weight: 600; }
`;

/** title and content are HTML: the caller escapes user input. */
export function renderPage(title, content) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} · Thyme Left</title>
    <style>${STYLES}</style>
  </head>
  <body><main><header>Thyme Left</header><h1>${title}</h1>${content}</main></body>
</html>`;
}
