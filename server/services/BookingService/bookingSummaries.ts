import {abbreviateName} from '@repside/contract/people';
import {getTableColumns, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {pick} from 'es-toolkit';
import {users} from '#server/db/schema/accounts';
import {type BookingRow, bookings} from '#server/db/schema/bookings';
import {findProposingSide} from '#server/rules/bookingDeadlines';
import {type BookingSide, type BookingStatus, getSide, getVisibleStatus, type Participant} from '#server/rules/bookingFacts';
import {isAwaitingAnswer, listAllowedTransitions} from '#server/rules/bookingProcess';
import {type BookingAction} from '#server/rules/bookingTransitions';
import {buildImageUrl} from '#server/services/PhotoService/images';
import {buildVisibleUserCondition} from '#server/services/UserService/userVisibility';
import {isGuardianColumn} from './bookingAccess';

export const athletes = alias(users, 'athletes');
export const trainers = alias(users, 'trainers');
export const payers = alias(users, 'payers');

export const HIDDEN_ADDRESS = 'Private address';
const HIDDEN_ATHLETE_NAME = 'Former member';

const BOOKING_KEYS = [
  'id', 'status', 'isLive', 'athleteId', 'bookedById', 'trainerId', 'sport', 'startAt', 'minutes', 'timeZone', 'locationName', 'isOwnAddress',
  'priceCents', 'feeCents', 'refundCents', 'owedRefundCents', 'earningsCents', 'expiresAt', 'proposedStartAt', 'proposedBy', 'problemStatus',
] as const;

/** The query must join `athletes` and `trainers`, and fill the placeholders `viewerId` and `now`. */
export const summaryColumns = {
  ...pick(getTableColumns(bookings), BOOKING_KEYS),
  athleteName: athletes.name,
  athleteImageId: athletes.avatarImageId,
  isAthleteVisible: buildVisibleUserCondition(sql.placeholder('now'), athletes),
  trainerName: trainers.name,
  trainerImageId: sql<string | null>`case when ${trainers.deletedAt} is null then ${trainers.avatarImageId} end`,
  isGuardian: isGuardianColumn,
};

export interface SummaryRow extends Pick<BookingRow, (typeof BOOKING_KEYS)[number]> {
  athleteName: string;
  athleteImageId: string | null;
  isAthleteVisible: boolean;
  trainerName: string;
  trainerImageId: string | null;
}

type CopiedKey = 'id' | 'athleteId' | 'trainerId' | 'sport' | 'startAt' | 'minutes' | 'timeZone' | 'priceCents' | 'refundCents' | 'problemStatus';

export interface BookingSummary extends Pick<BookingRow, CopiedKey> {
  status: BookingStatus;
  side: BookingSide;
  athleteName: string;
  trainerName: string;
  /** The other side's photo. */
  avatarUrl: string | null;
  locationName: string;
  /** Captured minus `refundCents`. */
  paidCents: number;
  /** The part of `refundCents` that did not reach the card. Always 0 for the trainer. */
  owedRefundCents: number;
  /** For the trainer only: what the booking earns, or would earn once confirmed. */
  earningsCents: number | null;
  expiresAt: Date | null;
  proposal: {startAt: Date; side: BookingSide} | null;
  actions: BookingAction[];
}

/** A trainer sees a first name and an initial, and nothing of a deleted or locked athlete. */
export const formatAthleteForTrainer = ({athleteName, isAthleteVisible}: Pick<SummaryRow, 'athleteName' | 'isAthleteVisible'>): string =>
  (isAthleteVisible ? abbreviateName(athleteName) : HIDDEN_ATHLETE_NAME);

/** A trainer sees a family's own address only while the booking is live and the athlete is visible. */
export const isAddressHiddenFromTrainer = (row: Pick<SummaryRow, 'isOwnAddress' | 'isLive' | 'isAthleteVisible'>): boolean =>
  row.isOwnAddress && !(row.isLive && row.isAthleteVisible);

export function buildBookingSummary(row: SummaryRow, participant: Participant, now: Date): BookingSummary {
  const isTrainer = participant === 'trainer';
  const status = getVisibleStatus(row.status);
  const proposingSide = findProposingSide(row, now);
  const athleteImageId = row.isAthleteVisible ? row.athleteImageId : null;
  const earningsCents = status === 'pending' ? row.priceCents - row.feeCents : row.earningsCents;
  return {
    id: row.id,
    status,
    side: getSide(participant),
    athleteId: row.athleteId,
    athleteName: isTrainer ? formatAthleteForTrainer(row) : row.athleteName,
    trainerId: row.trainerId,
    trainerName: row.trainerName,
    avatarUrl: buildImageUrl(isTrainer ? athleteImageId : row.trainerImageId),
    sport: row.sport,
    startAt: row.startAt,
    minutes: row.minutes,
    timeZone: row.timeZone,
    locationName: isTrainer && isAddressHiddenFromTrainer(row) ? HIDDEN_ADDRESS : row.locationName,
    priceCents: row.priceCents,
    paidCents: row.earningsCents > 0 ? row.priceCents - row.refundCents : 0,
    refundCents: row.refundCents,
    owedRefundCents: isTrainer ? 0 : row.owedRefundCents,
    earningsCents: isTrainer ? earningsCents : null,
    expiresAt: isAwaitingAnswer(row) ? row.expiresAt : null,
    proposal: proposingSide && row.proposedStartAt && {startAt: row.proposedStartAt, side: proposingSide},
    problemStatus: row.problemStatus,
    actions: listAllowedTransitions(row, participant, now).map(({action}) => action),
  };
}
