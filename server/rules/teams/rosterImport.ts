import {formatLocalDate} from '@repside/contract/formatTime';
import {emailSchema, nameSchema} from '@repside/contract/inputs/fields';
import {type PlayerDetails, playerDetailsSchema} from '@repside/contract/inputs/teams';
import {type z} from 'zod';
import {type CsvLayout, evaluateRow, type ImportRow, readCsvRows, RowError} from './csvTable';
import {type DateOrder, detectDateOrder, parseDateCell} from './csvValues';
import {isSamePlayer, type PlayerIdentity} from './playerMatching';

export type InvitedPlayer = PlayerIdentity & PlayerDetails & {email: string | null};

const HEADINGS = {
  firstName: ['firstname', 'first', 'playerfirstname', 'athletefirstname', 'givenname'],
  lastName: ['lastname', 'last', 'playerlastname', 'athletelastname', 'surname', 'familyname'],
  fullName: ['playername', 'athletename', 'fullname', 'name', 'player', 'athlete'],
  email: [
    'guardianemail', 'parentemail', 'parentguardianemail', 'guardian1email', 'guardian1emailaddress', 'parent1email', 'contact1email', 'contactemail',
    'email', 'emailaddress', 'emailaddress1', 'email1', 'emailaddress2', 'email2',
  ],
  phone: [
    'guardianphone', 'parentphone', 'guardian1phone', 'parent1phone', 'contact1phone', 'phone', 'phonenumber', 'phonenumber1', 'phone1', 'mobile', 'cell',
  ],
  birthDate: ['birthday', 'birthdate', 'dateofbirth', 'dob', 'born'],
  jerseyNumber: ['jerseynumber', 'jersey', 'jerseyno', 'number', 'no', 'uniformnumber'],
  position: ['position', 'positions', 'pos'],
  role: ['teamrole', 'role'],
  nonPlayer: ['nonplayeryn', 'nonplayer'],
};
type Cells = Record<keyof typeof HEADINGS, string>;

const LAYOUT: CsvLayout<keyof typeof HEADINGS> = {
  headings: HEADINGS,
  keyColumns: ['firstName', 'fullName'],
  missingHeaderMessage: 'We couldn’t find a “First Name” or “Name” heading. Add a row of headings above the players.',
};

const isNonPlayer = ({role, nonPlayer}: Cells): boolean =>
  /coach|manager|staff|parent|guardian|assistant|trainer|admin|volunteer|non.?player/i.test(role) || /^(y|yes|true|1|x)$/i.test(nonPlayer);

function readName({firstName, lastName, fullName}: Cells): string {
  if (firstName) return `${firstName} ${lastName}`.trim();
  const [familyName = '', givenName = '', ...rest] = fullName.split(',').map((part) => part.trim());
  const isFamilyNameFirst = givenName && rest.length === 0 && !/^(jr|sr|ii|iii|iv)\.?$/i.test(givenName);
  if (isFamilyNameFirst) return `${givenName} ${familyName}`;
  return fullName && !fullName.includes(lastName) ? `${fullName} ${lastName}` : fullName;
}

function parseCell(schema: z.ZodType<string>, label: string, text: string): string {
  const result = schema.safeParse(text);
  if (!result.success) throw new RowError(text ? `${label} “${text}”: ${result.error.issues[0]?.message}` : `${label} is missing`);
  return result.data;
}

function parsePlayer(cells: Cells, dateOrder: DateOrder, now: Date): InvitedPlayer {
  const {jerseyNumber, position, contactPhone} = playerDetailsSchema.shape;
  const birthDate = cells.birthDate ? parseDateCell(cells.birthDate, dateOrder, now) : null;
  if (birthDate && new Date(birthDate) > now) throw new RowError(`Birth date “${cells.birthDate}” is in the future`);
  const firstEmail = cells.email.split(/[\s;,<>]+/).find((word) => word.includes('@')) ?? cells.email;
  return {
    name: parseCell(nameSchema, 'Name', readName(cells)),
    email: firstEmail ? parseCell(emailSchema, 'E-mail', firstEmail) : null,
    birthDate,
    jerseyNumber: parseCell(jerseyNumber, 'Jersey number', cells.jerseyNumber.replace(/[.,]0{1,2}$/, '')),
    position: parseCell(position, 'Position', cells.position),
    contactPhone: parseCell(contactPhone, 'Phone', cells.phone),
  };
}

const describePlayer = ({jerseyNumber, position, birthDate, email}: InvitedPlayer): string => [
  jerseyNumber && `#${jerseyNumber}`,
  position,
  birthDate && `born ${formatLocalDate(birthDate, 'date')}`,
  email ?? 'no e-mail, so share the code yourself',
].filter(Boolean).join(' · ');

/** Evaluates every row of a roster file. Players in `existingPlayers`, and repeats within the file, are skipped. */
export function evaluateRosterFile(file: Uint8Array, existingPlayers: PlayerIdentity[], now: Date): ImportRow<InvitedPlayer>[] {
  const rows = readCsvRows(file, LAYOUT);
  const dateOrder = detectDateOrder(rows.map(({cells}) => cells.birthDate));
  const countFilledCells = (cells: Cells): number => Object.values(cells).filter(Boolean).length;
  const hasLastNames = rows.some(({cells}) => cells.lastName);
  const newPlayers: InvitedPlayer[] = [];

  return rows.map((row) => evaluateRow<InvitedPlayer>(row, readName(row.cells) || 'No name', () => {
    if (isNonPlayer(row.cells)) return {status: 'skipped', title: readName(row.cells), detail: 'Not a player'};
    if (hasLastNames && countFilledCells(row.cells) === 1) throw new RowError('A first and a last name are needed');
    const player = parsePlayer(row.cells, dateOrder, now);
    if (existingPlayers.some((other) => isSamePlayer(player, other))) return {status: 'skipped', title: player.name, detail: 'Already on the roster'};
    if (newPlayers.some((other) => isSamePlayer(player, other))) return {status: 'skipped', title: player.name, detail: 'Repeats an earlier row'};
    newPlayers.push(player);
    return {status: 'ready', title: player.name, detail: describePlayer(player), value: player};
  }));
}
