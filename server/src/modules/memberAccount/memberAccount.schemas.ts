import { z } from 'zod';
import { instantSchema, languageSchema, nameSchema, phoneInputSchema } from '../../http/schemas.js';
import { birthdaySchema } from '../members/members.schemas.js';
import { balanceTransactionSchema, pointTransactionSchema } from '../members/memberTransactions.schemas.js';

export const registrationInputSchema = z.object({
  phone: phoneInputSchema,
  name: nameSchema,
  consent: z.literal(true),
});

export const accountUpdateSchema = z
  .object({
    name: nameSchema,
    birthday: birthdaySchema.nullable(),
    language: languageSchema,
    notificationsEnabled: z.boolean(),
  })
  .partial()
  .refine((input) => Object.keys(input).length > 0, 'must have at least one field');

export const memberPinInputSchema = z.object({ memberPin: z.string().regex(/^\d{6}$/) });

export const memberAccountSchema = z
  .object({
    isVerified: z.boolean().describe('Whether this device is verified'),
    name: z.string().describe('On an unverified device, the name typed at sign-in'),
    phone: z.string(),
    notificationsEnabled: z.boolean(),
    hasMemberPin: z.boolean(),
    points: z.int().nullable().describe('Null on an unverified device once the member has a memberPin'),
    balance: z.int().nullable().describe('Null on an unverified device'),
    birthday: birthdaySchema.nullable().describe('MM-DD. Null on an unverified device'),
    language: languageSchema.nullable().describe('Of push notifications. Null on an unverified device'),
    registeredAt: instantSchema.nullable().describe('Null on an unverified device'),
  })
  .meta({ id: 'MemberAccount' });

export const memberCodeResponseSchema = z
  .object({ code: z.string(), lifetimeSeconds: z.int() })
  .meta({ id: 'MemberCode' });

// Reasons and staff names are internal to the store.
const MEMBER_VISIBLE_FIELDS = { id: true, kind: true, amount: true, createdAt: true } as const;

export const accountPointTransactionSchema = pointTransactionSchema
  .pick(MEMBER_VISIBLE_FIELDS)
  .meta({ id: 'AccountPointTransaction' });

export const accountBalanceTransactionSchema = balanceTransactionSchema
  .pick(MEMBER_VISIBLE_FIELDS)
  .meta({ id: 'AccountBalanceTransaction' });

export type RegistrationInput = z.output<typeof registrationInputSchema>;
export type AccountUpdate = z.output<typeof accountUpdateSchema>;
export type MemberAccount = z.output<typeof memberAccountSchema>;
export type MemberCode = z.output<typeof memberCodeResponseSchema>;
export type AccountPointTransaction = z.output<typeof accountPointTransactionSchema>;
export type AccountBalanceTransaction = z.output<typeof accountBalanceTransactionSchema>;
