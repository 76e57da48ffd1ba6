import {buildAppUrl} from '@repside/contract/links';
import {type ServerContext} from '#server/ServerContext';
import {defineJobType, enqueueJob} from '#server/services/JobService/jobQueue';
import {type MailContent, mailContentSchema, renderMail} from './renderMail';

export const sendMailJob = defineJobType('send_mail', mailContentSchema);

/** Sends at once, and rejects if the mail server is unreachable. */
export const sendMail = ({mailer, settings}: ServerContext, content: MailContent): Promise<void> =>
  mailer.sendMail(renderMail(content, {supportEmail: settings.SUPPORT_EMAIL, privacyUrl: buildAppUrl(settings.APP_URL, '/privacy')}));

/** Sends after the caller's transaction commits, with retries. */
export const enqueueMail = (context: ServerContext, content: MailContent): Promise<void> => enqueueJob(context, sendMailJob, content);
