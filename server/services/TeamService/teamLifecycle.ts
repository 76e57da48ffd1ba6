import {randomInt} from 'node:crypto';
import {type TeamInput} from '@repside/contract/inputs/teams';
import {getFirstName} from '@repside/contract/people';
import {INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH} from '@repside/contract/teams';
import {and, eq, isNull} from 'drizzle-orm';
import {getOnlyRow} from '#server/db/queries';
import {type TeamRow, teams, teamStaff} from '#server/db/schema/teams';
import {RequestError} from '#server/RequestError';
import {runTransaction, type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {assertImageOwner} from '#server/services/PhotoService/images';
import {assertNotSuspended} from './assertNotSuspended';
import {findLoneMinorMember} from './loneMinors';
import {runTeamTransaction} from './teamAccess';
import {buildTeamPath, notifyTeam, publishTeamChange} from './teamNotices';

const MAX_ACTIVE_TEAMS = 30;

async function generateInviteCode(context: ServerContext): Promise<string> {
  const code = Array.from({length: INVITE_CODE_LENGTH}, () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)]).join('');
  const isTaken = await context.db.$count(teams, eq(teams.inviteCode, code)) > 0;
  return isTaken ? generateInviteCode(context) : code;
}

export async function createTeam(context: ServerContext, viewer: Viewer, input: TeamInput): Promise<TeamRow> {
  if (input.logoImageId) await assertImageOwner(context, input.logoImageId, viewer.id);
  const values = {...input, coachId: viewer.id, inviteCode: await generateInviteCode(context), createdAt: context.clock.now()};
  return runTransaction(context, async (transaction) => {
    const {db} = transaction;
    await assertNotSuspended(transaction, viewer.id);
    if (await db.$count(teams, and(eq(teams.coachId, viewer.id), isNull(teams.archivedAt))) >= MAX_ACTIVE_TEAMS) {
      throw new RequestError('conflict', `You can run ${MAX_ACTIVE_TEAMS} teams at once. Archive one first.`);
    }
    const team = getOnlyRow(await db.insert(teams).values(values).returning());
    await db.insert(teamStaff).values({teamId: team.id, userId: viewer.id, joinedAt: team.createdAt});
    return team;
  });
}

/** A lone minor still sees the team's name and logo, so a change to either would be a private message. */
async function assertIdentityChangeAllowed(transaction: ServerContext, teamId: string): Promise<void> {
  const minor = await findLoneMinorMember(transaction, teamId, ['waiting', 'accepted']);
  if (!minor) return;
  const nextStep = 'You can change them once their parent, an assistant or another player is on the team.';
  throw new RequestError('conflict', `Only ${getFirstName(minor.name)} would see a new name or logo. ${nextStep}`);
}

export function updateTeam(context: ServerContext, viewer: Viewer, teamId: string, input: TeamInput): Promise<void> {
  return runTeamTransaction(context, {viewer, teamId, minimumRole: 'head'}, async (transaction, team) => {
    const newLogoId = input.logoImageId === team.logoImageId ? null : input.logoImageId;
    if (newLogoId) await assertImageOwner(transaction, newLogoId, viewer.id);
    if (newLogoId || input.name !== team.name) await assertIdentityChangeAllowed(transaction, teamId);
    await transaction.db.update(teams).set(input).where(eq(teams.id, teamId));
    await publishTeamChange(transaction, teamId);
  });
}

export function regenerateInviteCode(context: ServerContext, viewer: Viewer, teamId: string): Promise<void> {
  return runTeamTransaction(context, {viewer, teamId}, async (transaction) => {
    await transaction.db.update(teams).set({inviteCode: await generateInviteCode(transaction)}).where(eq(teams.id, teamId));
    await publishTeamChange(transaction, teamId);
  });
}

/** Archives or restores the locked `team`, and sends `text` to its families. Does nothing if it is already in that state. */
export async function writeArchivedState(transaction: ServerContext, team: TeamRow, isArchived: boolean, text: string): Promise<void> {
  if (isArchived === (team.archivedAt !== null)) return;
  await transaction.db.update(teams).set({archivedAt: isArchived ? transaction.clock.now() : null}).where(eq(teams.id, team.id));
  const message = isArchived ? {type: 'team_archived', title: `${team.name} was archived`} : {type: 'team_restored', title: `${team.name} is active again`};
  await notifyTeam(transaction, team.id, team.coachId, {...message, text, refId: team.id, path: buildTeamPath(team.id)});
}

export function setTeamArchived(context: ServerContext, viewer: Viewer, teamId: string, isArchived: boolean): Promise<void> {
  const text = isArchived ? 'Its events have left your agenda. You can still read its history.' : 'Its events are back on your agenda.';
  return runTeamTransaction(context, {viewer, teamId, minimumRole: 'head', allowArchived: true}, (transaction, team) =>
    writeArchivedState(transaction, team, isArchived, text));
}
