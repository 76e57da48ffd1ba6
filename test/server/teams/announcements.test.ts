import {range} from 'es-toolkit';
import {beforeEach, expect, test} from 'vitest';
import {createSampleTeam} from '#dev/factories/createTeam';
import {setUpStack} from '#test/server/support/setUpStack';
import {createTeamHelpers} from './support';

const stack = setUpStack();
const {addFamily} = createTeamHelpers(stack);
let team;
let url;

const postAnnouncement = (text, isPinned = false) => stack.callApi(team.coach, 'POST', url, {text, isPinned});

beforeEach(async () => {
  team = await createSampleTeam(stack);
  url = `/teams/${team.id}/announcements`;
});

test('pages list pinned announcements first, then the newest', async () => {
  for (const index of range(22)) await postAnnouncement(String(index), index === 0);
  const first = await stack.callApi(team.coach, 'GET', url);
  const second = await stack.callApi(team.coach, 'GET', `${url}?cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({text}) => Number(text))).toEqual([0, ...range(21, 0, -1)]);
});

test('an announcement is mailed to a guardian', async () => {
  const {guardian} = await addFamily(team);
  await postAnnouncement('Bring both jerseys');
  await stack.runDueJobs();
  expect(stack.mail.listMessagesTo(guardian.email)[0].text).toContain('Bring both jerseys');
});

test('the coach sees which families have seen an announcement', async () => {
  const {guardian} = await addFamily(team, {name: 'Ada Reader'});
  await addFamily(team, {name: 'Bo Absent'});
  const {id} = await postAnnouncement('Bring both jerseys');
  await stack.callApi(guardian, 'POST', `${url}/seen`, {announcementIds: [id]});
  const readers = await stack.callApi(team.coach, 'GET', `/announcements/${id}/readers`);
  expect(readers.items).toMatchObject([{name: 'Ada Reader', hasSeen: true}, {name: 'Bo Absent', hasSeen: false}]);
});

test('a family that reads an announcement twice is counted once', async () => {
  const {guardian} = await addFamily(team);
  const body = {announcementIds: [(await postAnnouncement('Bring both jerseys')).id]};
  await stack.callApi(guardian, 'POST', `${url}/seen`, body);
  await stack.callApi(guardian, 'POST', `${url}/seen`, body);
  expect((await stack.callApi(team.coach, 'GET', url)).items).toMatchObject([{seenCount: 1}]);
});
