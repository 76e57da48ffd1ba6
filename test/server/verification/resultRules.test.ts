import {describe, expect, test} from 'vitest';
import {buildCertificate, judgeCertificate, judgePasses} from './support/judgeText';

describe('overall result', () => {
  test.each([
    'Result: Clear', 'Status: CLEARED', 'Overall result     Green Light', 'Determination\nEligible', 'Outcome: No Record', 'Findings: No records found',
    'Adjudication: Pass', 'Eligibility: Eligible to volunteer', 'Result: Clear - no records found', 'Status: Complete - Clear', 'Decision: Meets criteria',
    'Status: Complete\nResult: Clear', 'CLEAR', 'Result: Clear\nRecords found: None', 'Result: Clear\nPending charges     None', 'Result: No disqualifying records',
    'Determination: Suitable', 'Result: Criteria met', 'Result: Nothing found', 'Response: No Record', 'You are cleared to coach!',
    'The applicant received a Green Light determination from our office.',
    'No disqualifying records were found in any search that we ran.',
    'The applicant has passed the screening and is eligible to coach.',
    'Result: Clear\n\nThe candidate may dispute any incomplete item. Pending charges are reported where allowed.',
    'The screening was finished last week with a result of "Clear".',
    'The result of the background check is: No records found.',
    'The search of state and national files found no disqualifying records.',
    'Result: Clear\n\nA result of Consider does not mean that the candidate is ineligible.',
    'Result: Clear\n\nThis result is valid for the league named above only.',
    'Result: Clear\n\nVoid if altered',
    'Result: Clear\n\nRecords are reported as provided by the source and may not be complete.',
    'Result       Completed     Package\nEligible     4/9/2026      Basic',
    'Overall result     Clear\n\n\nSearch                    Status\nIdentity trace            Verified\nNational criminal         Complete',
    'Overall result     Clear\n\n\nSearch                    Result\nSex offender registry     Not listed',
    'Result: Clear\n\nThis certificate is void if altered in any way.',
    'Result: Clear\n\nCounty felony and misdemeanor search     Clear',
    'Result: Clear\n\nThis report is not a guarantee of future conduct.',
    'Overall result: Clear\n\n\nSearch                    Result\nSex offender registry     No match\nSSN trace                 Complete',
    'Criminal background check: Cleared', 'Result of search: No records exist', 'Final grade: Pass', 'You passed your background check',
    'Your background check has been approved.', 'Result: Clear\nFelony convictions: None',
    'Result: Clear\n\n\nClear        No reportable information was located.\nConsider     The client should read the report.',
  ])('approves %j', (result) => {
    expect(judgeCertificate({result})).toMatchObject({status: 'approved', flags: []});
  });

  test.each([
    'Consider', 'Pending', 'Suspended', 'Canceled', 'Red Light', 'Record', 'Record found', 'Under Review', 'Ineligible', 'Not eligible', 'NOT CLEARED', 'Not clear',
    'Unclear', 'Did not pass', 'Failed', 'Complete', 'Clear with conditions', 'Provisionally cleared', 'Clear except county search', 'Escalated', 'No', 'Non-eligible',
    'Eligible for appeal', 'Does not meet criteria', 'No pass', 'Pre-approved', 'Not\ncleared', 'No information',
    'Not suitable', 'Unfavorable', 'Criteria not met',
  ])('sends the result %j to review', (value) => {
    expect(judgeCertificate({result: `Result: ${value}`}).status).toBe('needs_review');
  });

  test.each([
    '',
    'Status: Complete\n\nSex offender registry     Clear',
    'Status: Complete\n\nSex offender registry: no records were found',
    'Status: Escalated\n\nNo records were found in the national database.',
    'Search                    Result\nSex offender registry     Clear',
    'Result: Clear\n\nCounty criminal search     Pending',
    'Result: Clear\n\nCounty criminal search     2 records found',
    'Result: Clear\nAdjudication: Escalated',
    'Result: Clear\n\nREVOKED',
    'No records were found nationally. However, one county needs more time.',
    'No records were found in the registry. The overall result was Escalated.',
    'Result: Clear\n\nThis clearance has been revoked and may not be used for coaching.',
    'Result: Clear\n\nCounty criminal search     1 record',
    'Result: Clear\n\nCounty criminal search     Needs attention',
    'Result: Clear\n\nCounty criminal search     Escalated',
    'CLEAR\n\n\n\nResult       Completed     Package\nReferred     4/9/2026      Basic',
    'Eligible     No',
    'Eligible: No',
    'NOT\nCLEARED',
    'The applicant is not\neligible to coach and may appeal this decision.',
    'We cannot confirm that the applicant is eligible to coach.',
    'We are unable to say that the applicant is cleared to coach.',
    'We will write again once the applicant is cleared to coach.',
    'If no records are found, the applicant is eligible to coach.',
    'No records were found nationally, but the county search revealed a conviction.',
    'No records were found so far, and the search of county files is still pending.',
    'No records were found nationally. One record was found, including a charge that may disqualify.',
    'Status: Complete\n\n\nNational criminal search     Clear\nSex offender registry        Clear',
    'STATE RESULT: NO RECORD\nFEDERAL RESULT: REFERRED',
    'No record was found in the sex offender registry.',
    'Result: Clear\n\nThe search identified a criminal history record for this person, and a copy is enclosed.',
    'Has this person passed the background check?     No',
    'Result (write NO RECORD or RECORD ATTACHED):',
    'No record\nRecord attached',
    'Overall status: Complete\n\n\nSex Offender Search\nStatus: Clear',
    'Payment\nStatus: Approved',
    'No criminal records were found other than a 2023 case.',
    'Status: Complete\n\nClear: nothing was found.\nComplete: the searches have ended.',
    'The deadline for your background check has passed.',
    'Result: Clear\nSEX OFFENDER REGISTRY: 1 MATCH ON NAME AND DOB',
    'Status: Approved\nEligible to coach: No',
    'Status: Approved\nEligibility: Limited',
    'Status: Approved\n\nClear       National sex offender registry search\nPending     County criminal court records search',
    'We have no record of a background check for this person.',
    'Eric Moss is eligible to apply for a background check.',
    'Result: Cleared 03/01/2026 - restricted',
    'Result: Clear\n\nThis certificate was revoked on 11/01/2026; call us if you have questions.',
  ])('sends %j to review', (result) => {
    expect(judgeCertificate({result}).status).toBe('needs_review');
  });
});

describe.each([
  'National criminal search     Clear\nSex offender registry        Clear',
  'STATE RESULT: NO RECORD\nFEDERAL RESULT: NO RECORD',
])('the searches %j without an overall result', (result) => {
  test('need review after one pass, which may have missed the overall result', () => {
    expect(judgeCertificate({result}).flags).toEqual(['result_not_found']);
  });

  test('are approved once a second pass agrees', () => {
    expect(judgePasses('background', [[buildCertificate({result})], [buildCertificate({result})]]).status).toBe('approved');
  });
});

describe('components under an overall "Clear"', () => {
  const judgeComponents = (components) => judgeCertificate({result: `Result: Clear\n\n\n${components}`});

  test.each([
    'Referred', 'Unable to verify', 'See attached', 'Open', 'Registered', 'Listed', 'Found', 'Yes', 'Active', 'Decisional', 'Not run', 'Battery (2019)', 'Level 2 offender',
  ])('sends the search result %j to review', (value) => {
    expect(judgeComponents(`County criminal search     Clear\nSex offender registry      ${value}`).status).toBe('needs_review');
  });

  test('the admin is shown the unrecognised result', () => {
    expect(judgeComponents('County criminal search     Decisional')).toMatchObject({flags: ['result_unrecognised'], fields: {result: 'Decisional'}});
  });

  test.each([
    'Sex offender registry: Registered',
    'County criminal search - Delayed',
    'County criminal search ....... Delayed',
    'Search             Jurisdiction     Result\nCounty criminal    Travis, TX       Clear\nSex offender       Nationwide       Caution',
    'Item          Status\nTravis        Clear\nHarris        Clear\nDallas        Caution',
    'Convictions: 1',
    'Offense: Assault',
    'Restrictions: No contact with minors',
    'The applicant may not work with children.',
    'The applicant is listed on the sex offender registry.',
    'An arrest on 03/02/2019 appears in the county file.',
    'This clearance is no longer in effect.',
  ])('sends %j to review', (components) => {
    expect(judgeComponents(components).status).toBe('needs_review');
  });

  test.each([
    'Search             Jurisdiction     Result\nCounty criminal    Travis, TX       Clear\nSex offender       Nationwide       No record',
    'Identity verification     Confirmed\nDrug screen               Negative\nDriving record            N/A',
    'County criminal search     7 years\nSex offender registry      All 50 states',
    'National criminal search     Sex offender registry',
    'Search ID       88213\nSearch type     Standard',
    'Restrictions: None',
    'Adverse action     Not required',
    'No further action required',
  ])('approves %j', (components) => {
    expect(judgeComponents(components).status).toBe('approved');
  });
});

// None of these sentences is in the classifier's training data.
describe('a sentence under an overall "Clear"', () => {
  test.each([
    'Employers must give written notice before any adverse action.',
    'Our searches include felony, misdemeanor and pending cases where the law allows.',
    'Consumers may dispute incomplete entries free of charge.',
  ])('approves the small print %j', (footer) => {
    expect(judgeCertificate({footer}).status).toBe('approved');
  });

  test.each([
    'We were unable to reach the court in the county where he lived until last year.',
    'His former club told us that he was dismissed after a complaint from a parent.',
    'The number that the applicant gave us belongs to a different person.',
  ])('sends the note %j to review', (footer) => {
    expect(judgeCertificate({footer})).toMatchObject({flags: ['result_unrecognised'], fields: {result: footer}});
  });
});

test.each([['SUPERSEDED', 'marked_invalid'], ['DRAFT', 'marked_invalid'], ['EXPIRED', 'expiry_unclear']])('the mark %s raises %s', (footer, flag) => {
  expect(judgeCertificate({footer})).toMatchObject({status: 'needs_review', flags: [flag]});
});
