import {readFile} from 'node:fs/promises';
import {HOUR_MS} from '@repside/contract/time';
import {beforeEach, expect, test} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {setUpStack} from '#test/server/support/setUpStack';
import {SAMPLE_CLIP_PATH} from '#test/support/clipFiles';
import {uploadClip} from '#test/support/tusRequests';

const stack = setUpStack();
let user;
let videoId;

beforeEach(async () => {
  user = await createAccount(stack);
  videoId = await uploadClip(stack, user, await readFile(SAMPLE_CLIP_PATH));
});

const getStatus = async () => (await stack.callApi(user, 'GET', `/me/videos/${videoId}`)).status;

/** Leaves the video's job as a worker would that took it `minuteCount` minutes ago and was killed. */
const lockJob = (minuteCount) => stack.context.pool.query(
  `update graphile_worker._private_jobs set locked_by = $1, locked_at = now() - $2 * interval '1 minute', attempts = 1 where payload->>'videoId' = $3`,
  [`worker-${videoId}`, minuteCount, videoId],
);

test.each([[14, 'processing'], [16, 'published']])('a clip whose job has been locked for %i minutes ends up %s', async (minuteCount, expectedStatus) => {
  await lockJob(minuteCount);
  await stack.runScheduledJob('unlock_stalled_jobs');
  await stack.runDueJobs();
  expect(await getStatus()).toBe(expectedStatus);
});

test.each([[23, 'processing'], [25, 'failed']])('after %i hours, clean-up leaves a clip whose job never ends as %s', async (hourCount, expectedStatus) => {
  await lockJob(0);
  await stack.advanceClock(hourCount * HOUR_MS);
  await stack.runScheduledJob('clean_up_videos');
  await stack.runDueJobs();
  expect(await getStatus()).toBe(expectedStatus);
});
