import {eq, inArray} from 'drizzle-orm';
import {guardianships, users} from '#server/db/schema/accounts';
import {isMinor} from '#server/rules/accountStatus';
import {redactName} from '#server/rules/reviews';
import {type ServerContext} from '#server/ServerContext';
import {getUser} from '#server/services/UserService/getAccount';
import {listGuardianIds} from '#server/services/UserService/household';
import {reviewPersonColumns} from './listReviews';

/** Removes from `text` the names of the athlete and of their guardians' other children, for each who was under 18 at `instant`. */
export async function redactMinorNames(context: ServerContext, athleteId: string, text: string, instant: Date): Promise<string> {
  const athlete = await getUser(context, athleteId);
  const children = await context.db.select(reviewPersonColumns).from(guardianships)
    .innerJoin(users, eq(users.id, guardianships.childId))
    .where(inArray(guardianships.guardianId, await listGuardianIds(context, athleteId)));
  const minorNames = [athlete, ...children].filter((person) => isMinor(person, instant)).map(({name}) => name);
  return redactName(text, minorNames.join(' '));
}
