import {type ReviewFlag} from '@repside/contract/verification';
import {type Word} from '#server/ports/FileReader';
import {type Cell} from './textLayout';

interface Mark {
  flag: ReviewFlag;
  /** Matches a whole cell of the page's text. */
  cellPattern?: RegExp;
  /** Word stems with their OCR confusions, because the text under a stamp can hide some of its letters. */
  stampPattern: RegExp;
}

const MARKS: Mark[] = [
  {
    flag: 'marked_invalid',
    cellPattern: /^(status:? )?(void(ed)?|revoked|rescinded|cancell?ed|suspended|superseded|surrendered|invalid|not valid|draft)$/i,
    stampPattern: /v[o0][il1]+[dbp]|rev[o0]k|v[o0]ked|cancel|ncelle|suspen|pended|(in|not)valid|withdraw|rescind|supersed|surrender|draft/i,
  },
  {flag: 'result_not_passing', stampPattern: /denied|reject|fail|pending|ineligib|disqualif|underreview|not(clear|approv|eligib)/i},
  {flag: 'expiry_unclear', cellPattern: /^(status:? )?(expired|lapsed)$/i, stampPattern: /expired|lapsed/i},
];

/** The flags raised by stamps and by words that stand alone, which overrule the rest of a document. */
export function findMarkFlags(cells: Cell[], stampWords: Word[]): ReviewFlag[] {
  const stampText = stampWords.map(({text}) => text.replace(/\W/g, '')).join('');
  return MARKS.filter(({cellPattern, stampPattern}) => stampPattern.test(stampText) || cells.some(({text}) => cellPattern?.test(text))).map(({flag}) => flag);
}
