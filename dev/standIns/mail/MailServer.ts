import {once} from 'node:events';
import {type AddressInfo} from 'node:net';
import {noop} from 'es-toolkit';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {LOOPBACK_HOST} from '#dev/localEnvironment';
import {type Mail} from '#server/ports/Mailer';

/** An SMTP server that keeps what it receives in memory. */
export class MailServer {
  readonly messages: Mail[] = [];
  /** While true, connections are refused. */
  isDown = false;
  /** How long to wait before accepting each message. */
  delayMs = 0;

  private readonly smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (session, callback) => callback(this.isDown ? new Error('Service not available') : undefined),
    onData: (stream, session, callback) => {
      simpleParser(stream).then(({subject = '', text = '', html}) => {
        for (const {address} of session.envelope.rcptTo) this.messages.push({to: address, subject, text, html: html || ''});
        setTimeout(callback, this.delayMs);
      }, callback);
    },
  });

  /** Listens on a free port and returns it. */
  async start(): Promise<number> {
    // A client that is killed mid-message raises an error event, which would otherwise end the process.
    this.smtp.on('error', noop);
    const server = this.smtp.listen(0, LOOPBACK_HOST);
    await once(server, 'listening');
    return (server.address() as AddressInfo).port;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.smtp.close(resolve));
  }

  listMessagesTo(email: string): Mail[] {
    return this.messages.filter((message) => message.to === email);
  }
}
