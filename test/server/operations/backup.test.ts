import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';
import {expect, onTestFinished, test} from 'vitest';
import {setUpSampleStack} from '#test/server/access/sampleRecords';
import {TEST_START} from '#test/server/support/setUpStack';
import {startTestStack} from '#test/support/startTestStack';
import {restoreDump} from './restoreDump';

const runProgram = promisify(execFile);
const stack = setUpSampleStack();

/** Follows "Backup and restore" in docs/deployment.md. */
async function restoreFromBackup() {
  const {DATABASE_URL, MEDIA_DIRECTORY} = stack.context.settings;
  const dataDirectory = path.dirname(MEDIA_DIRECTORY);
  const dumpFile = path.join(dataDirectory, 'repside.dump');
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpFile}`, DATABASE_URL]);
  const databaseName = await restoreDump(dumpFile);
  const restored = await startTestStack({template: {databaseName, dataDirectory}, frozenAt: TEST_START, environment: {PROCESS_ROLE: 'api'}});
  onTestFinished(() => restored.stop());
  return restored;
}

async function readMainScreens(server) {
  const {athlete, trainer, coach, facility, admin} = stack.world.accounts;
  const {items: [document]} = await server.callApi(admin, 'GET', '/desk/documents?queue=flagged');
  return {
    search: await server.callApi(athlete, 'GET', '/trainers'),
    earnings: await server.callApi(trainer, 'GET', '/payouts/earnings'),
    agenda: await server.callApi(coach, 'GET', '/agenda'),
    facility: await server.callApi(facility, 'GET', '/facilities/home'),
    encryptedPage: await server.callApi(admin, 'GET', `/verification/docs/${document.id}/pages/1`),
    jobCount: (await server.context.pool.query('select from graphile_worker.jobs')).rowCount,
  };
}

test('a restored backup serves the same data, files and waiting jobs', async () => {
  expect(await readMainScreens(await restoreFromBackup())).toEqual(await readMainScreens(stack));
});
