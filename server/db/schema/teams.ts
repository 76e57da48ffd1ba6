import {type Sport} from '@repside/contract/sports';
import {EVENT_KINDS, EVENT_SIDES, RSVP_ANSWERS} from '@repside/contract/teamEvents';
import {AGE_GROUPS, MEMBER_STATUSES, TEAM_TYPES, type VenueTimeZone} from '@repside/contract/teams';
import {bigint, boolean, date, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {timestamptz} from './columns';

export const teams = pgTable('teams', {
  id: uuid().primaryKey().defaultRandom(),
  /** The head coach, who also has a row in `team_staff`. */
  coachId: uuid().notNull(),
  name: text().notNull(),
  sport: text().$type<Sport>().notNull(),
  ageGroup: text({enum: AGE_GROUPS}).notNull(),
  type: text({enum: TEAM_TYPES}).notNull(),
  timeZone: text().$type<VenueTimeZone>().notNull(),
  logoImageId: uuid(),
  inviteCode: text().notNull(),
  createdAt: timestamptz().notNull(),
  archivedAt: timestamptz(),
  /** Accepted players. Maintained by triggers on `team_members`. */
  playerCount: integer().notNull().default(0),
  /** Removed members whose answers and reads a job has yet to delete. The stored counts of events and announcements still include them. */
  removedMemberIds: uuid().array().notNull().default([]),
});
export type TeamRow = typeof teams.$inferSelect;

export const teamStaff = pgTable('team_staff', {
  teamId: uuid().notNull(),
  userId: uuid().notNull(),
  joinedAt: timestamptz().notNull(),
});

export const teamStaffInvitations = pgTable('team_staff_invitations', {
  id: uuid().primaryKey().defaultRandom(),
  teamId: uuid().notNull(),
  email: text().notNull(),
  status: text({enum: ['pending', 'accepted', 'declined']}).notNull(),
  createdAt: timestamptz().notNull(),
  expiresAt: timestamptz().notNull(),
});

/** An unclaimed member has `expiresAt` and no `userId`. The `invited` columns hold what the coach entered or imported. */
export const teamMembers = pgTable('team_members', {
  id: uuid().primaryKey().defaultRandom(),
  teamId: uuid().notNull(),
  userId: uuid(),
  status: text({enum: MEMBER_STATUSES}).notNull(),
  jerseyNumber: text().notNull().default(''),
  position: text().notNull().default(''),
  contactPhone: text().notNull().default(''),
  invitedName: text(),
  invitedEmail: text(),
  invitedBirthDate: date(),
  expiresAt: timestamptz(),
  expiryWarnedAt: timestamptz(),
  joinedAt: timestamptz().notNull(),
});
export type TeamMemberRow = typeof teamMembers.$inferSelect;

export const teamEvents = pgTable('team_events', {
  id: uuid().primaryKey().defaultRandom(),
  teamId: uuid().notNull(),
  tournamentId: uuid(),
  /** Shared by the occurrences of a weekly event. */
  seriesId: uuid(),
  kind: text({enum: EVENT_KINDS}).notNull(),
  title: text().notNull().default(''),
  opponent: text().notNull().default(''),
  side: text({enum: EVENT_SIDES}),
  uniform: text().notNull().default(''),
  locationName: text().notNull().default(''),
  locationAddress: text().notNull().default(''),
  notes: text().notNull().default(''),
  timeZone: text().$type<VenueTimeZone>().notNull(),
  startAt: timestamptz().notNull(),
  endAt: timestamptz().notNull(),
  isTimeTbd: boolean().notNull().default(false),
  arrivalMinutes: integer().notNull().default(0),
  /** The iCalendar SEQUENCE, incremented by every change. */
  sequence: integer().notNull().default(0),
  /** Triggers on `team_event_responses` maintain these three counts. */
  goingCount: integer().notNull().default(0),
  maybeCount: integer().notNull().default(0),
  outCount: integer().notNull().default(0),
  remindedAt: timestamptz(),
  /** True from a coach's request for reminders until a job has sent them. */
  isReminderPending: boolean().notNull().default(false),
  cancelledAt: timestamptz(),
});
export type TeamEventRow = typeof teamEvents.$inferSelect;

export const teamEventResponses = pgTable('team_event_responses', {
  eventId: uuid().notNull(),
  memberId: uuid().notNull(),
  answer: text({enum: RSVP_ANSWERS}),
  isPresent: boolean(),
});

export const teamAnnouncements = pgTable('team_announcements', {
  id: uuid().primaryKey().defaultRandom(),
  teamId: uuid().notNull(),
  authorId: uuid().notNull(),
  /** Orders announcements by insertion. */
  serial: bigint({mode: 'number'}).notNull().generatedAlwaysAsIdentity(),
  text: text().notNull(),
  isPinned: boolean().notNull(),
  /** Maintained by triggers on `team_announcement_reads`. */
  seenCount: integer().notNull().default(0),
  createdAt: timestamptz().notNull(),
});
export type TeamAnnouncementRow = typeof teamAnnouncements.$inferSelect;

/** A row means that the player or one of their guardians has seen the announcement. */
export const teamAnnouncementReads = pgTable('team_announcement_reads', {
  announcementId: uuid().notNull(),
  memberId: uuid().notNull(),
  readAt: timestamptz().notNull(),
});

/** A notice to a whole team that a job has yet to deliver. */
export const pendingTeamNotices = pgTable('pending_team_notices', {
  id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
  teamId: uuid().notNull(),
  /** The user who made the change, and is not notified. */
  actorId: uuid().notNull(),
  type: text().notNull(),
  refId: uuid().notNull(),
  title: text().notNull(),
  text: text().notNull(),
  path: text().notNull(),
});

export const teamTrainers = pgTable('team_trainers', {
  teamId: uuid().notNull(),
  trainerId: uuid().notNull(),
  createdAt: timestamptz().notNull(),
});

/** The feed's token is the signature of `nonce`, so it can be shown again although only its hash is stored. */
export const calendarFeeds = pgTable('calendar_feeds', {
  userId: uuid().primaryKey(),
  nonce: text().notNull(),
  tokenHash: text().notNull(),
});
