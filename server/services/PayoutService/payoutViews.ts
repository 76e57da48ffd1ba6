import {and, desc, eq, getTableColumns, type SQL, sql} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {cacheStatement, getOnlyRow} from '#server/db/queries';
import {bookings} from '#server/db/schema/bookings';
import {payouts} from '#server/db/schema/payments';
import {type BankPayout} from '#server/ports/CardProcessor';
import {getPayoutAt} from '#server/rules/bookingDeadlines';
import {buildPage, type Page} from '#server/rules/paging';
import {FIRST_DESCENDING_CURSOR, type TimeCursor} from '#server/rules/timeCursor';
import {type ServerContext} from '#server/ServerContext';
import {athletes, formatAthleteForTrainer} from '#server/services/BookingService/bookingSummaries';
import {buildVisibleUserCondition} from '#server/services/UserService/userVisibility';

/** `waiting` earnings are due but could not be transferred yet; `held` earnings have an open problem report or dispute. */
export const EARNING_STATUSES = ['upcoming', 'waiting', 'held', 'transferred'] as const;
export type EarningStatus = (typeof EARNING_STATUSES)[number];

export const PAYOUT_ACCOUNT_STATUSES = ['none', 'unfinished', 'ready'] as const;

export interface PayoutBalances {
  accountStatus: (typeof PAYOUT_ACCOUNT_STATUSES)[number];
  upcomingCents: number;
  waitingCents: number;
  heldCents: number;
  /** Transferred to the trainer's account and not yet paid out to the bank. */
  availableCents: number;
}

export interface Earning {
  /** The booking's id. */
  id: string;
  athleteName: string;
  startAt: Date;
  timeZone: string;
  isCancelled: boolean;
  paidCents: number;
  feeCents: number;
  earningsCents: number;
  status: EarningStatus;
  payoutAt: Date;
}

const PAGE_SIZE = 15;

const trainerIdParameter = sql.placeholder('trainerId');
const cursorParameters = sql`(${sql.placeholder('cursorInstant')}, ${sql.placeholder('cursorId')})`;
export const earningStatusColumn = sql<EarningStatus>`case
  when ${bookings.payoutStatus} = 'transferred' then 'transferred'
  when ${bookings.problemStatus} = 'open' or ${bookings.disputeStatus} = 'open' then 'held'
  when ${bookings.payoutStatus} = 'waiting' then 'waiting'
  else 'upcoming' end`;

const sumEarnings = (status: EarningStatus): SQL<number> =>
  sql`coalesce(sum(${bookings.earningsCents}) filter (where ${earningStatusColumn} = ${status}), 0)::integer`;

const getBalancesStatement = cacheStatement((db) => db.select({
  accountStatus: sql<PayoutBalances['accountStatus']>`coalesce(
    (select case when is_ready then 'ready' else 'unfinished' end from payout_accounts where trainer_id = ${trainerIdParameter}), 'none')`,
  availableCents: sql<number>`coalesce((select available_cents from payout_accounts where trainer_id = ${trainerIdParameter}), 0)`,
  upcomingCents: sumEarnings('upcoming'),
  waitingCents: sumEarnings('waiting'),
  heldCents: sumEarnings('held'),
}).from(bookings)
  .where(sql`${bookings.trainerId} = ${trainerIdParameter} and ${bookings.earningsCents} > 0 and ${bookings.payoutStatus} <> 'transferred'`)
  .prepare('get_payout_balances'));

const getEarningsStatement = cacheStatement((db) => db.select({
  ...pick(getTableColumns(bookings), ['id', 'startAt', 'minutes', 'timeZone', 'status', 'feeCents', 'earningsCents']),
  earningStatus: earningStatusColumn,
  athleteName: athletes.name,
  isAthleteVisible: buildVisibleUserCondition(sql.placeholder('now'), athletes),
}).from(bookings)
  .innerJoin(athletes, eq(athletes.id, bookings.athleteId))
  .where(sql`${bookings.trainerId} = ${trainerIdParameter} and ${bookings.earningsCents} > 0 and (${bookings.startAt}, ${bookings.id}) < ${cursorParameters}`)
  .orderBy(desc(bookings.startAt), desc(bookings.id))
  .limit(PAGE_SIZE + 1)
  .prepare('list_earnings'));

const getPayoutsStatement = cacheStatement((db) => db.select(pick(getTableColumns(payouts), ['id', 'amountCents', 'status', 'arrivalAt'])).from(payouts)
  .where(and(eq(payouts.trainerId, trainerIdParameter), sql`(${payouts.arrivalAt}, ${payouts.id}) < ${cursorParameters}`))
  .orderBy(desc(payouts.arrivalAt), desc(payouts.id))
  .limit(PAGE_SIZE + 1)
  .prepare('list_bank_payouts'));

/** Reads the database only. */
export const getPayoutBalances = async ({db}: ServerContext, trainerId: string): Promise<PayoutBalances> =>
  getOnlyRow(await getBalancesStatement(db).execute({trainerId}));

/** Latest session first. */
export async function listEarnings({db, clock}: ServerContext, trainerId: string, cursor: TimeCursor = FIRST_DESCENDING_CURSOR): Promise<Page<Earning>> {
  const [cursorInstant, cursorId] = cursor;
  const rows = await getEarningsStatement(db).execute({trainerId, cursorInstant, cursorId, now: clock.now()});
  const earnings = rows.map((row): Earning => ({
    id: row.id,
    athleteName: formatAthleteForTrainer(row),
    startAt: row.startAt,
    timeZone: row.timeZone,
    isCancelled: row.status === 'cancelled',
    paidCents: row.earningsCents + row.feeCents,
    feeCents: row.feeCents,
    earningsCents: row.earningsCents,
    status: row.earningStatus,
    payoutAt: getPayoutAt(row),
  }));
  return buildPage(earnings, PAGE_SIZE, ({startAt, id}) => [startAt.toISOString(), id]);
}

/** Latest first. */
export async function listBankPayouts({db}: ServerContext, trainerId: string, cursor: TimeCursor = FIRST_DESCENDING_CURSOR): Promise<Page<BankPayout>> {
  const [cursorInstant, cursorId] = cursor;
  const rows = await getPayoutsStatement(db).execute({trainerId, cursorInstant, cursorId});
  return buildPage(rows, PAGE_SIZE, ({arrivalAt, id}) => [arrivalAt.toISOString(), id]);
}
