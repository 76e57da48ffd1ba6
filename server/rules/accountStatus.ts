import {ADULT_AGE, calculateAge, CONSENT_AGE} from '@repside/contract/people';
import {type AccountStatus, type Role} from '@repside/contract/roles';
import {getLocalDate} from '@repside/contract/time';

interface Person {
  birthDate: string;
  timeZone: string;
}

interface Account extends Person {
  role: Role;
  state: string;
  hasConsent: boolean;
}

/** A birthday starts at midnight in the person's own time zone. */
export const getAge = (person: Person, now: Date): number => calculateAge(person.birthDate, getLocalDate(now, person.timeZone));

export const isMinor = (person: Person, now: Date): boolean => getAge(person, now) < ADULT_AGE;

export function getAccountStatus(account: Account, launchStates: readonly string[], now: Date): AccountStatus {
  if (account.role !== 'admin' && !launchStates.includes(account.state)) return 'waitlisted';
  if (!account.hasConsent && getAge(account, now) < CONSENT_AGE) return 'awaiting_consent';
  return 'active';
}
