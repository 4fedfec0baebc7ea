import { z } from 'zod';
import { MEMBER_SOURCES } from '../../database/schema/index.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { createTextSchema, idSchema, instantSchema, nameSchema, phoneInputSchema } from '../../http/schemas.js';

const LEAP_YEAR = 2000;

export const memberParamsSchema = z.object({ memberId: idSchema });

export const birthdaySchema = z
  .string()
  .refine((monthAndDay) => z.regexes.date.test(`${LEAP_YEAR}-${monthAndDay}`), 'must be a valid MM-DD')
  .describe('MM-DD');

export const memberCodeSchema = createTextSchema(40).min(1).describe("The short-lived code on the member's screen");

export const memberSearchQuerySchema = pageQuerySchema.extend({
  text: createTextSchema(80).default('').describe('Part of a phone number in any spelling, or words of a name'),
});

export const memberLookupInputSchema = z.union([
  z.object({ phone: phoneInputSchema }),
  z.object({ memberCode: memberCodeSchema }),
]);

export const memberInputSchema = z.object({
  name: nameSchema,
  phone: phoneInputSchema,
  birthday: birthdaySchema.nullable().optional(),
  notificationsEnabled: z.boolean().describe('Whether the member consents to notifications'),
});

export const memberUpdateSchema = memberInputSchema.partial();

export const deviceVerificationInputSchema = z.object({ memberCode: memberCodeSchema });

export const memberSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    phone: z.string().describe('E.164, or masked to the last 4 digits without members.view'),
    points: z.int(),
    balance: z.int(),
    lastVisitAt: instantSchema.nullable(),
  })
  .meta({ id: 'MemberSummary' });

export const memberDetailSchema = memberSummarySchema
  .extend({
    birthday: birthdaySchema.nullable(),
    notificationsEnabled: z.boolean(),
    source: z.enum(MEMBER_SOURCES),
    registeredAt: instantSchema,
    bonusBalance: z.int().describe('The part of balance that cannot be paid out'),
    hasToppedUp: z.boolean(),
    hasMemberPin: z.boolean(),
    verifiedDeviceCount: z.int(),
  })
  .meta({ id: 'MemberDetail' });

export const memberTotalsSchema = z
  .object({
    memberCount: z.int(),
    newMemberCount: z.int().describe('Registered since Monday; imported members are not counted'),
    balanceTotal: z.int(),
  })
  .meta({ id: 'MemberTotals' });

export type MemberSearchQuery = z.output<typeof memberSearchQuerySchema>;
export type MemberLookupInput = z.output<typeof memberLookupInputSchema>;
export type MemberInput = z.output<typeof memberInputSchema>;
export type MemberUpdate = z.output<typeof memberUpdateSchema>;
export type MemberSummary = z.output<typeof memberSummarySchema>;
export type MemberDetail = z.output<typeof memberDetailSchema>;
export type MemberTotals = z.output<typeof memberTotalsSchema>;
