import escapeHtml from 'escape-html';

const STYLE = `
  :root {color-scheme: light dark; font: 16px/1.4 system-ui, sans-serif}
  body {max-width: 520px; margin: auto; padding: 20px 15px; background: light-dark(#f7f7f6, #262626)}
  section, details {margin: 10px 0; padding: 15px; border-radius: 10px; background: light-dark(#fff, #171717)}
  label {display: block; flex: 1; margin-bottom: 15px; font-weight: 600}
  input, button {box-sizing: border-box; width: 100%; margin-top: 5px; padding: 14px; border: 0; border-radius: 10px; font: inherit}
  input {background: light-dark(#ebebea, #333); font-weight: 400}
  button {background: #2b46c4; color: #fff; font-weight: 600; cursor: pointer}
  summary {cursor: pointer} small {opacity: .75} [role=alert] {color: light-dark(#bf1d0b, #ff7a68)}
  iframe {width: 100%; height: 460px; margin-top: 10px; border: 0}`;

/** The layout of the stand-ins' pages. `bodyHtml` must already be escaped. */
export const renderPage = (title: string, bodyHtml: string): string => `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(title)}</title><style>${STYLE}</style><h1>${escapeHtml(title)}</h1>${bodyHtml}</html>`;
