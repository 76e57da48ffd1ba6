import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {type MediaStore} from '#server/ports/MediaStore';

export function createDiskMediaStore(rootDirectory: string): MediaStore {
  const resolvePath = (key: string): string => path.resolve(rootDirectory, key);
  return {
    resolvePath,
    readFile: (key) => readFile(resolvePath(key)),
    removePath: (key) => rm(resolvePath(key), {force: true, recursive: true}),
    async writeFile(key, content) {
      await mkdir(path.dirname(resolvePath(key)), {recursive: true});
      await writeFile(resolvePath(key), content, {flush: true});
    },
  };
}
