import {type ReviewFlag} from '@repside/contract/verification';

export interface Mark {
  flag: ReviewFlag;
  /** In capitals, without spaces. */
  phrases: string[];
}

const splitPhrases = (...lines: string[]): string[] => lines.flatMap((line) => line.split(' '));

/** Marks that overrule the rest of a document. */
export const ADVERSE_MARKS: Mark[] = [
  {
    flag: 'marked_invalid',
    phrases: splitPhrases(
      'VOID VOIDED REVOKED RESCINDED CANCELLED CANCELED SUSPENDED SUPERSEDED SURRENDERED WITHDRAWN TERMINATED ANNULLED NULLIFIED RETRACTED RECALLED',
      'INVALID INVALIDATED NOTVALID NOLONGERVALID DONOTACCEPT DRAFT FRAUDULENT COUNTERFEIT STOLEN DECEASED NOVELTY',
    ),
  },
  {flag: 'result_not_passing', phrases: splitPhrases('DENIED REJECTED FAILED PENDING INELIGIBLE DISQUALIFIED UNDERREVIEW NOTCLEARED NOTAPPROVED NOTELIGIBLE')},
  {flag: 'expiry_unclear', phrases: splitPhrases('EXPIRED LAPSED')},
];

/** The words of stamps, seals and watermarks that take nothing from a document. */
export const HARMLESS_STAMP_WORDS = splitPhrases(
  'SPECIMEN SAMPLE COPY DUPLICATE ORIGINAL OFFICIAL CONFIDENTIAL PRIVATE SECURE GENUINE AUTHENTIC CERTIFIED VERIFIED NOTARIZED RECEIVED SCANNED FILED FILE PAID',
  'CLEARED CLEAR APPROVED PASSED ELIGIBLE SCREENED COMPLETED PROCESSED ISSUED FINAL TRUE SEAL STATE APPLICANT CANDIDATE ORGAN DONOR VETERAN USA',
  'NOTARY PUBLIC RECORDS DIVISION DEPARTMENT',
);
