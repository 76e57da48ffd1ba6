import {readFileSync} from 'node:fs';
import {once} from 'es-toolkit';
import {resolveServerPath} from '#server/paths';

/** The classifier's weight for each feature of a sentence. */
export const loadSentenceWeights = once((): ReadonlyMap<string, number> =>
  new Map(JSON.parse(readFileSync(resolveServerPath('data/sentenceWeights.json'), 'utf8'))));
