import {hash} from 'node:crypto';
import {readFile, writeFile} from 'node:fs/promises';
import {resolveServerPath} from '#server/paths';

const contractHash = hash('sha1', await readFile(resolveServerPath('../contract/openapi.json')));
await writeFile(resolveServerPath('../mobile/generated/contractHash.ts'), `export const CONTRACT_HASH = '${contractHash}';\n`);
