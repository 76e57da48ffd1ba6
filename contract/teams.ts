import {tzOffset} from '@date-fns/tz';

export const TEAM_TYPES = ['travel', 'aau'] as const;
export const TEAM_TYPE_LABELS = {travel: 'Travel', aau: 'AAU'} as const;

export const AGE_GROUPS = ['6U', '7U', '8U', '9U', '10U', '11U', '12U', '13U', '14U', '15U', '16U', '17U', '18U', '19U', 'Open'] as const;
export type AgeGroup = (typeof AGE_GROUPS)[number];

export const TEAM_CREATOR_ROLES = ['coach', 'trainer', 'facility'] as const;

/** A viewer's relation to a team. `member` and `waiting` also cover the guardians of such players. A minor who would be its only reader is `waiting`. */
export const TEAM_ROLES = ['head', 'assistant', 'member', 'waiting'] as const;
export type TeamRole = (typeof TEAM_ROLES)[number];

export const isStaffRole = (role: TeamRole): boolean => role === 'head' || role === 'assistant';

/** `unclaimed` has no account yet; `waiting` entered the code and is not accepted yet. */
export const MEMBER_STATUSES = ['unclaimed', 'waiting', 'accepted'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

export const PLAYER_PAGE_SIZE = 30;

export const INVITATION_TTL_DAYS = 30;

export const INVITE_CODE_LENGTH = 8;
/** Omits 0, O, 1, I, L, 2, Z, 5, S, 6, 8, B, U and V, which are mistaken for each other. */
export const INVITE_CODE_ALPHABET = '3479ACDEFGHJKMNPQRTWXY';

export const normalizeInviteCode = (text: string): string => text.replace(/[\s-]/g, '').toUpperCase();

/** `K7QM 4XRD` */
export const formatInviteCode = (code: string): string => `${code.slice(0, 4)} ${code.slice(4)}`;

export const buildJoinPath = (code: string): string => `/join/${code}`;

export const CSV_KINDS = ['roster', 'schedule'] as const;
export type CsvKind = (typeof CSV_KINDS)[number];

export const VENUE_TIME_ZONE_LABELS = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
  'America/Puerto_Rico': 'Puerto Rico',
} as const;
export type VenueTimeZone = keyof typeof VENUE_TIME_ZONE_LABELS;
export const VENUE_TIME_ZONES = Object.keys(VENUE_TIME_ZONE_LABELS) as VenueTimeZone[];

const WINTER_AND_SUMMER = [new Date('2027-01-15'), new Date('2027-07-15')];

/** The listed zone whose clocks agree with `timeZone` all year, such as `America/New_York` for `America/Detroit`. */
export const findVenueTimeZone = (timeZone: string): VenueTimeZone | undefined =>
  VENUE_TIME_ZONES.find((candidate) => WINTER_AND_SUMMER.every((date) => tzOffset(candidate, date) === tzOffset(timeZone, date)));
