import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { isCurrencyCode } from '../../domain/money.js';
import { ORDER_MODES } from '../../domain/orderStatus.js';
import { PAUSE_DURATIONS } from '../../domain/storePause.js';
import {
  amountSchema,
  coordinatesSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  orderModeSchema,
  phoneInputSchema,
  timeSchema,
} from '../../http/schemas.js';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const openingIntervalSchema = z
  .strictObject({
    weekday: z.int().min(1).max(7).describe('1 is Monday'),
    startTime: timeSchema,
    endTime: timeSchema.describe('At or before startTime, it falls on the next date'),
  })
  .meta({ id: 'OpeningInterval' });

const storeSetupSchema = z.object({
  name: nameSchema,
  address: createTextSchema(200).min(1),
  phone: phoneInputSchema,
  timeZone: z.string().max(60).refine(isTimeZone, 'must be an IANA time zone'),
  countryCode: z.string().refine((code): boolean => isSupportedCountry(code), 'must be an ISO 3166-1 alpha-2 code'),
  currencyCode: z.string().refine(isCurrencyCode, 'must be an ISO 4217 code'),
  openingHours: z.array(openingIntervalSchema).min(1).max(28),
  businessDayStartTime: timeSchema,
  coordinates: coordinatesSchema.nullable(),
  radiusKm: z.number().min(0.1).max(100),
});

export const createStoreInputSchema = storeSetupSchema.extend({ ownerName: nameSchema });

export const storeChangesSchema = storeSetupSchema
  .extend({
    closedDates: z.array(dateSchema).max(366),
    modes: z.array(orderModeSchema).min(1).max(ORDER_MODES.length),
    deliveryFee: amountSchema,
    minOrderSubtotal: amountSchema,
    preparationMinutes: z.int().min(1).max(240),
    seatCapacity: z.int().min(1).max(9999).nullable().describe('Null puts no limit on reservations'),
    autoAccept: z.boolean(),
    voiceEnabled: z.boolean(),
    voiceRepeatCount: z.int().min(1).max(3),
  })
  .partial();

export const storePauseInputSchema = z.object({
  duration: z.enum(PAUSE_DURATIONS).meta({ id: 'PauseDuration' }).nullable().describe('Null resumes ordering'),
});

export const currencyLockSchema = z.object({ isLocked: z.boolean() }).meta({ id: 'CurrencyLock' });
export const displayLinkSchema = z.object({ url: z.string() }).meta({ id: 'DisplayLink' });

const availabilitySchema = z
  .object({
    state: z.enum(['open', 'paused', 'closed']),
    closesAt: instantSchema.nullable().describe('Null while closed, and while open around the clock'),
    nextOpensAt: instantSchema.nullable(),
    pausedUntil: instantSchema.nullable(),
  })
  .meta({ id: 'Availability' });

const publicStoreSchema = storeSetupSchema.omit({ businessDayStartTime: true }).extend({
  slug: z.string(),
  currencyDigits: z.int(),
  modes: z.array(orderModeSchema),
  deliveryFee: amountSchema,
  minOrderSubtotal: amountSchema,
  preparationMinutes: z.int(),
  availability: availabilitySchema,
});

export const storeSchema = publicStoreSchema
  .extend({
    id: idSchema,
    memberPageUrl: z.string(),
    businessDate: dateSchema.describe('The current businessDate'),
    businessDayStartTime: timeSchema,
    closedDates: z.array(dateSchema),
    seatCapacity: z.int().nullable(),
    autoAccept: z.boolean(),
    voiceEnabled: z.boolean(),
    voiceRepeatCount: z.int(),
  })
  .meta({ id: 'Store' });

export const storefrontSchema = publicStoreSchema
  .extend({
    orderSlots: z.array(instantSchema),
    pinnedAnnouncement: z.string().nullable(),
    mapArchiveUrl: z.string().nullable(),
  })
  .meta({ id: 'Storefront' });

export const setupProgressSchema = z
  .object({ hasItems: z.boolean(), hasSharedQr: z.boolean() })
  .meta({ id: 'SetupProgress' });

export type CreateStoreInput = z.output<typeof createStoreInputSchema>;
export type PublicStore = z.output<typeof publicStoreSchema>;
export type Store = z.output<typeof storeSchema>;
export type Storefront = z.output<typeof storefrontSchema>;
export type SetupProgress = z.output<typeof setupProgressSchema>;
export type StoreChanges = z.output<typeof storeChangesSchema>;
export type CurrencyLock = z.output<typeof currencyLockSchema>;
export type DisplayLink = z.output<typeof displayLinkSchema>;
