import {hash} from 'node:crypto';
import {PROCESSOR_RETURN_URL} from '@repside/contract/links';

const SCRIPT = `if (window.opener) window.close(); else location.replace('${PROCESSOR_RETURN_URL}');`;

export const RETURN_PAGE_POLICY = `default-src 'none'; style-src 'unsafe-inline'; script-src 'sha256-${hash('sha256', SCRIPT, 'base64')}'`;

/** Closes the browser popup, or hands control back to the phone app. */
export const RETURN_PAGE = `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>Repside</title>
<body style="margin:0;padding:80px 20px;background:#171717;color:#fff;font:18px system-ui;text-align:center">
  <p>You can close this page.</p>
  <a href="${PROCESSOR_RETURN_URL}" style="color:#ff7a68">Back to Repside</a>
  <script>${SCRIPT}</script>
</body></html>`;
