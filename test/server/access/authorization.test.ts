import {ROLES, SELECTABLE_ROLES} from '@repside/contract/roles';
import {expect, test} from 'vitest';
import {addCard, createAccount} from '#dev/factories/createAccount';
import {buildExampleInput, callOperation} from './exampleInput';
import {OPERATIONS} from './operations';
import {findSampleRecord, setUpSampleStack, takesRecordId} from './sampleRecords';

const stack = setUpSampleStack();

// Operations on records that every member may see or act on: trainers' profiles, facility pages, published clips and a team's code.
const SHARED_RECORD_OPERATIONS = [
  'getTrainer', 'listTrainerReviews', 'reportReview', 'getBookingForm', 'listSlots', 'addFavourite', 'removeFavourite',
  'getFacilityPage', 'requestFacilityLink', 'getTeamByCode',
  'getVideo', 'getAuthorPage', 'likeVideo', 'unlikeVideo', 'reportVideo', 'blockAuthor', 'unblockAuthor',
];

const protectedOperations = OPERATIONS.filter(({audience}) => audience !== 'public');
const privateRecordOperations = OPERATIONS.filter((operation) => takesRecordId(operation) && !SHARED_RECORD_OPERATIONS.includes(operation.operationId));
const athleteOperations = OPERATIONS.filter(({schemas}) => /"(athleteId|authorId)"/.test(JSON.stringify(schemas)));

/** Calls `operation` as a new account of each role, and returns the status codes by role. */
async function callAsStrangers(roles, operation, overrides) {
  const statusByRole = {};
  for (const role of roles) {
    const stranger = await createAccount(stack, {role});
    const cardId = operation.schemas.body?.properties?.cardId && await addCard(stack, stranger);
    statusByRole[role] = (await callOperation(stack, stranger, operation, buildExampleInput(operation, {...overrides, cardId}))).status;
  }
  return Object.entries(statusByRole);
}

const isRefusal = (status) => status === 403 || status === 404;

test.each(protectedOperations)('$operationId refuses a signed-out caller', async (operation) => {
  expect((await callOperation(stack, null, operation, buildExampleInput(operation))).status).toBe(401);
});

test.each(OPERATIONS)('$operationId refuses roles outside its audience and fails for none', async (operation) => {
  const isOutsider = (role) => Array.isArray(operation.audience) && !operation.audience.includes(role);
  const results = await callAsStrangers(ROLES, operation);
  expect(results.filter(([role, status]) => (isOutsider(role) ? status !== 403 : status >= 500))).toEqual([]);
});

test('every route under /desk is for admins alone', () => {
  expect(new Set(OPERATIONS.filter(({path}) => path.startsWith('/desk')).flatMap(({audience}) => audience))).toEqual(new Set(['admin']));
});

test.each(privateRecordOperations)('$operationId refuses another user’s record', async (operation) => {
  const {values} = await findSampleRecord(stack, operation);
  const results = await callAsStrangers(SELECTABLE_ROLES, operation, values);
  expect(results.filter(([, status]) => !isRefusal(status))).toEqual([]);
});

test.each(athleteOperations)('$operationId refuses to act for another family’s child', async (operation) => {
  const {children: [child], trainers: [trainer]} = stack.world;
  const {rows: [team]} = await stack.context.pool.query('select invite_code from teams where archived_at is null');
  const overrides = {athleteId: child.id, authorId: child.id, trainerId: trainer.id, locationId: trainer.location.id, priceCents: 6000, code: team.invite_code};
  const results = await callAsStrangers(SELECTABLE_ROLES, operation, overrides);
  expect(results.filter(([, status]) => !isRefusal(status))).toEqual([]);
});
