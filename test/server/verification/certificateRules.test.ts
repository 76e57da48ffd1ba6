import {describe, expect, test} from 'vitest';
import {buildCertificate, judgeCertificate, judgePasses, judgeText, PROFILE} from './support/judgeText';

describe('subject', () => {
  test.each([
    'Name: Eric Moss',
    'Applicant name      MOSS, ERIC JAMES',
    'Subject\nEric J. Moss Jr.',
    'Volunteer: Mr. Eric Moss',
    'Name: Eric Moss DOB: 06/09/1990',
    'Name: Eric Moss\nDOB: 06/09/XXXX',
    'Name: Eric Moss\nYear of birth: 1990',
    'Credential holder\nEric Moss',
    'Be it known that\nEric Moss\nhas met all our standards',
    'To: Eric Moss\n\nHi Eric,\n\nYour background check is complete.',
    'Eric Moss\n12 Oak Street\n\nDear Mr. Moss:\n\nYour background check is complete.',
    'Name (Last, First): Moss, Eric',
    'Name of individual screened     Eric Moss',
    'Person checked     Eric Moss',
    'Coach name: Eric Moss',
    'Report for: Eric Moss',
    'Last name     First name\nMoss          Eric',
    'First name     Eric\nMiddle name    James\nLast name      Moss',
    'Candidate      Requested by\nEric Moss      Ann Lee',
    'Requested by     Ann Lee\nName             Eric Moss',
    'This certifies that\nEric Moss',
    'THIS CERTIFICATE IS AWARDED TO\nERIC MOSS',
    'We confirm that Eric Moss, born June 9, 1990, was screened.',
    'We ran a criminal background check on Eric\nMoss at the request of Ann Lee.',
    'Eric Moss has completed our screening process for coaches.',
    'At the request of Ann Lee, we screened Eric Moss against national files.',
    'Dear Eric Moss,\n\nWe have finished your background check for this season.',
    'Dear Eric Moss:\n\nYour criminal history background check is finished.',
    'Re: Eric Moss',
    'RE: Background screening of Eric Moss',
    'Subject: Background check results for Eric Moss',
    'Re: Background check - Eric Moss',
    'Certificate of Good Standing\n\nCertificate holder     Eric Moss',
    'This letter confirms that Eric Moss (date of birth 06/09/1990) was screened by us.',
    'A search was carried out in the name of Eric Moss at our office.',
    'We have completed the screening of your volunteer Eric Moss for this season.',
    'Name                 Organization\nEric Moss            Blue Herons',
    'Applicant     Eric Moss        Package       Gold Plus\nReport ID     12345            Ordered by    Ann Lee',
    'Candidate information\nName     Eric Moss\nTitle    Head coach',
    'First name     Eric\nLast name      Moss\nService level  Gold',
    'Applicant      Eric Moss\nSocial Security     ending 0012',
    'Name: Moss Jr., Eric James',
    'APPLICANT:\nERIC\nMOSS',
    'Eric Moss\nName of applicant\n\nAnn Lee\nCertifying official',
    '- Volunteer: Eric Moss',
    'Name: Eric Moss, MS, CSCS',
    '# Eric Moss',
    '# Eric Moss\n\nAnn Lee\nRegistrar',
    'MOSS, ERIC\nDOB 06/09/1990\n\nPort Ellery, TX 78701',
    'Eric Moss\'s background check is finished.',
    'To: Eric Moss\n\nYour background check is complete.',
    'Hi Ann Lee,\n\nThe check that you ordered for Eric Moss is finished.',
  ])('approves %j', (subject) => {
    expect(judgeCertificate({subject})).toMatchObject({status: 'approved', flags: []});
  });

  test.each([
    'Candidate: Erica Moss',
    'Candidate: Eric Mossman',
    'Candidate: John Eric Moss',
    'Candidate: Eric Moss Smith',
    'Candidate: E. Moss',
    'Candidate: Ann Lee\nRequested by: Eric Moss',
    'Requested by: Eric Moss',
    'Requested by\nEric Moss',
    'Requester name: Eric Moss',
    'Name of requester: Eric Moss',
    'Name (requester): Eric Moss',
    'Prepared for: Eric Moss',
    'Screened party: Ann Lee\nIssued to: Eric Moss',
    'Candidate      Requested by\nAnn Lee        Eric Moss',
    'Candidate      Requested by\n               Eric Moss',
    'Requester details\nOrganization: Anytown League\nName: Eric Moss',
    'Authorized by\nName: Eric Moss',
    'Name: Eric Moss\nTitle: Director',
    'Candidate: Eric Moss\nCandidate: Ann Lee',
    'Volunteer coordinator: Eric Moss',
    'This certifies that Eric Moss requested a search of our files.',
    'We completed a background check for Eric Moss on Ann Lee last week.',
    'Eric Moss has completed a background check on the person below.',
    'Dear Eric Moss,\n\nWe have finished your background check on Ann Lee.',
    'Dear Eric Moss,\n\nWe have finished your background check for assistant Ann Lee.',
    'Dear Eric Moss,\n\nThe check that you ordered is finished.',
    'To: Eric Moss\n\nHi Ann,\n\nYour background check is complete.',
    'Report for: Eric Moss\nAbout: Ann Lee',
    'Name: Eric Moss\nYear of birth: 1961',
    'Name: Eric Moss\nDOB: XX/XX/1961',
    'Name: Eric Moss\nDOB: 03/22/XXXX',
    'Sincerely,\nEric Moss\nDirector of Screening',
    'Candidate: Eric Moss\nDate of birth: 06/09/1962',
    'Candidate: Eric Moss\nDate of birth: 62/03/1961',
    '# Ann Lee',
    'Dear Eric Moss,\n\nYour background check is ready. It is the one that you ordered on Ann Lee.',
    'Questions? Ask\nEric Moss',
    'Eric Moss\n\nHi Mateo,\n\nYour background check is complete.',
    'Sponsoring member     New member screened\nERIC MOSS             COLT BRANNIGAN',
    'On the application of Eric Moss, this office searched its files.',
    'Candidate: Dana Parks\nCoach: Eric Moss',
    'Candidate: River Stone\nIssued to: Eric Moss',
    'Candidate     Result\nEric Moss     Complete\nDana Lee      Clear',
    'Name: Eric Moss\nDOB: 03/14/****',
    'Name          DOB\nEric Moss     XX/XX/1961',
    '# Eric Moss\n\n# Ann Lee',
    '# Eric Moss\n\n# Tremaine Price',
    '# Ann Lee\n\n\nName: Eric Moss',
    'Nominator: Eric Moss',
    'Subject      Assistant to Eric Moss',
    'Issued to    Eric Moss, employer',
    'Ann Lee\nName of applicant\n\nEric Moss\nCertifying official',
    'Coach\nEric Barnes\nDevon Moss',
    'We confirm that Eric Moss\'s assistant has passed our screening.',
    'Eric Moss, your babysitter\'s background check is in.',
  ])('sends %j to review', (subject) => {
    expect(judgeCertificate({subject}).status).toBe('needs_review');
  });
});

test('a middle name in a field of its own must not differ from the profile’s', () => {
  const certificate = buildCertificate({subject: 'First name: Eric\nMiddle name: Paul\nLast name: Moss'});
  expect(judgeText('background', certificate, {...PROFILE, name: 'Eric James Moss'}).flags).toEqual(['name_mismatch']);
});

describe('expiry', () => {
  test.each([
    ['Expires: 01/07/2027', 'approved', '2027-01-07'],
    ['Expires: 01/06/2027', 'rejected', '2027-01-06'],
    ['Expiration date     June 3, 2028', 'approved', '2028-06-03'],
    ['Good until\n3 JUN 2028', 'approved', '2028-06-03'],
    ['Issued         Valid through\n06/03/2026     06/03/2028', 'approved', '2028-06-03'],
    ['Expires        Printed\n06/03/2026     01/02/2027', 'rejected', '2026-06-03'],
    ['Valid: 06/03/2026 - 06/03/2028', 'approved', '2028-06-03'],
    ['Valid from June 3, 2024 to June 3, 2026', 'rejected', '2026-06-03'],
    ['It was completed on 06/03/2026 and remains valid\nthrough 06/03/2028.', 'approved', '2028-06-03'],
    ['Next screening due: 2028-06-03', 'approved', '2028-06-03'],
    ['Completed: 03/01/2024\nExpires: 03/01/2029', 'approved', '2029-03-01'],
    ['Completed: 11/01/2026\nExpired on: 12/01/2026', 'rejected', '2026-12-01'],
    ['Expires: 06/03/2026\nLink expires: 06/03/2028', 'rejected', '2026-06-03'],
    ['Completed: 01/07/2026', 'approved', '2027-01-07'],
    ['Completed: 01/06/2026', 'rejected', '2027-01-06'],
    ['Completed: 02/29/2024', 'rejected', '2025-02-28'],
    ['Date of report: 10/12/2026', 'approved', '2027-10-12'],
    ['Issued this 12th day of October, 2026', 'approved', '2027-10-12'],
    ['Completed: 03/01/2024\nIssued: 12/01/2026', 'rejected', '2025-03-01'],
    ['Completed: 03/01/2024\nPrinted: 01/05/2027', 'rejected', '2025-03-01'],
    ['Completed: 03/01/2024\nMy commission expires 08/01/2029', 'rejected', '2025-03-01'],
    ['Completed: 03/01/2026\nMy commission expires 08/01/2029', 'approved', '2027-03-01'],
    ['Disseminated on: 07/21/2026', 'approved', '2027-07-21'],
    ['Decision date: 10/12/2026', 'approved', '2027-10-12'],
    ['It must be renewed on or before Fri, June 30, 2028.', 'approved', '2028-06-30'],
    ['December 20, 2026\n\nDear Sir:\n\nCompleted: 10/12/2026', 'approved', '2027-10-12'],
    ['Completed: 06/30/2026\nNext review: 06/30/2028', 'approved', '2027-06-30'],
    ['Completed: 10/12/2025\nDate: 01/05/2027', 'rejected', '2026-10-12'],
    ['Expiration of clearance: 02/09/2029', 'approved', '2029-02-09'],
    ['Report valid until     06/03/2028\nSummary', 'approved', '2028-06-03'],
    ['Date: 10/12/2026', 'approved', '2027-10-12'],
    ['Nov 10, 2026     Searches started\nNov 13, 2026     Check completed', 'approved', '2027-11-13'],
    ['Completed: 03/01/2024\n\nThis link works until 01/14/2027.', 'needs_review', null],
    ['Completed: 03/01/2024\n\nWe keep this report on file until 03/01/2031.', 'rejected', '2025-03-01'],
    ['Completed: 03/01/2024\n\nDriver license expires: 03/10/2030', 'needs_review', null],
    ['Completed: 03/01/2024\nSafeSport expires: 06/30/2028', 'needs_review', null],
    ['Completed: 03/01/2024\nID expires: 06/30/2028', 'needs_review', null],
    ['Issued: 03/01/2024\nVerified on: 12/01/2026', 'needs_review', null],
    ['Issued: 12/01/2026\nPrevious check completed: 11/20/2025', 'approved', '2027-12-01'],
    ['Valid: 12/01/2026-12/01/2027', 'approved', '2027-12-01'],
    ['Completed: 03/01/2026\nValid for the 2026 season', 'needs_review', null],
    ['Completed: 03/01/2026\nRenew every 6 months', 'needs_review', null],
    ['Date: 10/12/2024', 'needs_review', null],
    ['', 'needs_review', null],
    ['Completed: 03/01/2026\nHorizon: 09/01/2026', 'needs_review', null],
    ['Issued: 12/12/2026\nLookup: 02/12/2024', 'needs_review', null],
    ['Completed: 02/12/2026\nValidity: 180 days', 'needs_review', null],
    ['06/03/2028', 'needs_review', null],
    ['Printed: 01/05/2027', 'needs_review', null],
    ['Completed: 03/01/2027', 'needs_review', null],
    ['Completed: 03/01/2024\nExpires: 0#/0#/20##', 'needs_review', null],
    ['Completed: 03/01/2024\nHorizon: 03/01/2029', 'needs_review', null],
    ['Completed: 06/01/2026\nExpires: 09/2026', 'needs_review', null],
    ['Completed: 06/01/2026\n\nThis report is valid for 90 days from completion.', 'needs_review', null],
    ['Expires: 06/03/2026\nValid until: 06/03/2028', 'needs_review', null],
    ['Expires: 02/30/2028', 'needs_review', null],
    ['Expires: 06/03/2078', 'needs_review', null],
    ['Expires: 01.03.2027', 'needs_review', null],
    ['Issued: 06/03/2026\nExpires: 06/03/2023', 'needs_review', null],
  ])('%j is %s', (dates, status, expiry) => {
    expect(judgeCertificate({dates})).toMatchObject({status, fields: {expiry}});
  });
});

test.each([
  'CPR / AED Certificate', 'Coaching Diploma of the Sample League', 'Background Check Consent Form', 'Receipt\nBackground check', 'Background Check Awareness Training',
  'Youth Coaching Diploma\n\nHolders must also pass a background check before they coach.', 'Coaching License\nBackground check required',
  'Drug Screening Report', 'Medical Clearance Letter', 'Tenant Screening Report', 'Background Check Request',
  'Sample Background Screening\n\n# Drug Test Result',
  'Criminal Background Self-Declaration', 'Background Check Exemption Certificate', 'Vehicle Background Check Report',
  'Volunteer Background Check\n\nI swear that I have no criminal record.',
  'Background Check Basics\n\nThe holder has passed the online course with full marks.',
])('%j is the wrong kind', (title) => {
  expect(judgeCertificate({title}).flags).toEqual(['wrong_kind']);
});

test.each([
  'Certificate of Clearance', 'Volunteer Screening', 'Criminal Offender Record Information', 'Background-Check Certificate', 'BACKGROUND\nCHECK\nCERTIFICATE',
  'Background Check Report\nDepartment of Health', 'Certificate of Back ground Check', 'Background Check Results Receipt',
])('%j is the right kind', (title) => {
  expect(judgeCertificate({title}).flags).toEqual([]);
});

describe('reading passes', () => {
  test('one doubtful reading is not enough', () => {
    expect(judgePasses('background', [[buildCertificate(), 72]]).status).toBe('needs_review');
  });

  test('two doubtful readings that agree are enough', () => {
    expect(judgePasses('background', [[buildCertificate(), 72], [buildCertificate(), 72]]).status).toBe('approved');
  });

  test.each([{subject: 'Candidate: Erica Moss'}, {result: 'Result: Not clear'}, {footer: 'Adjudication: Escalated'}, {dates: 'Expires: 06/30/2026'}])('a later pass cannot overrule %j', (overrides) => {
    expect(judgePasses('background', [[buildCertificate(overrides)], [buildCertificate()]]).status).toBe('needs_review');
  });
});
