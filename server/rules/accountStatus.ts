import {ADULT_AGE, calculateAge, CONSENT_AGE} from '@repside/contract/people';
import {type AccountStatus, type Role} from '@repside/contract/roles';
import {getLocalDate} from '@repside/contract/time';

export interface Person {
  birthDate: string;
  timeZone: string;
}

export interface ConsentSubject extends Person {
  /** Null without a `consents` row. */
  consentStatus: 'pending' | 'verified' | 'revoked' | null;
}

export const CONSENT_STATES = ['not_needed', 'missing', 'given', 'revoked'] as const;
export type ConsentState = (typeof CONSENT_STATES)[number];

/** A birthday starts at midnight in the person's own time zone. */
export const getAge = (person: Person, now: Date): number => calculateAge(person.birthDate, getLocalDate(now, person.timeZone));

export const isMinor = (person: Person, now: Date): boolean => getAge(person, now) < ADULT_AGE;

/** A revocation outlasts the 13th birthday, because the account's data was collected under the revoked consent. */
export function getConsentState(subject: ConsentSubject, now: Date): ConsentState {
  const age = getAge(subject, now);
  if (subject.consentStatus === 'revoked' && age < ADULT_AGE) return 'revoked';
  if (age >= CONSENT_AGE) return 'not_needed';
  return subject.consentStatus === 'verified' ? 'given' : 'missing';
}

export const isLocked = (subject: ConsentSubject, now: Date): boolean => ['missing', 'revoked'].includes(getConsentState(subject, now));

export function getAccountStatus(account: ConsentSubject & {role: Role; state: string}, launchStates: readonly string[], now: Date): AccountStatus {
  // No parent is asked to pay for a card check where there is no service yet.
  if (account.role !== 'admin' && !launchStates.includes(account.state) && account.consentStatus !== 'revoked') return 'waitlisted';
  return isLocked(account, now) ? 'awaiting_consent' : 'active';
}
