// Writes a Brotli copy of each web asset, which the server sends to browsers that accept it.
import {readdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {brotliCompressSync, constants} from 'node:zlib';

const exportDirectory = process.argv[2];
const files = await readdir(exportDirectory, {recursive: true});

for (const file of files.filter((name) => /\.(js|css|ttf|wasm)$/.test(name))) {
  const filePath = path.join(exportDirectory, file);
  await writeFile(`${filePath}.br`, brotliCompressSync(await readFile(filePath), {params: {[constants.BROTLI_PARAM_QUALITY]: 9}}));
}
