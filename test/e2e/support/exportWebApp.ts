import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';
import {REPOSITORY_DIRECTORY} from '#test/support/sampleTemplate';

export const WEB_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/app/dist');

/** Exports the dev app, which adds the local push gateway to the production app. `REUSE_WEB=1` keeps the previous export. */
export async function exportWebApp() {
  if (process.env.REUSE_WEB) return;
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: path.dirname(WEB_DIRECTORY),
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
  });
}
