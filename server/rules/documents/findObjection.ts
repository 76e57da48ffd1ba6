import {sumBy} from 'es-toolkit';
import {loadSentenceWeights} from '#server/data/sentenceModel';
import {DENIAL, FAILING_VERDICT, FAILING_WORD, FINDING_STATEMENT, PASSING_STATEMENT, type Result} from './resultVocabulary';
import {listSentenceFeatures} from './sentenceFeatures';
import {createWordPattern} from './vocabulary';

/** A span of a sentence. */
export interface Statement extends Result {
  index: number;
}

/** A condition, a definition or an instruction for filling in a form, whose result words state nothing about this check. */
export const HYPOTHETICAL = new RegExp(`${createWordPattern(
  'if|unless|in the event|only where|provided that|means?|indicates|(?:issued|given|assigned|shown) when',
  'anyone|(?:coaches|applicants|volunteers|those|people|a person) (?:with|who|whose)',
  '^write|(?<=\\()write|circle|tick|(?:check|select|mark) one',
).source}| = `, 'i');

const SEARCH_TITLE = /\b(felony|misdemeanou?r)\b.*\b(search(es)?|records|check|misdemeanou?r)\b|\b(county|statewide|federal) (felony|misdemeanou?r)$/i;
const RESULT_CLAUSE = /\b(result|status|outcome|determination) (is|was):? "?\p{Lu}.*/u;

/** The score above which a sentence counts against a pass, by the strongest wording that it has. */
const MIN_SCORE = {failingVerdict: -3, failingWord: -1, other: 1.5, passOrCondition: 3.5};
const WORD_COUNT = {sentenceWithStop: 5, sentenceWithoutStop: 7};

/** The log-odds that `sentence` reports something adverse about this check, as opposed to a pass or the standard terms. */
const scoreSentence = (sentence: string): number => sumBy(listSentenceFeatures(sentence), (feature) => loadSentenceWeights().get(feature) ?? 0);

/** Keeps the indexes of the text around it. */
const blankOut = (text: string): string => ' '.repeat(text.length);

function isFullSentence(text: string): boolean {
  const wordCount = text.match(/\p{L}{2,}/gu)?.length ?? 0;
  if (/(\p{Ll}{2}|\d)[.!]$/u.test(text)) return wordCount >= WORD_COUNT.sentenceWithStop;
  return wordCount >= WORD_COUNT.sentenceWithoutStop && !text.includes(': ');
}

/** The words of `text` that count against a pass. Failing words always do in a label or a value, but small print uses them too. */
export function findObjection(text: string): Statement | undefined {
  const score = isFullSentence(text) ? scoreSentence(text) : 0;
  const assertedText = text.replace(/[^;]+/g, (clause) => (HYPOTHETICAL.test(clause) ? blankOut(clause) : clause.replace(DENIAL, blankOut)));
  const verdict = score > MIN_SCORE.failingVerdict ? FAILING_VERDICT.exec(assertedText) : null;
  const word = score > MIN_SCORE.failingWord && !SEARCH_TITLE.test(text) ? FAILING_WORD.exec(assertedText) : null;
  const failure = FINDING_STATEMENT.exec(assertedText) ?? verdict ?? word;
  if (failure) return {text: failure[0], index: failure.index, outcome: 'failing'};

  const statesOtherResult = RESULT_CLAUSE.test(assertedText) && !PASSING_STATEMENT.test(text);
  const minScore = PASSING_STATEMENT.test(text) || HYPOTHETICAL.test(text) ? MIN_SCORE.passOrCondition : MIN_SCORE.other;
  return statesOtherResult || score > minScore ? {text, index: 0, outcome: 'unknown'} : undefined;
}
