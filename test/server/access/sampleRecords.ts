import {beforeAll} from 'vitest';
import {createSampleWorld} from '#dev/samples/people/createSampleWorld';
import {sampleSteps} from '#dev/samples/sampleSteps';
import {createSession} from '#server/services/AuthService/sessions';
import {getUser} from '#server/services/UserService/getAccount';
import {setUpStack} from '#test/server/support/setUpStack';

/** For each path prefix, a query for a sample record: its owner, and the values of the path's parameters. */
const RECORD_QUERIES = {
  '/announcements/': 'select a.id, coach_id as owner from team_announcements a join teams on teams.id = team_id',
  '/authors/': `select author_id as id, author_id as owner from videos where status = 'published' and kind = 'training'`,
  '/availability/exceptions/': 'select id, trainer_id as owner from availability_exceptions',
  '/availability/locations/': 'select id, trainer_id as owner from training_locations where facility_id is null',
  '/bookings/': `select id, booked_by_id as owner, trainer_id as "secondOwner" from bookings where status = 'confirmed'`,
  '/children/': 'select child_id as id, guardian_id as "guardianId", guardian_id as owner from guardianships',
  '/desk/documents/': `select id from verification_documents where status = 'needs_review'`,
  '/desk/problems/': 'select id from bookings',
  '/desk/refunds/': 'select id from bookings',
  '/desk/reviews/': 'select review_id as id from review_reports',
  '/desk/trainers/': 'select user_id as id from trainer_profiles order by rating_count',
  '/desk/videos/': `select id from videos where status = 'hidden'`,
  '/facilities/': `select f.id, owner_id as owner, b.id as "bookingId", b.space_id as "spaceId", trainer_id as "trainerId", k.id as "blockId"
    from facilities f join bookings b on b.facility_id = f.id and b.is_live join facility_blocks k on k.facility_id = f.id`,
  '/facility-links/': 'select l.id, owner_id as owner from facility_links l join facilities f on f.id = facility_id',
  '/favourites/': 'select trainer_id as id, booked_by_id as owner from bookings',
  '/guardian-invites/': 'select id, sender_id as owner from guardian_links',
  '/me/blocked-authors/': `select author_id as id, author_id as owner from videos where status = 'published' and kind = 'training'`,
  '/me/videos/': 'select id, uploader_id as owner from videos',
  '/reviews/': 'select id, trainer_id as owner from reviews',
  '/staff-invitations/': 'select i.id, coach_id as owner from team_staff_invitations i join teams on teams.id = team_id',
  '/team-codes/': 'select invite_code as code, coach_id as owner from teams',
  '/team-events/': `select e.id, m.id as "memberId", coach_id as owner from team_events e join team_members m using (team_id) join teams on teams.id = team_id
    order by start_at desc`,
  '/team-members/': 'select m.id, coach_id as owner from team_members m join teams on teams.id = team_id',
  '/teams/': 'select id, coach_id as "userId", coach_id as owner from teams where archived_at is null',
  '/trainers/': 'select trainer_id as id, booked_by_id as owner from bookings',
  '/verification/docs/': 'select id, trainer_id as owner from verification_documents',
  '/videos/': `select id, uploader_id as owner from videos where status = 'published'`,
};

/** A test stack that holds the sample data. */
export function setUpSampleStack() {
  const stack = setUpStack();
  beforeAll(async () => {
    const world = await createSampleWorld(stack);
    for (const runStep of sampleSteps) await runStep(world);
    const {rows: [team]} = await stack.context.pool.query('select id from teams where coach_id = $1 and archived_at is null', [world.accounts.coach.id]);
    await stack.callApi(world.accounts.coach, 'POST', `/teams/${team.id}/staff-invitations`, {email: 'invited.assistant@example.com'});
    await stack.callApi(world.accounts.parent, 'POST', `/children/${world.children[0].id}/guardians`, {email: 'invited.guardian@example.com'});
    stack.world = world;
  }, 600_000);
  return stack;
}

async function findCardRecord(stack) {
  const {parent} = stack.world.accounts;
  const [card] = await stack.callApi(parent, 'GET', '/cards');
  return {id: card.id, owner: parent.id};
}

async function findRecord(stack, path) {
  if (path.startsWith('/cards/')) return findCardRecord(stack);
  const prefix = Object.keys(RECORD_QUERIES).find((key) => path.startsWith(key));
  if (!prefix) throw new Error(`RECORD_QUERIES has no prefix for ${path}`);
  const {rows: [record]} = await stack.context.pool.query(`${RECORD_QUERIES[prefix]} limit 1`);
  if (!record) throw new Error(`The sample data has no record for ${prefix}`);
  return record;
}

export const takesRecordId = ({path, audience}) => path.includes('{') && audience !== 'public';

/** Returns the path parameters of a sample record, and a signed-in user who may call `operation` on it. */
export async function findSampleRecord(stack, operation) {
  const isAdmitted = (user) => !Array.isArray(operation.audience) || operation.audience.includes(user.role);
  const {owner, secondOwner, ...values} = takesRecordId(operation) ? await findRecord(stack, operation.path) : {};
  const owners = await Promise.all([owner, secondOwner].filter(Boolean).map((id) => getUser(stack.context, id)));
  const user = [...owners, ...Object.values(stack.world.accounts)].find(isAdmitted);
  return {values, owner: {...user, token: await createSession(stack.context, user.authId)}};
}
