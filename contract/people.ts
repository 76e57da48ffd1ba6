import {type LocalDate} from './time';

export const CONSENT_AGE = 13;
export const ADULT_AGE = 18;

export function calculateAge(birthDate: LocalDate, today: LocalDate): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearDifference - 1 : yearDifference;
}

const NAME_SUFFIX = /,? (jr|sr|ii|iii|iv)\.?$/i;

const splitName = (name: string): string[] => name.replace(NAME_SUFFIX, '').split(' ');
const getInitial = (word: string): string => ([...word][0] ?? '').toUpperCase();

export const getFirstName = (name: string): string => splitName(name)[0] ?? name;

/** Empty for a name of one word. */
export const getLastName = (name: string): string => splitName(name).slice(1).at(-1) ?? '';

const getLastInitial = (name: string): string => getInitial(getLastName(name));

export const getInitials = (name: string): string => getInitial(name) + getLastInitial(name);

/** `Riley Kim` becomes `Riley K.` */
export function abbreviateName(name: string): string {
  const lastInitial = getLastInitial(name);
  return lastInitial ? `${getFirstName(name)} ${lastInitial}.` : getFirstName(name);
}
