import { z } from 'zod';
import { DAY_PERIODS, MAX_MEMBER_PARTY_SIZE, MAX_STAFF_PARTY_SIZE } from '../../domain/reservations.js';
import { RESERVATION_STATUSES } from '../../domain/reservationStatus.js';
import { dateSchema, idSchema, instantSchema, nameSchema, noteSchema, phoneInputSchema } from '../../http/schemas.js';

const reservationStatusSchema = z.enum(RESERVATION_STATUSES).meta({ id: 'ReservationStatus' });

export const reservationParamsSchema = z.object({ reservationId: idSchema });
export const reservationListQuerySchema = z.object({ businessDate: dateSchema });

export const availabilityQuerySchema = z.object({
  businessDate: dateSchema.optional().describe('Defaults to the first date that has slots'),
});

export const reservationAvailabilitySchema = z
  .object({
    dates: z
      .array(z.object({ businessDate: dateSchema, hasSlots: z.boolean() }))
      .describe('From the current businessDate to the last one that can be reserved'),
    businessDate: dateSchema.describe('The date of `slots`'),
    maxPartySize: z.int(),
    slots: z.array(
      z
        .object({
          startsAt: instantSchema,
          dayPeriod: z.enum(DAY_PERIODS).meta({ id: 'DayPeriod' }),
          maxPartySize: z.int().describe('0 when no seat is available'),
        })
        .meta({ id: 'ReservationSlot' }),
    ),
  })
  .meta({ id: 'ReservationAvailability' });

export const memberReservationInputSchema = z.object({
  startsAt: instantSchema,
  partySize: z.int().min(1).max(MAX_MEMBER_PARTY_SIZE),
  note: noteSchema.default(''),
});

export const manualReservationInputSchema = memberReservationInputSchema.extend({
  partySize: z.int().min(1).max(MAX_STAFF_PARTY_SIZE),
  contact: z.union([
    z.strictObject({ memberId: idSchema }),
    z.strictObject({ name: nameSchema, phone: phoneInputSchema.optional() }),
  ]),
});

export const reservationStatusInputSchema = z.object({
  status: reservationStatusSchema,
  expectedStatus: reservationStatusSchema,
});

const reservationFields = {
  id: idSchema,
  startsAt: instantSchema,
  partySize: z.int(),
  note: z.string(),
  status: reservationStatusSchema,
};

export const memberReservationSchema = z
  .object({
    ...reservationFields,
    upcoming: z.boolean().describe('The store still expects the party, and the member can cancel'),
  })
  .meta({ id: 'MemberReservation' });

export const reservationSchema = z
  .object({
    ...reservationFields,
    businessDate: dateSchema,
    memberId: idSchema.nullable(),
    name: z.string().nullable().describe("The member's or guest's name; null once the member is deleted"),
    phone: z.string().nullable().describe('E.164, or masked to the last 4 digits without members.view'),
    nextStatuses: z.array(reservationStatusSchema).describe('The statuses that staff can set now'),
  })
  .meta({ id: 'Reservation' });

export const reservationDaySchema = z
  .object({ businessDate: dateSchema, reservationCount: z.int().describe('Pending, confirmed and seated') })
  .meta({ id: 'ReservationDay' });

export type ReservationAvailability = z.output<typeof reservationAvailabilitySchema>;
export type MemberReservationInput = z.output<typeof memberReservationInputSchema>;
export type ManualReservationInput = z.output<typeof manualReservationInputSchema>;
export type ReservationStatusInput = z.output<typeof reservationStatusInputSchema>;
export type MemberReservation = z.output<typeof memberReservationSchema>;
export type Reservation = z.output<typeof reservationSchema>;
export type ReservationDay = z.output<typeof reservationDaySchema>;
