import {uniq} from 'es-toolkit';

/** Words are cut to this many letters, which joins most of their inflections. */
const STEM_LENGTH = 6;
const START_MARKER = '^';

/** The stems of `sentence`, and every pair of them that is one or two words apart. The start marker doubles as the model's bias. */
export function listSentenceFeatures(sentence: string): string[] {
  const stems = [START_MARKER, ...(sentence.toLowerCase().match(/[a-z]+/g) ?? []).map((word) => word.slice(0, STEM_LENGTH))];
  const pairs = stems.flatMap((stem, index) => stems.slice(index + 1, index + 3).map((laterStem) => `${stem} ${laterStem}`));
  return uniq([...stems, ...pairs]);
}
