import {ADULT_AGE, CONSENT_AGE} from '@repside/contract/people';
import {CONSENT_WAIT_DAYS, REVOKED_RETENTION_DAYS} from '@repside/contract/privacy';
import {DAY_MS} from '@repside/contract/time';
import {type ConsentSubject, getAge, getConsentState, type Person} from './accountStatus';

interface Child extends ConsentSubject {
  authId: string | null;
}

interface Guardian {
  id: string;
  linkedAt: Date;
}

function getAgeGroup(person: Person, now: Date): 'child' | 'teen' | 'adult' {
  const age = getAge(person, now);
  if (age < CONSENT_AGE) return 'child';
  return age < ADULT_AGE ? 'teen' : 'adult';
}

/** A correction never crosses the ages of 13 or 18, and a minor cannot make one. */
export function canChangeBirthDate(person: Person, birthDate: string, editor: 'self' | 'guardian', now: Date): boolean {
  if (birthDate === person.birthDate) return true;
  const ageGroup = getAgeGroup(person, now);
  return ageGroup === getAgeGroup({...person, birthDate}, now) && (editor === 'guardian' || ageGroup === 'adult');
}

/** A dependent's account cannot exist without a guardian, who may edit, download and delete it. */
export const isDependent = (child: Child, now: Date): boolean => child.authId === null || getConsentState(child, now) !== 'not_needed';

/** A guardian can step down unless that leaves a dependent without one, and can remove guardians who were linked later. */
export function canRemoveGuardian(child: Child, guardianCount: number, actor: Guardian, target: Guardian, now: Date): boolean {
  if (actor.id !== target.id) return actor.linkedAt < target.linkedAt;
  return guardianCount > 1 || !isDependent(child, now);
}

/** When a locked child's account is removed; null for an account that is not locked. */
export function getRemovalDeadline(child: ConsentSubject & {createdAt: Date; revokedAt: Date | null}, now: Date): Date | null {
  const state = getConsentState(child, now);
  if (state === 'missing') return new Date(child.createdAt.getTime() + CONSENT_WAIT_DAYS * DAY_MS);
  return state === 'revoked' && child.revokedAt ? new Date(child.revokedAt.getTime() + REVOKED_RETENTION_DAYS * DAY_MS) : null;
}
