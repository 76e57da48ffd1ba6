import {SPORTS} from '@repside/contract/sports';
import {z} from 'zod';
import {createCursorSchema, instantSchema} from '#server/api/commonSchemas';
import {BOOKING_SIDES, BOOKING_STATUSES, PROBLEM_STATUSES} from '#server/rules/bookingFacts';
import {BOOKING_ACTIONS} from '#server/rules/bookingTransitions';
import {EARNING_STATUSES} from '#server/services/PayoutService/payoutViews';

export const bookingCursorSchema = createCursorSchema(z.tuple([z.iso.datetime(), z.uuid()]));

export const bookingSchema = z.object({
  id: z.string(),
  status: z.enum(BOOKING_STATUSES),
  side: z.enum(BOOKING_SIDES),
  athleteId: z.string(),
  athleteName: z.string(),
  trainerId: z.string(),
  trainerName: z.string(),
  avatarUrl: z.string().nullable(),
  sport: z.enum(SPORTS).nullable(),
  startAt: instantSchema,
  minutes: z.number(),
  timeZone: z.string(),
  locationName: z.string(),
  priceCents: z.number(),
  paidCents: z.number(),
  refundCents: z.number(),
  owedRefundCents: z.number(),
  earningsCents: z.number().nullable(),
  expiresAt: instantSchema.nullable(),
  proposal: z.object({startAt: instantSchema, side: z.enum(BOOKING_SIDES)}).nullable(),
  problemStatus: z.enum(PROBLEM_STATUSES).nullable(),
  actions: z.array(z.enum(BOOKING_ACTIONS)),
}).meta({id: 'Booking'});

const receiptSchema = z.object({
  heldCents: z.number(),
  chargedCents: z.number(),
  refundCents: z.number(),
  paidCents: z.number(),
  isRefundPending: z.boolean(),
  isRepaidManually: z.boolean(),
  cardLabel: z.string().nullable(),
  payerName: z.string().nullable(),
  feeCents: z.number().nullable(),
  earningsCents: z.number().nullable(),
  payoutAt: instantSchema.nullable(),
  earningStatus: z.enum(EARNING_STATUSES).nullable(),
}).meta({id: 'BookingReceipt'});

const timelineEntrySchema = z.object({id: z.number(), title: z.string(), text: z.string().nullable(), createdAt: instantSchema})
  .meta({id: 'BookingTimelineEntry'});

export const bookingDetailSchema = bookingSchema.extend({
  endAt: instantSchema,
  athleteAge: z.number().nullable(),
  locationId: z.string().nullable(),
  locationAddress: z.string(),
  facilityId: z.string().nullable(),
  spaceName: z.string().nullable(),
  note: z.string(),
  authenticationUrl: z.string().nullable(),
  fullRefundUntil: instantSchema.nullable(),
  refundQuoteCents: z.number().nullable(),
  allowsFreeText: z.boolean(),
  hasProposalConflict: z.boolean(),
  isDisputed: z.boolean(),
  receipt: receiptSchema,
  timeline: z.array(timelineEntrySchema),
  bookAgain: z.object({
    trainerId: z.string(),
    athleteId: z.string(),
    startAt: instantSchema,
    date: z.string(),
    minutes: z.number(),
    locationId: z.string().nullable(),
    address: z.string(),
  }).nullable(),
}).meta({id: 'BookingDetail'});

export const bookingAthleteSchema = z.object({
  id: z.string(),
  name: z.string(),
  age: z.number(),
  canPay: z.boolean(),
  canAskGuardian: z.boolean(),
  canUseAddress: z.boolean(),
}).meta({id: 'BookingAthlete'});
