import {type ServerContext} from '#server/ServerContext';
import {enqueueMail} from '#server/services/MailService/mailDelivery';

/** E-mails support about a payment that needs an operator's action. */
export const alertOperator = (context: ServerContext, subject: string, paymentId: string): Promise<void> =>
  enqueueMail(context, {to: context.settings.SUPPORT_EMAIL, subject, paragraphs: [`Open payment ${paymentId} on the card processor’s dashboard.`]});
