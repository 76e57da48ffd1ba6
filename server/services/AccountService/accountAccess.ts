import {CONSENT_AGE} from '@repside/contract/people';
import {RequestError} from '#server/RequestError';
import {getAge} from '#server/rules/accountStatus';
import {type ServerContext} from '#server/ServerContext';
import {type Session, type Viewer} from '#server/services/AuthService/sessions';

/** Admits active users, and waitlisted users of 13 or over, who keep their rights over their own and their children's data. */
export function requireAccountHolder({clock}: ServerContext, {status, viewer}: Session): Viewer {
  if (viewer && (status === 'active' || (status === 'waitlisted' && getAge(viewer, clock.now()) >= CONSENT_AGE))) return viewer;
  throw new RequestError('account_inactive', 'Your account isn’t ready to use yet');
}

export function requireDeletionRight(context: ServerContext, session: Session): Viewer {
  const viewer = requireAccountHolder(context, session);
  if (getAge(viewer, context.clock.now()) < CONSENT_AGE) throw new RequestError('forbidden', 'Ask your parent or guardian to delete your account');
  return viewer;
}
