import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import http from 'node:http';
import {NOT_A_VIDEO_MESSAGE, VIDEO_TOO_LONG_MESSAGE} from '@repside/contract/videos';
import sharp from 'sharp';
import {expect, onTestFinished, test, vi} from 'vitest';
import {createAccount} from '#dev/factories/createAccount';
import {resolveSampleClipPath} from '#dev/samples/clips/sampleClips';
import {logMissingFfmpeg} from '#server/services/VideoService/ffmpeg';
import {buildMediaDirectoryKey, buildUploadDirectoryKey} from '#server/services/VideoService/videoFiles';
import {inspectVideo} from '#server/services/VideoService/videoProcessing';
import {createVideoUpload} from '#server/services/VideoService/videoUploads';
import {setUpStack} from '#test/server/support/setUpStack';
import {encodeClip, loopSampleClip, probeClip, SAMPLE_CLIP_PATH} from '#test/support/clipFiles';
import {uploadClip} from '#test/support/tusRequests';

const stack = setUpStack();

const H264 = '-c:v libx264 -preset ultrafast -pix_fmt yuv420p';
const HEVC = '-c:v libx265 -preset ultrafast -x265-params log-level=none -tag:v hvc1';
const HDR = `${HEVC} -pix_fmt yuv420p10le -color_primaries bt2020 -colorspace bt2020nc -color_trc`;
const SINE_INPUT = '-f lavfi -i sine=duration=1';

/** One second of a picture that is white on its left quarter and blue elsewhere. */
const encodePattern = (size, options, extension) =>
  encodeClip(['-f', 'lavfi', '-i', `color=blue:size=${size}:rate=10:duration=1,drawbox=w=iw/4:color=white:thickness=fill`, ...options.split(' ')], extension);

/** Sets the display matrix that a phone writes when held upright: a quarter turn clockwise. */
function addPortraitMatrix(content) {
  const matrixOffset = content.lastIndexOf('tkhd') + 44;
  [0, 1, 0, -1, 0].forEach((value, index) => content.writeInt32BE(value * 0x10000, matrixOffset + 4 * index));
  return content;
}

async function processClip(content) {
  const user = await createAccount(stack);
  const videoId = await uploadClip(stack, user, content);
  await stack.runDueJobs();
  return {user, ...await stack.callApi(user, 'GET', `/me/videos/${videoId}`)};
}

async function publishClip(content) {
  const {user, id, status, failureReason} = await processClip(content);
  expect({status, failureReason}).toEqual({status: 'published', failureReason: null});
  const video = await stack.callApi(user, 'GET', `/videos/${id}`);
  const downloadFile = async (url) => (await stack.sendRequest(null, 'GET', url)).rawBody;
  return {video, output: await downloadFile(video.videoUrl), poster: await downloadFile(video.posterUrl)};
}

function removeFfmpegFromPath() {
  vi.stubEnv('PATH', stack.context.settings.MEDIA_DIRECTORY);
  onTestFinished(() => void vi.unstubAllEnvs());
}

test.each([
  ['1080p H.264 with sound', '1920x1080', `${SINE_INPUT} ${H264}`, 'mp4', [1280, 720], ['h264', 'aac']],
  ['silent portrait HEVC in .mov', '1080x1920', HEVC, 'mov', [720, 1280], ['h264']],
  ['H.264 with PCM sound in .mov', '320x180', `${SINE_INPUT} ${H264} -c:a pcm_s16le`, 'mov', [320, 180], ['h264', 'aac']],
  ['VP9 and Opus in WebM', '320x180', `${SINE_INPUT} -c:v libvpx-vp9 -c:a libopus`, 'webm', [320, 180], ['h264', 'aac']],
  ['WebM without a stated duration', '320x180', '-c:v libvpx -threads 1 -live 1', 'webm', [320, 180], ['h264']],
])('%s becomes 8-bit H.264 within 720p', async (description, size, options, extension, [width, height], codecs) => {
  const {streams} = await probeClip((await publishClip(await encodePattern(size, options, extension))).output);
  expect(streams.map((stream) => stream.codec_name)).toEqual(codecs);
  expect(streams[0]).toMatchObject({width, height, pix_fmt: 'yuv420p'});
});

test.each(['arib-std-b67', 'smpte2084'])('10-bit HDR with transfer %s is tone-mapped to BT.709', async (transfer) => {
  const {streams} = await probeClip((await publishClip(await encodePattern('320x180', `${HDR} ${transfer}`, 'mov'))).output);
  expect(streams[0]).toMatchObject({codec_name: 'h264', pix_fmt: 'yuv420p', color_transfer: 'bt709', color_primaries: 'bt709'});
});

test.each([['remuxed', H264], ['transcoded', HEVC]])('a %s clip loses its location tag', async (description, options) => {
  const content = await encodePattern('320x180', `${options} -metadata location=+30.2672-097.7431/`);
  expect((await probeClip(content)).format.tags.location).toContain('+30.267');
  const {output} = await publishClip(content);
  expect(JSON.stringify(await probeClip(output))).not.toContain('30.267');
  expect(output.includes('loci')).toBe(false);
});

test.each([['remuxed', H264], ['transcoded', HEVC]])('a %s portrait recording is upright', async (description, options) => {
  const {video, poster} = await publishClip(addPortraitMatrix(await encodePattern('320x180', options)));
  const readRed = async (top) => (await sharp(poster).extract({left: 90, top, width: 1, height: 1}).raw().toBuffer())[0];
  expect(video).toMatchObject({width: 180, height: 320});
  expect(await readRed(20) - await readRed(300)).toBeGreaterThan(200);
});

test('the index precedes the media data, so playback starts at once', async () => {
  const {output} = await publishClip(await loopSampleClip(3));
  expect(output.toString('latin1').match(/moov|mdat/)[0]).toBe('moov');
});

test('a clip that already fits is published without a transcode job', async () => {
  const user = await createAccount(stack);
  const videoId = await uploadClip(stack, user, await loopSampleClip(90));
  await inspectVideo(stack.context, {videoId});
  expect(await stack.callApi(user, 'GET', `/me/videos/${videoId}`)).toMatchObject({status: 'published', durationSeconds: 90});
});

test('the original is deleted after publication', async () => {
  const {video} = await publishClip(await readFile(SAMPLE_CLIP_PATH));
  expect(existsSync(stack.context.media.resolvePath(buildUploadDirectoryKey(video.id)))).toBe(false);
});

test('a clip deleted during processing leaves no files', async () => {
  const user = await createAccount(stack);
  const videoId = await uploadClip(stack, user, await readFile(SAMPLE_CLIP_PATH));
  await Promise.all([inspectVideo(stack.context, {videoId}), stack.callApi(user, 'DELETE', `/videos/${videoId}`)]);
  await stack.runDueJobs();
  expect(existsSync(stack.context.media.resolvePath(buildMediaDirectoryKey(videoId)))).toBe(false);
});

test.each([
  ['stated', () => loopSampleClip(92)],
  ['unstated', () => encodeClip('-f lavfi -i color=size=64x64:rate=1:duration=200 -c:v libvpx -threads 1 -live 1'.split(' '), 'webm')],
])('a clip over 90 s fails when its duration is %s', async (description, createContent) => {
  expect(await processClip(await createContent())).toMatchObject({status: 'failed', failureReason: VIDEO_TOO_LONG_MESSAGE});
});

test.each([
  ['text', async () => Buffer.from('Practice is at six.')],
  ['a photo', () => readFile(resolveSampleClipPath('tennisRally', 'jpg'))],
  ['sound alone', () => encodeClip(SINE_INPUT.split(' '), 'm4a')],
  ['a recording cut before its index', async () => (await loopSampleClip(6)).subarray(0, 50_000)],
])('%s fails with a reason', async (description, createContent) => {
  expect(await processClip(await createContent())).toMatchObject({status: 'failed', failureReason: NOT_A_VIDEO_MESSAGE});
});

const buildPlaylist = (segmentUrl) => Buffer.from(`#EXTM3U\n#EXT-X-TARGETDURATION:6\n#EXTINF:6,\n${segmentUrl}\n#EXT-X-ENDLIST\n`);

test('a playlist does not publish the local file that it names', async () => {
  expect(await processClip(buildPlaylist(SAMPLE_CLIP_PATH))).toMatchObject({status: 'failed', failureReason: NOT_A_VIDEO_MESSAGE});
});

test('a playlist causes no request to the URL that it names', async () => {
  const handleRequest = vi.fn((request, response) => response.end());
  const server = http.createServer(handleRequest).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  await processClip(buildPlaylist(`http://127.0.0.1:${server.address().port}/segment.mp4`));
  expect(handleRequest).not.toHaveBeenCalled();
});

test('without ffmpeg, start-up logs one line', async () => {
  removeFfmpegFromPath();
  const logger = {error: vi.fn()};
  await logMissingFfmpeg({...stack.context, logger});
  expect(logger.error.mock.calls).toEqual([['ffmpeg or ffprobe is not on PATH: video uploads are disabled']]);
});

test('without ffmpeg, a process that is its own worker refuses new uploads', async () => {
  removeFfmpegFromPath();
  const context = {...stack.context, settings: {...stack.context.settings, PROCESS_ROLE: 'all'}};
  const upload = createVideoUpload(context, await createAccount(stack), {kind: 'highlight', sport: 'soccer', caption: '', sizeBytes: 100});
  await expect(upload).rejects.toThrow('Video uploads aren’t available right now');
});

test('without ffmpeg, a finished upload is kept for a retry', async () => {
  const user = await createAccount(stack);
  const videoId = await uploadClip(stack, user, await readFile(SAMPLE_CLIP_PATH));
  removeFfmpegFromPath();
  await stack.runDueJobs({allowFailures: true});
  expect((await stack.callApi(user, 'GET', `/me/videos/${videoId}`)).status).toBe('processing');
});
