import escapeHtml from 'escape-html';
import {z} from 'zod';
import {type Mail} from '#server/ports/Mailer';

export const mailContentSchema = z.object({
  to: z.string(),
  subject: z.string(),
  paragraphs: z.array(z.string()),
  code: z.string().optional(),
  action: z.object({label: z.string(), url: z.string()}).optional(),
});
export type MailContent = z.infer<typeof mailContentSchema>;

const renderParagraph = (text: string): string => `<p style="margin:0 0 15px;white-space:pre-line">${escapeHtml(text)}</p>`;

const renderCode = (code: string): string =>
  `<p style="margin:0 0 15px;padding:15px;border-radius:10px;background:#ebebea;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center">${escapeHtml(code)}</p>`;

const renderAction = (label: string, url: string): string =>
  `<a href="${escapeHtml(url)}" style="display:block;padding:14px;border-radius:10px;background:#d9230f;color:#fff;font-weight:600;text-align:center;text-decoration:none">${escapeHtml(label)}</a>`;

export function renderMail({to, subject, paragraphs, code, action}: MailContent, supportEmail: string): Mail {
  const footer = `Questions? Write to ${supportEmail}.`;
  const text = [code, ...paragraphs, action && `${action.label}: ${action.url}`, footer].filter(Boolean).join('\n\n');
  const html = `<!doctype html>
<html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<body style="margin:0;padding:20px 15px;background:#f7f7f6;color:#1f1f1f;font:16px/1.45 Barlow,Helvetica,Arial,sans-serif">
  <div style="max-width:480px;margin:auto;border-radius:10px;overflow:hidden;background:#fff">
    <div style="padding:20px;background:#171717;background-image:linear-gradient(135deg,#171717,#7d1608);color:#fff;font-size:22px;font-weight:800;font-style:italic;letter-spacing:2px">REPSIDE</div>
    <div style="padding:20px">
      <h1 style="margin:0 0 15px;font-size:22px">${escapeHtml(subject)}</h1>
      ${code ? renderCode(code) : ''}${paragraphs.map(renderParagraph).join('')}${action ? renderAction(action.label, action.url) : ''}
    </div>
  </div>
  <p style="color:#636363;font-size:13px;text-align:center">${escapeHtml(footer)}</p>
</body></html>`;
  return {to, subject, text, html};
}
