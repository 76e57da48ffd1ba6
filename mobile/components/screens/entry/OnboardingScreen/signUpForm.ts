import {signUpSchema} from '@repside/contract/inputs/account';
import {ADULT_AGE, calculateAge} from '@repside/contract/people';
import {type Role} from '@repside/contract/roles';
import {getLocalDate} from '@repside/contract/time';
import {z} from 'zod';
import {getDeviceTimeZone} from '@/utils/displayTime';

export const SIGN_UP_DEFAULTS = {role: null as Role | null, name: '', username: '', birthDate: '', zip: '', guardianEmail: ''};

type SignUpValues = typeof SIGN_UP_DEFAULTS;

/** Every minor is offered the same field, so that the form does not hint at the age of consent. */
export const hasGuardianField = ({role, birthDate}: SignUpValues): boolean =>
  role === 'athlete' && birthDate !== '' && calculateAge(birthDate, getLocalDate(new Date(), getDeviceTimeZone())) < ADULT_AGE;

/** Omits `guardianEmail` when it is blank or hidden. */
export const signUpFormSchema = z.preprocess(
  (values: SignUpValues) => ({...values, guardianEmail: (hasGuardianField(values) && values.guardianEmail.trim()) || undefined}),
  signUpSchema,
);
