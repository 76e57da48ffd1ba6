import {isMinor} from '#server/rules/accountStatus';
import {redactName} from '#server/rules/reviews';
import {type ServerContext} from '#server/ServerContext';
import {getUser} from '#server/services/UserService/getAccount';

/** Removes the athlete's name from `text` if the athlete was under 18 at `instant`. */
export async function redactMinorName(context: ServerContext, athleteId: string, text: string, instant: Date): Promise<string> {
  const athlete = await getUser(context, athleteId);
  return isMinor(athlete, instant) ? redactName(text, athlete.name) : text;
}
