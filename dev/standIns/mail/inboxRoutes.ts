import escapeHtml from 'escape-html';
import {type FastifyInstance} from 'fastify';
import {renderPage} from '#dev/standIns/renderPage';
import {type Mail} from '#server/ports/Mailer';
import {type MailServer} from './MailServer';

const MAX_MESSAGE_COUNT = 50;

const renderMessage = (mail: Mail, index: number): string => `<details ${index === 0 ? 'open' : ''}>
  <summary><b>${escapeHtml(mail.subject)}</b> <small>to ${escapeHtml(mail.to)}</small></summary>
  <iframe title="Message" srcdoc="${escapeHtml(`<base target="_blank">${mail.html}`)}"></iframe>
</details>`;

export function registerInboxRoutes(app: FastifyInstance, mailServer: MailServer): void {
  app.get('/', (request, reply) => {
    const messages = mailServer.messages.slice(-MAX_MESSAGE_COUNT).toReversed();
    return reply.type('text/html').send(renderPage('Local inbox', messages.map(renderMessage).join('') || '<p>No mail yet. Reload to check.</p>'));
  });
  app.get('/messages.json', () => mailServer.messages);
}
