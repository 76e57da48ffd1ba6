import {abbreviateName} from '@repside/contract/people';
import {DAY_MS} from '@repside/contract/time';
import {SAMPLE_ACCOUNTS} from '#dev/samples/sampleAccounts';
import {signInSampleAccount} from '#dev/samples/signInSampleAccount';
import {findStoredTexts} from '#test/support/findStoredTexts';
import {expect, test} from '../support/apiFixtures';

async function listRemainsAfterErasure(stack, {name, email, username}) {
  stack.clock.offsetMs += 30 * DAY_MS;
  await stack.runScheduledJob('enforce_retention');
  await stack.runDueJobs();
  return findStoredTexts(stack, [name, abbreviateName(name), email, username].filter(Boolean));
}

for (const role of Object.keys(SAMPLE_ACCOUNTS)) {
  test(`erasure: 30 days after the sample ${role} leaves, no table holds their name or e-mail`, async ({stack}) => {
    const user = await signInSampleAccount(stack, role);
    const {profile} = await stack.callApi(user, 'GET', '/me/export');
    await stack.callApi(user, 'DELETE', '/me');
    expect(await listRemainsAfterErasure(stack, profile)).toEqual([]);
  });
}

test('erasure: 30 days after a parent deletes a child, no table holds the name of the child', async ({stack}) => {
  const parent = await signInSampleAccount(stack, 'parent');
  const child = (await stack.callApi(parent, 'GET', '/family')).children.find(({age}) => age < 13);
  await stack.callApi(parent, 'DELETE', `/children/${child.id}`);
  expect(await listRemainsAfterErasure(stack, child)).toEqual([]);
});
