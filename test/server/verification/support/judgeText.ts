import {extractFacts} from '#server/rules/documents/extractFacts';
import {judgeDocument} from '#server/rules/documents/judgeDocument';
import {layOutWords} from './layOutWords';

export const TODAY = '2027-01-07';
export const PROFILE = {name: 'Eric Moss', birthDate: '1990-06-09'};

/** Each pass is `[text, confidence]`. */
export const judgePasses = (kind, passes, profile = PROFILE) =>
  judgeDocument(passes.map(([text, confidence]) => extractFacts([{words: layOutWords(text, confidence), stamps: []}], kind)), {kind, ...profile}, TODAY);

export const judgeText = (kind, text, profile) => judgePasses(kind, [[text]], profile);

const joinParts = (parts) => Object.values(parts).filter(Boolean).join('\n\n\n\n');

/** A valid certificate for PROFILE, with `overrides` in place of its parts. */
export const buildCertificate = (overrides = {}) =>
  joinParts({title: 'Sample Co. Background Check Report', subject: 'Candidate: Eric Moss', result: 'Result: Clear', dates: 'Expires: 06/30/2028', ...overrides});

/** A valid ID for PROFILE, with `overrides` in place of its parts. */
export const buildId = (overrides = {}) =>
  joinParts({title: 'STATE OF EXAMPLE     DRIVER LICENSE', subject: 'LN MOSS\nFN ERIC', birth: 'DOB 06/09/1990', dates: 'EXP 06/30/2028', ...overrides});

export const judgeCertificate = (overrides) => judgeText('background', buildCertificate(overrides));
