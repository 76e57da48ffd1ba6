import {expect, test} from 'vitest';
import {isSamePerson} from '#server/rules/documents/compareNames';
import {detectDateOrder, parseDates} from '#server/rules/documents/parseDates';
import {buildId, judgeText, PROFILE} from './support/judgeText';

test.each([
  {},
  {subject: '1 MOSS\n2 ERIC JAMES'},
  {subject: '1. MOSS\n2. ERIC'},
  {subject: 'MOSS\nERIC J'},
  {subject: 'ERIC JAMES MOSS'},
  {subject: 'ERIC MOSS\n310 TANNER ST'},
  {subject: 'MOSS, ERIC'},
  {subject: 'NAME\nMOSS,\nERIC J'},
  {subject: '1,2 MOSS, ERIC'},
  {subject: 'Surname / Nom\nMOSS\nGiven names / Prénoms\nERIC'},
  {title: 'State of Example     IDENTIFICATION CARD'},
  {subject: 'LAST MOSS\nFIRST ERIC\nMIDDLE JAMES'},
  {subject: 'Apellidos/Surname\nMOSS\nNombres/Given names\nERIC'},
  {subject: 'Last name\nMOSS\nFirst name, Middle\nERIC JAMES'},
  {subject: 'ERIC PAUL MOSS\n914 CYPRESS BEND'},
  {title: 'EXAMPLIA     PASSPORT CARD'},
  {title: 'DEPARTMENT OF DEFENSE\nIDENTIFICATION AND PRIVILEGE CARD'},
  {title: 'TEXAS     IDENTIFICATION CARD'},
  {title: `Example     COMMERCIAL DRIVER'S LICENSE`},
  {title: 'PASSPORT     United States of America'},
  {title: 'STATE OF EXAMPLE     DRIVER LICENSE\nNOT VALID FOR FEDERAL PURPOSES'},
  {birth: '3 DOB 06/09/1990\n8 12 GOLF COURSE RD'},
  {birth: 'Date of birth\n09 JUN 1990'},
  {dates: '4a ISS 06/30/2024     4b EXP 06/30/2028'},
  {dates: '4a 06/30/2024     4b 06/30/2028'},
  {dates: 'EXP 06/30/2028\nUNDER 21 UNTIL 06/09/2011'},
  {birth: 'BORN        EXPIRES\n06/09/1990  06/30/2028', dates: ''},
  {dates: 'EXP 06/3 0/2028'},
  {dates: 'EXP 6130/2028'},
  {dates: 'EXP 0613012028'},
  {dates: '4aIss 06/30/2024 4bExp 06/30/2028'},
  {title: 'PASSPORT     Republic of Example', birth: '', dates: 'L898902C36UTO9006094M2806309<<<<<<<<<<<<<<00'},
])('approves an ID with %j', (overrides) => {
  expect(judgeText('id', buildId(overrides))).toMatchObject({status: 'approved', flags: [], fields: {expiry: '2028-06-30'}});
});

test.each([
  [{subject: 'LN MOSS\nFN ERICA'}, 'name_mismatch'],
  [{subject: '1 ERIC\n2 MOSS'}, 'name_mismatch'],
  [{subject: 'SMITH\nERIC MOSS'}, 'name_not_found'],
  [{subject: 'MOSS\nJOHN ERIC'}, 'name_not_found'],
  [{subject: 'LEE\nANN\n\n\nEmergency contact\nERIC MOSS'}, 'name_not_found'],
  [{birth: 'DOB 09/06/1990'}, 'birth_date_mismatch'],
  [{footer: 'STATUS: SUSPENDED'}, 'marked_invalid'],
  [{birth: ''}, 'birth_date_not_found'],
  [{dates: 'UNDER 21 UNTIL 06/09/2028'}, 'expiry_unclear'],
  [{dates: 'EXP 06/09/1990'}, 'expiry_unclear'],
  [{dates: 'ISS 06/30/2026'}, 'expiry_unclear'],
  [{dates: 'L898902C36UTO9006094M2806301<<<<<<<<<<<<<<00'}, 'expiry_unclear'],
  [{dates: 'EXP 06/30/2029\nL898902C36UTO9006094M2806309<<<<<<<<<<<<<<00'}, 'expiry_unclear'],
  [{title: 'Example Gym     MEMBERSHIP CARD'}, 'wrong_kind'],
  [{title: 'Example State University     IDENTIFICATION CARD'}, 'wrong_kind'],
  [{title: 'Example Hospital     ID CARD\nDepartment of Surgery'}, 'wrong_kind'],
  [{title: 'Sample Widgets\nNot a driver license'}, 'wrong_kind'],
  [{title: 'Sample Widgets     ID CARD'}, 'wrong_kind'],
  [{title: 'Texas Youth Soccer Association     ID CARD'}, 'wrong_kind'],
  [{title: 'State of Example     FISHING LICENSE'}, 'wrong_kind'],
  [{footer: 'NOT A GOVERNMENT DOCUMENT'}, 'wrong_kind'],
  [{footer: 'Novelty item for entertainment only.'}, 'wrong_kind'],
  [{footer: 'NOT VALID FOR\nIDENTIFICATION'}, 'wrong_kind'],
  [{footer: 'Your new card will be mailed separately.'}, 'wrong_kind'],
  [{title: 'Commonwealth Mutual\nHEALTH PLAN IDENTIFICATION CARD'}, 'wrong_kind'],
  [{title: 'USA Swimming\nPhoto ID'}, 'wrong_kind'],
  [{title: 'Ohio State     IDENTIFICATION CARD\n\nSTUDENT'}, 'wrong_kind'],
  [{title: 'Example Gym     FITNESS PASSPORT'}, 'wrong_kind'],
  [{title: 'Background check\nDriver license     X123'}, 'wrong_kind'],
])('an ID with %j needs review for %s', (overrides, flag) => {
  expect(judgeText('id', buildId(overrides))).toMatchObject({status: 'needs_review', flags: [flag]});
});

test('an expired ID is rejected', () => {
  expect(judgeText('id', buildId({dates: 'EXP 01/06/2027'})).status).toBe('rejected');
});

test('a blank page is unreadable', () => {
  expect(judgeText('id', '').flags).toEqual(['unreadable']);
});

test.each(['Justin Case', 'Minh To', 'Orson Card', 'Anna Service', 'Dana Parks'])('%s is approved although the family name is also a form word', (name) => {
  const [given, family] = name.toUpperCase().split(' ');
  expect(judgeText('id', buildId({subject: `Name: ${given} ${family}`}), {...PROFILE, name}).status).toBe('approved');
});

test.each([
  ['JOSÉ ANDRÉS PEÑALVO', 'Jose Penalvo', true],
  ['Renee Dufresnel', 'renée  dufresnel', true],
  ['ODARROW, SIOBHAN M', 'Siobhan O’Darrow', true],
  ['MARWICK DUNNE, ALICIA', 'Alicia Marwick-Dunne', true],
  ['DE LA CRUZ MARY KATE', 'Mary-Kate de la Cruz', true],
  ['THORNQUIST MALIK OMAR', 'Malik Thornquist', true],
  ['BOXHALL JR., TERRENCE LEE', 'Terrence Boxhall, Jr.', true],
  ['Victor Amblecroft III', 'Victor Amblecroft', true],
  ['Hannah J. Brindlecott', 'Hannah Jane Brindlecott', true],
  ['Victor Amblecroft Il', 'Victor Amblecroft', true],
  ['lvan 0lsen', 'Ivan Olsen', true],
  ['FRANGOIS MUFIOZ', 'François Muñoz', true],
  ['Frangois Munoz', 'Francois Munoz', false],
  ['Josh Penalvo', 'José Peñalvo', false],
  ['Hannah K. Brindlecott', 'Hannah Jane Brindlecott', false],
  ['Terrence Boxhall Sr.', 'Terrence Boxhall Jr.', false],
  ['Danielle Corvane', 'Daniel Corvane', false],
  ['Michael Corvane', 'Mike Corvane', false],
  ['Alicia Marwick-Dunne', 'Alicia Dunne', false],
  ['John Lee Smith', 'John Lee', false],
  ['JAMES, THOMAS', 'James Thomas', false],
  ['D. Corvane', 'D Corvane', false],
  ['Daniel Corvane', 'Corvane', false],
  ['Daniel Corvane', '???', false],
])('printed name %j for profile %j: %s', (printedName, profileName, expected) => {
  expect(isSamePerson(printedName, profileName)).toBe(expected);
});

test.each([
  '10/03/2028', '10/3/28', '10-03-2028', '2028-10-03', '2028/10/3', 'October 3, 2028', 'Oct. 3rd, 2028', 'OCT 03 2028', '3 October 2028', '03 OCT 2028', '03OCT2028',
  '03-Oct-28', '03 OCT/OCT 2028', '3rd day of October, 2028', '2028 Oct 03', '2028OCT03',
  '1O/O3/2O28', '03 0CT 2028', '03.10.2028 (dd.mm.yyyy)', '03/10/2028 and 25/10/2026',
])('%j is 3 October 2028', (text) => {
  expect(parseDates(text, detectDateOrder(text))[0].date).toBe('2028-10-03');
});
