import {existsSync} from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH: set CHROMIUM_PATH to its executable');
  return executablePath;
}

export const LAUNCH_OPTIONS = {executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none']};

export const PHONE_OPTIONS = {viewport: {width: 390, height: 844}, hasTouch: true, locale: 'en-US', timezoneId: 'America/Chicago'};
