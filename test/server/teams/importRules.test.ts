import {describe, expect, test} from 'vitest';
import {evaluateRosterFile} from '#server/rules/teams/rosterImport';
import {evaluateScheduleFile} from '#server/rules/teams/scheduleImport';
import {readImportSample} from './support';

const NOW = new Date('2027-03-01T15:00:00Z');

const evaluateRoster = (content) => evaluateRosterFile(Buffer.from(content), [], NOW);
const evaluateSchedule = (content) => evaluateScheduleFile(Buffer.from(content), [], 'America/Chicago', NOW);
const listValues = (rows) => rows.flatMap(({value}) => value ?? []);

describe('a roster', () => {
  const sample = readImportSample('roster-b.csv').toString();

  test.each([
    ['tabs', sample.replaceAll(';', '\t')],
    ['carriage returns', sample.replaceAll('\n', '\r')],
    ['a title without separators', `Spring roster, final\n\n${sample}`],
    ['spaces around cells', sample.replaceAll(';', ' ; ')],
    ['decomposed accents', sample.normalize('NFD')],
    ['NUL padding', sample.replaceAll(';', '\0;')],
    ['a title row that has a heading’s word', `Name;Hawks\n${sample}`],
    ['a value in an unknown column of every row', sample.replaceAll('\n', ';Paid\n')],
    ['its content twice', sample + sample],
    ['a total row', `${sample};;Total: 4\n`],
  ])('with %s gives the same players', (label, content) => {
    expect(listValues(evaluateRoster(content))).toEqual(listValues(evaluateRoster(sample)));
  });

  test.each([
    '3/4/2013', '03-04-13', '2013.03.04', '20130304', '2013-03-04T00:00:00Z', '4-Mar-13', 'March 4th, 2013', 'Mon, 4 Mar 2013',
  ])('reads the birth date %s', (text) => {
    expect(evaluateRoster(`Name;DOB\nMax Quill;${text}`)[0].value.birthDate).toBe('2013-03-04');
  });

  test('reads every date day first when one can only be day first', () => {
    expect(evaluateRoster('Name,DOB\nZoë Quill,04/03/2013\nMax Quill,22/11/2014')[0].value.birthDate).toBe('2013-03-04');
  });

  test('reads a family name that comes first', () => {
    expect(evaluateRoster('Player\n"Quill, Max"')[0].value.name).toBe('Max Quill');
  });

  test.each([
    ['Max,Quill,max@,,', 'E-mail “max@”'],
    ['Max,Quill,,2/30/2013,', '“2/30/2013” isn’t a date'],
    ['Max,Quill,,04.03.2013,', 'could be month first or day first'],
    ['Max,Quill,,3/4/2031,', 'is in the future'],
    ['Max,Quill,,,seven', 'Jersey number “seven”'],
    [',Quill,max@example.com,,', 'Name is missing'],
    ['Ty,Varrow, Jr.,ty@example.com,3/4/2013,7', 'more cells than there are headings'],
  ])('names the problem and the row of %s', (line, expectedDetail) => {
    const rows = evaluateRoster(`First Name,Last Name,Email,Birthday,Jersey #\n\n${line}`);
    expect(rows).toMatchObject([{rowNumber: 3, status: 'problem', detail: expect.stringContaining(expectedDetail)}]);
  });

  test.each([
    ['no headings', 'Max,Quill', 'couldn’t find a “First Name”'],
    ['no column of first names', 'Role,Last Name\nPlayer,Quill', 'couldn’t find a “First Name”'],
    ['no rows', 'First Name,Last Name\n', 'no rows under its headings'],
    ['another encoding', Buffer.from('Name\nZoë Quill', 'latin1'), 'isn’t UTF-8'],
    ['an open quotation mark', 'Name\nMax Quill\n"Ty Varrow\nZoë Quill', 'Row 3 has a quotation mark'],
    ['501 rows', `Name${'\nMax Quill'.repeat(501)}`, 'over 500 rows'],
    ['600 KB', 'x'.repeat(600 * 1024), 'over 512 KB'],
  ])('with %s is refused with the cause', (label, content, expectedMessage) => {
    expect(() => evaluateRoster(content)).toThrow(expectedMessage);
  });
});

describe('a schedule', () => {
  test.each(['6:30 PM', '6:30pm', '6.30 p.m.', '18:30', '18:30:00'])('reads the time %s', (text) => {
    expect(evaluateSchedule(`Date,Time\n3/2/2027,${text}`)[0].value.startAt).toEqual(new Date('2027-03-03T00:30Z'));
  });

  test.each(['1:15', '75', '75 min', '1.25 hours', '1h 15m'])('reads the duration %s', (text) => {
    expect(evaluateSchedule(`Date,Time,Duration\n3/2/2027,9am,${text}`)[0].value.endAt).toEqual(new Date('2027-03-02T16:15Z'));
  });

  test('asks for AM or PM rather than schedule a practice at dawn', () => {
    expect(evaluateSchedule('Date,Time\n3/2/2027,6:00')[0].detail).toBe('“6:00” could be morning or evening. Add AM or PM.');
  });

  test('reads MST in winter', () => {
    expect(evaluateSchedule('Date,Time,Time Zone\n3/2/2027,9:00 AM,MST')[0].value.startAt).toEqual(new Date('2027-03-02T16:00Z'));
  });

  test('asks whether MST in summer means Mountain or Arizona', () => {
    expect(evaluateSchedule('Date,Time,Time Zone\n6/5/2027,9:00 AM,MST')[0].detail).toContain('Write Mountain or Arizona');
  });

  test('reads start and end columns', () => {
    const [{value}] = evaluateSchedule('Start_Date,Start_Time,End_Date,End_Time,Title,Location,Event_Type\n3/2/2027,17:00,3/2/2027,19:00,Opener,Gym,Game');
    expect(value).toMatchObject({kind: 'game', title: 'Opener', locationName: 'Gym', endAt: new Date('2027-03-03T01:00Z')});
  });
});
