import {ADULT_AGE} from '@repside/contract/people';
import {createFieldError} from '#server/RequestError';
import {findPrivateDetail} from '#server/rules/videoCaptions';
import {type ServerContext} from '#server/ServerContext';
import {getUser} from '#server/services/UserService/getAccount';

export async function assertSafeCaption(context: ServerContext, authorId: string, caption: string): Promise<void> {
  const detail = findPrivateDetail(caption, await getUser(context, authorId), context.clock.now());
  if (detail) throw createFieldError('caption', `Under ${ADULT_AGE}, a caption can’t include ${detail}. Everyone can read it.`);
}
