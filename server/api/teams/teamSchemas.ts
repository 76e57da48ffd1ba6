import {SPORTS} from '@repside/contract/sports';
import {EVENT_KINDS, EVENT_SIDES, RSVP_ANSWERS} from '@repside/contract/teamEvents';
import {AGE_GROUPS, TEAM_ROLES, TEAM_TYPES, VENUE_TIME_ZONES} from '@repside/contract/teams';
import {z} from 'zod';
import {createCursorSchema, instantSchema} from '#server/api/commonSchemas';

export const personSchema = z.object({id: z.string(), name: z.string(), avatarUrl: z.string().nullable()});

export const playerCursorSchema = createCursorSchema(z.tuple([z.uuid()]));

/** What anyone who holds the team's code may see. */
export const teamIdentitySchema = z.object({
  name: z.string(),
  sport: z.enum(SPORTS),
  ageGroup: z.enum(AGE_GROUPS),
  type: z.enum(TEAM_TYPES),
  logoUrl: z.string().nullable(),
  coachName: z.string(),
}).meta({id: 'TeamIdentity'});

export const teamSchema = teamIdentitySchema.extend({
  id: z.string(),
  role: z.enum(TEAM_ROLES),
  timeZone: z.enum(VENUE_TIME_ZONES),
  logoImageId: z.string().nullable(),
  isArchived: z.boolean(),
  inviteCode: z.string().nullable(),
  playerCount: z.number(),
  waitingCount: z.number(),
  unclaimedCount: z.number(),
  rosterPreview: z.array(personSchema.extend({isNew: z.boolean()})),
  householdPlayers: z.array(z.object({memberId: z.string(), name: z.string(), isAccepted: z.boolean()})),
}).meta({id: 'Team'});

export const teamEventSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  tournamentId: z.string().nullable(),
  seriesId: z.string().nullable(),
  kind: z.enum(EVENT_KINDS),
  title: z.string(),
  opponent: z.string(),
  side: z.enum(EVENT_SIDES).nullable(),
  uniform: z.string(),
  locationName: z.string(),
  locationAddress: z.string(),
  notes: z.string(),
  timeZone: z.enum(VENUE_TIME_ZONES),
  startAt: instantSchema,
  endAt: instantSchema,
  isTimeTbd: z.boolean(),
  arrivalMinutes: z.number(),
  isCancelled: z.boolean(),
  isOpen: z.boolean(),
  gameCount: z.number(),
  counts: z.object({going: z.number(), maybe: z.number(), out: z.number(), noReply: z.number()}),
  householdAnswers: z.array(z.object({memberId: z.string(), name: z.string(), age: z.number(), answer: z.enum(RSVP_ANSWERS).nullable()})),
}).meta({id: 'TeamEvent'});

export const teamListItemSchema = z.object({team: teamSchema, nextEvent: teamEventSchema.nullable()}).meta({id: 'TeamListItem'});
