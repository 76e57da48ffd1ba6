import {createRequire} from 'node:module';
import path from 'node:path';

const serverDirectory = path.dirname(createRequire(import.meta.url).resolve('@repside/server/package.json'));

/** Resolves a path inside server/, both from source and from the bundle in server/dist. */
export const resolveServerPath = (...segments: string[]): string => path.join(serverDirectory, ...segments);
