import {type PlayerInvitation} from '@repside/contract/inputs/teams';
import {buildAppUrl} from '@repside/contract/links';
import {getFirstName} from '@repside/contract/people';
import {buildJoinPath, formatInviteCode, INVITATION_TTL_DAYS} from '@repside/contract/teams';
import {DAY_MS} from '@repside/contract/time';
import {and, eq} from 'drizzle-orm';
import {compact, uniq} from 'es-toolkit';
import {users} from '#server/db/schema/accounts';
import {type TeamMemberRow, teamMembers, type TeamRow} from '#server/db/schema/teams';
import {createFieldError, RequestError} from '#server/RequestError';
import {isMinor} from '#server/rules/accountStatus';
import {isSamePlayer, type PlayerIdentity} from '#server/rules/teams/playerMatching';
import {type InvitedPlayer} from '#server/rules/teams/rosterImport';
import {type ServerContext} from '#server/ServerContext';
import {type Viewer} from '#server/services/AuthService/sessions';
import {enqueueMail} from '#server/services/MailService/mailDelivery';
import {consumeRateLimit, type RateLimit} from '#server/services/RateLimitService/rateLimits';
import {findUserByEmail} from '#server/services/UserService/findUserByEmail';
import {runTeamTransaction} from './teamAccess';
import {notifyUser, publishTeamChange} from './teamNotices';

const MAX_ROSTER_SIZE = 300;

export const INVITATION_LIMIT: RateLimit = {name: 'team-invitation', maxCount: 60, windowMinutes: 60};

const nameListFormat = new Intl.ListFormat('en-US');

export const calculateInvitationExpiry = (now: Date): Date => new Date(now.getTime() + INVITATION_TTL_DAYS * DAY_MS);

export async function assertRosterCapacity({db}: ServerContext, teamId: string, addedCount: number): Promise<void> {
  if (await db.$count(teamMembers, eq(teamMembers.teamId, teamId)) + addedCount > MAX_ROSTER_SIZE) {
    throw new RequestError('conflict', `A roster holds at most ${MAX_ROSTER_SIZE} players`);
  }
}

export async function listUnclaimedMembers({db}: ServerContext, teamId: string): Promise<(TeamMemberRow & PlayerIdentity)[]> {
  const rows = await db.select().from(teamMembers).where(and(eq(teamMembers.teamId, teamId), eq(teamMembers.status, 'unclaimed')));
  return rows.map((row) => ({...row, name: row.invitedName ?? '', birthDate: row.invitedBirthDate}));
}

/** A claimed member is listed twice, because the account's name can differ from the one that the coach entered. */
export async function listRosterIdentities({db}: ServerContext, teamId: string): Promise<PlayerIdentity[]> {
  const {invitedName, invitedBirthDate} = teamMembers;
  const rows = await db.select({invitedName, invitedBirthDate, user: {name: users.name, birthDate: users.birthDate}}).from(teamMembers)
    .leftJoin(users, eq(users.id, teamMembers.userId))
    .where(eq(teamMembers.teamId, teamId));
  return rows.flatMap((row) => compact([row.user, row.invitedName ? {name: row.invitedName, birthDate: row.invitedBirthDate} : null]));
}

interface InvitationMessage {
  teamId: string;
  title: string;
  text: string;
  /** Replaces `text` for a minor's account, when `text` quotes something that the coach wrote for this address only. */
  minorText?: string;
  path: string;
}

/** Sends a notice when `email` has an account, and a plain e-mail otherwise. Locked and deleted users get neither. The sender cannot tell which. */
export async function deliverInvitation(transaction: ServerContext, email: string, message: InvitationMessage): Promise<void> {
  const user = await findUserByEmail(transaction, email);
  if (user) {
    const {teamId, title, path, minorText} = message;
    const text = minorText && isMinor(user, transaction.clock.now()) ? minorText : message.text;
    return notifyUser(transaction, teamId, user.id, {type: 'team_invitation', refId: teamId, title, text, path});
  }
  await enqueueMail(transaction, {
    to: email,
    subject: message.title,
    paragraphs: [message.text, `Sign up with this e-mail address. If you don’t, we erase the invitation after ${INVITATION_TTL_DAYS} days.`],
    action: {label: 'Open in Repside', url: buildAppUrl(transaction.settings.APP_URL, message.path)},
  });
}

/** Adds unclaimed members, and sends one invitation to each distinct address. Returns the number of addresses. */
export async function insertUnclaimedMembers(transaction: ServerContext, viewer: Viewer, team: TeamRow, players: InvitedPlayer[]): Promise<number> {
  if (players.length === 0) return 0;
  const now = transaction.clock.now();
  await assertRosterCapacity(transaction, team.id, players.length);
  await transaction.db.insert(teamMembers).values(players.map(({name, email, birthDate, ...details}) => ({
    ...details,
    teamId: team.id,
    status: 'unclaimed' as const,
    invitedName: name,
    invitedEmail: email,
    invitedBirthDate: birthDate,
    joinedAt: now,
    expiresAt: calculateInvitationExpiry(now),
  })));

  const emails = uniq(compact(players.map(({email}) => email)));
  const buildText = (names: string): string => `${viewer.name} saved a place for ${names}. The team code is ${formatInviteCode(team.inviteCode)}.`;
  for (const email of emails) {
    const names = nameListFormat.format(players.filter((player) => player.email === email).map(({name}) => getFirstName(name)));
    await deliverInvitation(transaction, email, {
      teamId: team.id,
      title: `Join ${team.name}`,
      text: buildText(names),
      minorText: buildText('you'),
      path: buildJoinPath(team.inviteCode),
    });
  }
  await publishTeamChange(transaction, team.id);
  return emails.length;
}

export async function invitePlayer(context: ServerContext, viewer: Viewer, teamId: string, input: PlayerInvitation): Promise<void> {
  await consumeRateLimit(context, INVITATION_LIMIT, viewer.id);
  await runTeamTransaction(context, {viewer, teamId}, async (transaction, team) => {
    const player = {...input, birthDate: null, jerseyNumber: '', position: '', contactPhone: ''};
    const roster = await listRosterIdentities(transaction, teamId);
    if (roster.some((other) => isSamePlayer(player, other))) throw createFieldError('name', 'That name is already on the roster');
    await insertUnclaimedMembers(transaction, viewer, team, [player]);
  });
}
