import {abbreviateName} from '@repside/contract/people';
import {type Role} from '@repside/contract/roles';
import {isMinor} from './accountStatus';

export interface AuthorRecord {
  id: string;
  role: Role;
  name: string;
  birthDate: string;
  timeZone: string;
  city: string;
  state: string;
  avatarImageId: string | null;
}

export type RedactedAuthor = Pick<AuthorRecord, 'id' | 'role' | 'name' | 'avatarImageId'> & {location: string};

/** What strangers may know about an author. An athlete's location is the state alone; a minor also has no surname and no photo. */
export function redactAuthor(author: AuthorRecord, now: Date): RedactedAuthor {
  const {id, role, name, city, state, avatarImageId} = author;
  if (role !== 'athlete') return {id, role, name, avatarImageId, location: `${city}, ${state}`};
  if (isMinor(author, now)) return {id, role, name: abbreviateName(name), avatarImageId: null, location: state};
  return {id, role, name, avatarImageId, location: state};
}
