import {buildAppUrl} from '@repside/contract/links';
import {getFirstName} from '@repside/contract/people';
import {and, eq, inArray, isNull} from 'drizzle-orm';
import {identities, users} from '#server/db/schema/accounts';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {enqueueMail} from '#server/services/MailService/mailDelivery';

/** E-mails, once, each waitlisted user whose state has been added to `LAUNCH_STATES`. */
export const announceLaunches = (context: ServerContext): Promise<void> => runTransaction(context, async (transaction) => {
  const {db, settings} = transaction;
  const recipients = await db.update(users).set({awaitsLaunch: false}).from(identities)
    .where(and(eq(identities.id, users.authId), eq(users.awaitsLaunch, true), inArray(users.state, settings.LAUNCH_STATES), isNull(users.deletedAt)))
    .returning({email: identities.email, name: users.name, city: users.city, state: users.state});
  for (const {email, name, city, state} of recipients) {
    await enqueueMail(transaction, {
      to: email,
      subject: `Repside is now in ${city}, ${state}`,
      paragraphs: [`The wait is over, ${getFirstName(name)}. Sign in with this address to get started.`],
      action: {label: 'Open Repside', url: buildAppUrl(settings.APP_URL, '')},
    });
  }
});
