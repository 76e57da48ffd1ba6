// Redraws dev/samples/clips. Needs ffmpeg. Run with `npx tsx dev/tools/renderSampleClips.ts [clip names]`.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {writeFile} from 'node:fs/promises';
import {pipeline} from 'node:stream/promises';
import {type Canvas, createCanvas} from '@napi-rs/canvas';
import {resolveSampleClipPath, SAMPLE_CLIP_FORMAT, type SampleClipName} from '#dev/samples/clips/sampleClips';
import {baseballHit} from './clipScenes/baseball';
import {basketballCones, basketballOutdoor} from './clipScenes/basketball';
import {tennisRally, volleyballSpike} from './clipScenes/netSports';
import {soccerNight, soccerSlalom} from './clipScenes/soccer';
import {type Scene, Stage} from './clipScenes/Stage';
import {trackHurdles} from './clipScenes/track';

const FRAMES_PER_SECOND = 30;
const SCENES: Record<SampleClipName, Scene> = {
  basketballCones, basketballOutdoor, soccerSlalom, soccerNight, baseballHit, tennisRally, volleyballSpike, trackHurdles,
};

const {width, height, durationSeconds} = SAMPLE_CLIP_FORMAT;
const canvas = createCanvas(width, height);

function renderFrame(scene: Scene, seconds: number): Canvas {
  const context = canvas.getContext('2d');
  context.reset();
  const stage = new Stage(context, scene.getCamera(seconds));
  scene.drawFrame(stage, seconds);
  stage.flushShapes();
  return canvas;
}

function* generateFrames(scene: Scene): Generator<Buffer> {
  for (let index = 0; index < durationSeconds * FRAMES_PER_SECOND; index++) yield Buffer.from(renderFrame(scene, index / FRAMES_PER_SECOND).data());
}

const selectedNames = process.argv.slice(2);
for (const [name, scene] of Object.entries(SCENES)) {
  if (selectedNames.length > 0 && !selectedNames.includes(name)) continue;
  const ffmpeg = spawn('ffmpeg', [
    '-loglevel', 'error', '-y', '-f', 'rawvideo', '-pixel_format', 'rgba', '-video_size', `${width}x${height}`, '-framerate', String(FRAMES_PER_SECOND), '-i', '-',
    '-vf', 'scale=out_color_matrix=bt709', '-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1',
    '-c:v', 'libx264', '-preset', 'faster', '-crf', '31', '-pix_fmt', 'yuv420p', '-movflags', '+faststart', resolveSampleClipPath(name, 'mp4'),
  ], {stdio: ['pipe', 'inherit', 'inherit']});
  const [[exitCode]] = await Promise.all([once(ffmpeg, 'exit'), pipeline(generateFrames(scene), ffmpeg.stdin)]);
  if (exitCode !== 0) throw new Error(`ffmpeg exited with code ${exitCode} for ${name}`);
  await writeFile(resolveSampleClipPath(name, 'jpg'), await renderFrame(scene, scene.posterSeconds).encode('jpeg', 65));
}
