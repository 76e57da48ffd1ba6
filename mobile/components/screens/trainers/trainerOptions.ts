import {GENDER_LABELS, GENDERS} from '@repside/contract/trainers';
import {type Option} from '@/types/FieldProps';

export const GENDER_OPTIONS = GENDERS.map((gender) => ({value: gender, label: GENDER_LABELS[gender]}));

export const buildSpecialtyOptions = (specialties: string[]): Option<string>[] => specialties.map((name) => ({value: name, label: name}));
