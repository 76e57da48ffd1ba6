import {buildAppUrl} from '@repside/contract/links';
import {CARD_CHECK_CENTS, formatMoney} from '@repside/contract/money';
import {abbreviateName, CONSENT_AGE} from '@repside/contract/people';
import {CONSENT_WAIT_DAYS, GUARDIAN_LINK_TTL_DAYS} from '@repside/contract/privacy';
import {z} from 'zod';
import {type ServerContext} from '#server/ServerContext';
import {defineJobType} from '#server/services/JobService/jobQueue';
import {sendMail} from '#server/services/MailService/mailDelivery';
import {type MailContent} from '#server/services/MailService/renderMail';
import {getUser} from '#server/services/UserService/getAccount';
import {buildLinkPath, findLink} from './linkRecords';

type Message = Pick<MailContent, 'subject' | 'paragraphs'>;

export const sendLinkMailJob = defineJobType('send_guardian_link', z.object({linkId: z.string()}));

const buildConsentMessage = (childName: string): Message => ({
  subject: `${childName} needs your consent to use Repside`,
  paragraphs: [
    `${childName} signed up for Repside, an app for youth sports training and teams, and gave us your address so that we could ask you. Children under ${CONSENT_AGE} need a parent’s consent.`,
    'With it, we keep their name, username, e-mail, birth date, ZIP code, photo, bookings and teams, only to run Repside. Their trainers, coaches and teammates see what they need. We never sell it.',
    `Without it, the account stays locked, and we erase it and your address ${CONSENT_WAIT_DAYS} days after sign-up.`,
  ],
});

const buildInvitationMessage = (senderName: string, childName: string): Message => ({
  subject: `Be ${childName}’s guardian on Repside`,
  paragraphs: [
    `${senderName} invited you. Repside is an app for youth sports training and teams. A guardian can book and pay for sessions, answer team events, and gets a copy of every notice.`,
  ],
});

/** The address may be mistyped, so the message holds only the child's first name and initial. */
export async function sendLinkMail(context: ServerContext, {linkId}: {linkId: string}): Promise<void> {
  const link = await findLink(context, linkId);
  if (!link) return;
  const childName = abbreviateName((await getUser(context, link.childId)).name);
  const senderName = abbreviateName((await getUser(context, link.senderId)).name);
  const {subject, paragraphs} = link.kind === 'consent' ? buildConsentMessage(childName) : buildInvitationMessage(senderName, childName);
  await sendMail(context, {
    to: link.email,
    subject,
    paragraphs,
    action: {label: 'Review and decide', url: buildAppUrl(context.settings.APP_URL, buildLinkPath(context, link.id))},
    note: `To check that you’re an adult, we charge your card ${formatMoney(CARD_CHECK_CENTS)} and refund it. The link works once, for ${GUARDIAN_LINK_TTL_DAYS} days. If you don’t know ${childName}, ignore this e-mail.`,
  });
}
