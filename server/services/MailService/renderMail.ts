import escapeHtml from 'escape-html';
import {z} from 'zod';
import {type Mail} from '#server/ports/Mailer';

const linkSchema = z.object({label: z.string(), url: z.string()});
type MailLink = z.infer<typeof linkSchema>;

export const mailContentSchema = z.object({
  to: z.string(),
  subject: z.string(),
  paragraphs: z.array(z.string()),
  code: z.string().optional(),
  action: linkSchema.optional(),
  /** Small print below the action. */
  note: z.string().optional(),
});
export type MailContent = z.infer<typeof mailContentSchema>;

interface MailFooter {
  supportEmail: string;
  privacyUrl: string;
}

// The light styles are inline, because some mail clients remove `<style>`.
const DARK_STYLES = `@media (prefers-color-scheme:dark){
  body{background:#262626!important;color:#f5f5f5!important}
  .card{background:#171717!important}.code{background:#333!important}.muted{color:#a8a8a8!important}
}`;

const renderParagraph = (text: string): string => `<p style="margin:15px 0 0;white-space:pre-line">${escapeHtml(text)}</p>`;

const renderCode = (code: string): string =>
  `<p class="code" style="margin:15px 0 0;padding:15px;border-radius:10px;background:#ebebea;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center">${escapeHtml(code)}</p>`;

const renderAction = ({label, url}: MailLink): string =>
  `<a href="${escapeHtml(url)}" style="display:block;margin-top:20px;padding:14px;border-radius:10px;background:#d9230f;color:#fff;font-weight:600;text-align:center;text-decoration:none">${escapeHtml(label)}</a>`;

const renderNote = (text: string): string => `<p class="muted" style="margin:15px 0 0;color:#636363;font-size:14px">${escapeHtml(text)}</p>`;

const renderFooterLink = ({label, url}: MailLink): string => `<a href="${escapeHtml(url)}" style="color:inherit">${escapeHtml(label)}</a>`;

const renderHtml = ({subject, paragraphs, code, action, note}: MailContent, {supportEmail, privacyUrl}: MailFooter): string => `<!doctype html>
<html lang="en"><head>
  <meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><meta name="color-scheme" content="light dark">
  <title>${escapeHtml(subject)}</title><style>${DARK_STYLES}</style>
</head>
<body style="margin:0;padding:20px 15px;background:#f7f7f6;color:#1f1f1f;font:16px/1.45 Barlow,Helvetica,Arial,sans-serif">
  <div class="card" style="max-width:480px;margin:auto;border-radius:10px;overflow:hidden;background:#fff;overflow-wrap:anywhere">
    <div style="padding:15px 20px;background:#171717;background-image:linear-gradient(135deg,#171717,#7d1608);color:#fff;font-size:22px;font-weight:800;font-style:italic;letter-spacing:2px">REPSIDE</div>
    <div style="padding:20px">
      <h1 style="margin:0;font-size:22px;line-height:1.25">${escapeHtml(subject)}</h1>
      ${code ? renderCode(code) : ''}${paragraphs.map(renderParagraph).join('')}${action ? renderAction(action) : ''}${note ? renderNote(note) : ''}
    </div>
  </div>
  <p class="muted" style="color:#636363;font-size:13px;line-height:2;text-align:center">
    Questions? Write to ${renderFooterLink({label: supportEmail, url: `mailto:${supportEmail}`})}.<br>${renderFooterLink({label: 'Privacy notice', url: privacyUrl})}
  </p>
</body></html>`;

function renderText({paragraphs, code, action, note}: MailContent, {supportEmail, privacyUrl}: MailFooter): string {
  const footer = `Questions? Write to ${supportEmail}.\nPrivacy notice: ${privacyUrl}`;
  return [code, ...paragraphs, action && `${action.label}: ${action.url}`, note, footer].filter(Boolean).join('\n\n');
}

export const renderMail = (content: MailContent, footer: MailFooter): Mail =>
  ({to: content.to, subject: content.subject, text: renderText(content, footer), html: renderHtml(content, footer)});
