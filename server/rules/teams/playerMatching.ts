import {getFirstName} from '@repside/contract/people';
import {type AgeGroup} from '@repside/contract/teams';

export interface PlayerIdentity {
  name: string;
  birthDate: string | null;
}

/** Ignores case, accents, spaces and punctuation. */
export const normalizeForMatching = (text: string): string => text.normalize('NFKD').toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

const hasSameFirstName = (left: PlayerIdentity, right: PlayerIdentity): boolean =>
  normalizeForMatching(getFirstName(left.name)) === normalizeForMatching(getFirstName(right.name));

const hasSameBirthDate = (left: PlayerIdentity, right: PlayerIdentity): boolean => left.birthDate !== null && left.birthDate === right.birthDate;

/** Namesakes are different players only when both birth dates are known and differ. */
export const isSamePlayer = (left: PlayerIdentity, right: PlayerIdentity): boolean =>
  (!left.birthDate || !right.birthDate || hasSameBirthDate(left, right)) && normalizeForMatching(left.name) === normalizeForMatching(right.name);

/**
 * Selects the invitation for `athlete` among those sent to the household's addresses. Siblings share an address, so an invitation
 * that names one of `siblings` is never selected, and neither is one of several that fit equally.
 */
export function findMatchingInvitation<T extends PlayerIdentity>(invitations: T[], athlete: PlayerIdentity, siblings: PlayerIdentity[]): T | undefined {
  const byFirstName = invitations.filter((invitation) => hasSameFirstName(invitation, athlete));
  if (byFirstName.length > 1) return byFirstName.find((invitation) => isSamePlayer(invitation, athlete));
  if (byFirstName.length === 1) return byFirstName[0];
  const unnamed = invitations.filter((invitation) => !siblings.some((sibling) => hasSameFirstName(invitation, sibling)));
  const byBirthDate = unnamed.filter((invitation) => hasSameBirthDate(invitation, athlete));
  const candidates = byBirthDate.length > 0 ? byBirthDate : unnamed.filter((invitation) => !invitation.birthDate);
  return candidates.length === 1 ? candidates[0] : undefined;
}

export const isOverAge = (age: number, ageGroup: AgeGroup): boolean => ageGroup !== 'Open' && age > parseInt(ageGroup, 10);
