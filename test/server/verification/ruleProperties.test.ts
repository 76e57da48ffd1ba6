import {addLocalDays, DAY_MS} from '@repside/contract/time';
import {DOCUMENT_KINDS, DOCUMENT_STATUSES} from '@repside/contract/verification';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {isSamePerson} from '#server/rules/documents/compareNames';
import {deriveVerification} from '#server/rules/verificationStatus';
import {formatDate} from '#test/specimens/markup';
import {buildCertificate, judgeText, TODAY} from './support/judgeText';

const NOW = new Date('2027-01-07T12:00:00Z');

const nameArbitrary = fc.stringMatching(/^[B-Z][aeiou][bdkmnrt][aeiou][xz]$/);
const patternArbitrary = fc.constantFrom('MM/dd/yyyy', 'M/d/yy', 'yyyy-MM-dd', 'MMMM d, yyyy', 'MMM do, yyyy', 'dd MMM yyyy', 'dd-MMM-yyyy');
const separatorArbitrary = fc.constantFrom(': ', '       ', '\n', ':\n');
const dayOffsetArbitrary = fc.integer({min: -1500, max: 1500});
const documentsArbitrary = fc.array(fc.record({
  kind: fc.constantFrom(...DOCUMENT_KINDS),
  status: fc.constantFrom('approved', ...DOCUMENT_STATUSES),
  reason: fc.constant(null),
  validUntil: dayOffsetArbitrary.map((dayOffset) => new Date(NOW.getTime() + dayOffset * DAY_MS)),
})).map((documents) => documents.map((document, sequenceNumber) => ({...document, sequenceNumber})));

test('a labelled expiry decides the status, in any spelling and position', () => {
  const labelArbitrary = fc.constantFrom('Expires', 'Expiration date', 'Date of expiry', 'Valid through', 'Good until', 'EXP', 'Renew by');
  fc.assert(fc.property(labelArbitrary, separatorArbitrary, patternArbitrary, dayOffsetArbitrary, (label, separator, pattern, dayOffset) => {
    const dates = label + separator + formatDate(addLocalDays(TODAY, dayOffset), pattern);
    expect(judgeText('background', buildCertificate({dates})).status).toBe(dayOffset < 0 ? 'rejected' : 'approved');
  }));
});

test('adding one letter anywhere makes a name a different person’s', () => {
  fc.assert(fc.property(nameArbitrary, nameArbitrary, fc.nat(11), fc.stringMatching(/^[a-z]$/), (given, family, index, letter) => {
    const name = `${given} ${family}`;
    expect(isSamePerson(name.slice(0, index) + letter + name.slice(index), name)).toBe(false);
  }));
});

test('a trainer who is only a third party is never approved', () => {
  const roleArbitrary = fc.constantFrom('Requested by', 'Ordered by', 'Requester', 'Signed', 'Authorized by', 'Prepared for', 'Contact name', 'Employer', 'Attn');
  const subjectArbitrary = fc.constantFrom('', 'Candidate: Ann Lee', 'Screened party: Ann Lee');
  fc.assert(fc.property(roleArbitrary, separatorArbitrary, subjectArbitrary, (role, separator, otherSubject) => {
    expect(judgeText('background', buildCertificate({subject: `${otherSubject}\n${role}${separator}Eric Moss`})).status).toBe('needs_review');
  }));
});

test('a certificate that names only someone else is never approved', () => {
  const templateArbitrary = fc.constantFrom('NAME', '# NAME', 'Candidate: NAME', 'Holder       NAME', 'NAME has passed our screening.', 'Dear NAME,\n\nYour background check is done.');
  fc.assert(fc.property(templateArbitrary, nameArbitrary, nameArbitrary, (template, given, family) => {
    expect(judgeText('background', buildCertificate({subject: template.replace('NAME', `${given} ${family}`)})).status).toBe('needs_review');
  }));
});

test('no further text turns a failing result into an approval', () => {
  const lineArbitrary = fc.oneof(fc.string(), fc.constantFrom('Result: Clear', 'CLEAR', 'No records were found in any of the searches.', 'Status     Eligible'));
  fc.assert(fc.property(fc.constantFrom('Consider', 'Not cleared', 'Pending'), fc.array(lineArbitrary), (result, lines) => {
    expect(judgeText('background', buildCertificate({result: `Result: ${result}`, footer: lines.join('\n')})).status).toBe('needs_review');
  }));
});

test('arbitrary text needs review', () => {
  fc.assert(fc.property(fc.constantFrom(...DOCUMENT_KINDS), fc.array(fc.string({unit: 'grapheme', maxLength: 60})), (kind, lines) => {
    expect(judgeText(kind, lines.join('\n')).status).toBe('needs_review');
  }));
});

test('a trainer is approved exactly when each kind has an approved, unexpired document', () => {
  fc.assert(fc.property(documentsArbitrary, (documents) => {
    const isCovered = DOCUMENT_KINDS.every((kind) => documents.some((document) => document.kind === kind && document.status === 'approved' && document.validUntil > NOW));
    expect(deriveVerification(documents, NOW).verification === 'approved').toBe(isCovered);
  }));
});

test('approval ends at verifiedUntil and not before', () => {
  fc.assert(fc.property(documentsArbitrary, (documents) => {
    const {verifiedUntil} = deriveVerification(documents, NOW);
    fc.pre(verifiedUntil !== null);
    const statuses = [new Date(verifiedUntil - 1), verifiedUntil].map((instant) => deriveVerification(documents, instant).verification);
    expect(statuses.map((status) => status === 'approved')).toEqual([true, false]);
  }));
});
