// Runs the output of `npm run build` with only the settings that docs/deployment.md lists.
import {execFile, spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {test as base, expect} from '@playwright/test';
import sharp from 'sharp';
import {buildDatabaseUrl, createDatabase, dropDatabase} from '#dev/localDatabase';
import {createLocalEnvironment} from '#dev/localEnvironment';
import {MailServer} from '#dev/standIns/mail/MailServer';
import {readSignInCode} from '#test/support/readSignInCode';
import {REPOSITORY_DIRECTORY} from '#test/support/sampleTemplate';
import {completeOnboarding, findText, signInWithCode} from '../support/actions';

const EMAIL = 'noa.vance@example.com';
const TRAINER = {roleLabel: 'Trainer', name: 'Noa Vance', username: 'noa_v', birthDate: '1990-06-01', zip: '78701'};
const CERTIFICATE_LINES = ['Background Check Certificate', 'Name: Noa Vance', 'Result: Clear', 'Completed: 03/04/2019', 'Expires: 03/04/2020'];

const test = base.extend({

  async server({}, provide) {
    const databaseName = `repside_production_${randomBytes(6).toString('hex')}`;
    const dataDirectory = await mkdtemp(path.join(os.tmpdir(), 'repside-test-'));
    const mail = new MailServer();
    await createDatabase(databaseName);
    const addresses = {databaseUrl: buildDatabaseUrl(databaseName), dataDirectory, apiPort: 0, smtpPort: await mail.start(), processorPort: 0};
    const options = {cwd: REPOSITORY_DIRECTORY, env: {PATH: process.env.PATH, ...createLocalEnvironment(addresses), LOG_LEVEL: 'info'}};
    const server = {mail, options, log: '', child: spawn('npm', ['start'], options)};
    for (const stream of [server.child.stdout, server.child.stderr]) stream.on('data', (chunk) => server.log += chunk);
    server.exit = once(server.child, 'close');
    await expect.poll(() => server.log, {timeout: 60_000}).toContain('listening');
    await provide(Object.assign(server, {origin: server.log.match(/listening at ([^"]+)/)[1]}));
    server.child.kill();
    await server.exit;
    await Promise.all([mail.stop(), dropDatabase(databaseName), rm(dataDirectory, {recursive: true})]);
  },
});

/** Returns the new trainer's session token. */
async function signUpTrainer(page, server) {
  await page.goto(server.origin);
  await signInWithCode(page, server, EMAIL);
  await completeOnboarding(page, TRAINER);
  await expect(findText(page, '@noa_v')).toBeVisible();
  return page.evaluate(() => JSON.parse(localStorage.getItem('repside.credentials')).token);
}

test('the built server reads a document for the built web app', async ({page, server}) => {
  const token = await signUpTrainer(page, server);
  const text = CERTIFICATE_LINES.map((line, index) => `<text x="80" y="${140 + index * 110}">${line}</text>`).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" font-family="sans-serif" font-size="44">${text}</svg>`;
  const file = {name: 'certificate.png', mimeType: 'image/png', buffer: await sharp(Buffer.from(svg)).flatten({background: 'white'}).png().toBuffer()};
  await page.request.post(`${server.origin}/verification/docs`, {headers: {authorization: `Bearer ${token}`}, multipart: {kind: 'background', file}});
  await page.goto(`${server.origin}/app/verification`);
  await expect(findText(page, 'Document expired')).toBeVisible({timeout: 90_000});
});

test('`npm run make-admin` makes an admin', async ({page, server}) => {
  await page.goto(server.origin);
  await signInWithCode(page, server, EMAIL);
  await completeOnboarding(page, {...TRAINER, roleLabel: 'Parent'});
  await findText(page, 'Find a trainer').waitFor();
  await promisify(execFile)('npm', ['run', 'make-admin', '--', EMAIL], server.options);
  await page.reload();
  await expect(page.getByRole('tab', {name: 'Desk'})).toBeVisible();
});

test('the log holds no token, code or personal data', async ({page, server}) => {
  const secrets = [await signUpTrainer(page, server), readSignInCode(server, EMAIL), EMAIL, TRAINER.name, TRAINER.birthDate, `zips/${TRAINER.zip}`];
  await expect.poll(() => server.log).toContain('/onboarding');
  expect(secrets.filter((secret) => new RegExp(`(?<![\\d:])${secret}`).test(server.log))).toEqual([]);
});

test('SIGTERM stops the server cleanly while a socket is open', async ({page, server}) => {
  await signUpTrainer(page, server);
  server.child.kill('SIGTERM');
  expect(await server.exit).toEqual([0, null]);
});
