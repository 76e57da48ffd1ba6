import nodemailer from 'nodemailer';
import {type Mailer} from '#server/ports/Mailer';

const TIMEOUT_MS = 8000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = nodemailer.createTransport({url, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS});
  return {
    async sendMail(mail) {
      await transport.sendMail({from, ...mail});
    },
  };
}
