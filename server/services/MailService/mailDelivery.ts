import {type ServerContext} from '#server/ServerContext';
import {defineJobType, enqueueJob} from '#server/services/JobService/jobQueue';
import {type MailContent, mailContentSchema, renderMail} from './renderMail';

export const sendMailJob = defineJobType('send_mail', mailContentSchema);

/** Sends at once, and rejects if the mail server is unreachable. */
export const sendMail = (context: ServerContext, content: MailContent): Promise<void> =>
  context.mailer.sendMail(renderMail(content, context.settings.SUPPORT_EMAIL));

/** Sends after the caller's transaction commits, with retries. */
export const enqueueMail = (context: ServerContext, content: MailContent): Promise<void> => enqueueJob(context, sendMailJob, content);
