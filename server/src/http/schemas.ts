import { z } from 'zod';
import { LANGUAGES } from '../domain/languages.js';
import { EXTERNAL_PAYMENT_METHODS, MAX_AMOUNT, PAYMENT_METHODS } from '../domain/money.js';
import { ORDER_MODES, ORDER_STATUSES } from '../domain/orderStatus.js';
import { PERMISSIONS } from '../domain/permissions.js';

const YEAR_RANGE_MESSAGE = 'year must be from 2000 to 2099';

function isInYearRange(isoText: string): boolean {
  return isoText.startsWith('20');
}

/** Trimmed text. PostgreSQL cannot store NUL characters or unpaired surrogates. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      (text) => !text.includes('\0') && !/\p{Surrogate}/u.test(text),
      'must not contain NUL or an unpaired surrogate',
    );
}

export const idSchema = z.uuid().toLowerCase();
export const nameSchema = createTextSchema(80).min(1);
export const noteSchema = createTextSchema(200);
export const reasonSchema = noteSchema.min(1);
export const phoneInputSchema = createTextSchema(40).min(1);
export const tokenSchema = z.string().regex(/^[\w-]{1,100}$/);

export const amountSchema = z.int().min(0).max(MAX_AMOUNT).describe("In the currency's minor unit");
export const dateSchema = z.iso.date().refine(isInYearRange, YEAR_RANGE_MESSAGE);
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** An ISO 8601 string in JSON and a Date in code. */
export const instantSchema = z.codec(
  z.iso.datetime({ offset: true }),
  z
    .date()
    .refine((date) => isInYearRange(date.toISOString()), YEAR_RANGE_MESSAGE)
    .meta({ format: 'date-time' }),
  {
    decode: (text) => new Date(text),
    encode: (date) => date.toISOString(),
  },
);

export const coordinatesSchema = z
  .strictObject({ latitude: z.number().min(-90).max(90), longitude: z.number().min(-180).max(180) })
  .meta({ id: 'Coordinates' });

export const languageSchema = z.enum(LANGUAGES).meta({ id: 'Language' });
export const permissionSchema = z.enum(PERMISSIONS).meta({ id: 'Permission' });
export const orderModeSchema = z.enum(ORDER_MODES).meta({ id: 'OrderMode' });
export const orderStatusSchema = z.enum(ORDER_STATUSES).meta({ id: 'OrderStatus' });
export const paymentMethodSchema = z.enum(PAYMENT_METHODS).meta({ id: 'PaymentMethod' });
export const externalPaymentMethodSchema = z.enum(EXTERNAL_PAYMENT_METHODS).meta({ id: 'ExternalPaymentMethod' });

export const storeSlugParamsSchema = z.object({ storeSlug: tokenSchema });
