import {range} from 'es-toolkit';
import {afterEach, beforeEach, expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {assembleServer} from '#server/assemble';
import {enqueueMail} from '#server/services/MailService/mailDelivery';
import {publishChange} from '#server/services/RealtimeService/publishEvents';
import {openSocket} from '#test/server/support/openSocket';
import {setUpStack} from '#test/server/support/setUpStack';
import {readSignInCode} from '#test/support/readSignInCode';

const POLL_OPTIONS = {timeout: 60_000};
const stack = setUpStack();
const email = 'replica.user@example.com';
let replicas;

// Each replica has its own API, worker, connection pool and listener on the shared database.
beforeEach(async () => {
  const {settings, clock, mailer, cards, media} = stack.context;
  replicas = await Promise.all(range(2).map(() => assembleServer({...settings, PORT: 0, PROCESS_ROLE: 'all'}, {clock, mailer, cards, media})));
  for (const replica of replicas) {
    await replica.start();
    replica.context.settings.PUBLIC_URL = replica.api.listeningOrigin;
  }
});

afterEach(() => Promise.all(replicas.map((replica) => replica.stop())));

const postToReplica = (index, url, payload) => replicas[index % 2].api.inject({method: 'POST', url, payload});

test('an event published by one replica reaches a socket on the other', async () => {
  const user = await createAccount(stack);
  const events = await openSocket(replicas[0], user);
  await publishChange(replicas[1].context, [user.id]);
  await expect.poll(() => events, POLL_OPTIONS).toEqual([{type: 'changed'}]);
});

test('a rate limit counts requests to both replicas', async () => {
  const responses = await Promise.all(range(6).map((index) => postToReplica(index, '/auth/code', {email})));
  expect(responses.map(({statusCode}) => statusCode).sort()).toEqual([204, 204, 204, 204, 204, 429]);
});

test('a code from one replica signs in on the other', async () => {
  await postToReplica(0, '/auth/code', {email});
  expect((await postToReplica(1, '/auth/verify', {email, code: readSignInCode(stack, email)})).statusCode).toBe(200);
});

test('two workers run each job once', async () => {
  const subjects = range(10, 30).map((index) => `Message ${index}`);
  for (const subject of subjects) await enqueueMail(stack.context, {to: email, subject, paragraphs: []});
  const countMailJobs = async () => (await stack.context.pool.query(`select from graphile_worker.jobs where task_identifier = 'send_mail'`)).rowCount;
  await expect.poll(countMailJobs, POLL_OPTIONS).toBe(0);
  expect(stack.mail.listMessagesTo(email).map(({subject}) => subject).sort()).toEqual(subjects);
});
