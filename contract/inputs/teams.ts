import {z} from 'zod';
import {AGE_GROUPS, INVITE_CODE_LENGTH, normalizeInviteCode, TEAM_TYPES, VENUE_TIME_ZONES} from '../teams';
import {createLineSchema, createTextSchema, emailSchema, nameSchema, sportSchema} from './fields';

const CODE_MESSAGE = `Enter the ${INVITE_CODE_LENGTH}-character code`;

export const inviteCodeSchema = z.string().max(40, CODE_MESSAGE).overwrite(normalizeInviteCode)
  .refine((code) => code.length === INVITE_CODE_LENGTH && /^[A-Z0-9]+$/.test(code), CODE_MESSAGE);

export const teamInputSchema = z.object({
  name: createLineSchema(60, 'Enter the team’s name'),
  sport: sportSchema,
  ageGroup: z.enum(AGE_GROUPS, 'Choose an age group'),
  type: z.enum(TEAM_TYPES, 'Choose travel or AAU'),
  timeZone: z.enum(VENUE_TIME_ZONES, 'Choose a time zone'),
  logoImageId: z.uuid().nullable(),
});
export type TeamInput = z.infer<typeof teamInputSchema>;

export const joinTeamSchema = z.object({code: inviteCodeSchema, athleteId: z.uuid('Choose who is joining')});
export type JoinTeamInput = z.infer<typeof joinTeamSchema>;

export const playerDetailsSchema = z.object({
  /** Text, because `00` and `0` are different numbers. */
  jerseyNumber: z.string().trim().overwrite((text) => text.replace(/^#\s*/, '')).regex(/^\d{0,3}$/, 'Use up to 3 digits'),
  position: createLineSchema(30),
  contactPhone: createLineSchema(30).regex(/^$|^\+?[\d ().-]{7,}( ?(x|ext\.?) ?\d+)?$/i, 'Enter a phone number like 512-555-0101'),
});
export type PlayerDetails = z.infer<typeof playerDetailsSchema>;

export const playerInvitationSchema = z.object({name: nameSchema, email: emailSchema});
export type PlayerInvitation = z.infer<typeof playerInvitationSchema>;

export const staffInvitationSchema = z.object({email: emailSchema});

export const announcementInputSchema = z.object({text: createTextSchema(2000).min(1, 'Write your announcement'), isPinned: z.boolean()});
export type AnnouncementInput = z.infer<typeof announcementInputSchema>;
