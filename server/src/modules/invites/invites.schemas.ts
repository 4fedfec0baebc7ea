import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema, nameSchema } from '../../http/schemas.js';
import { roleSchema } from '../roles/roles.schemas.js';

export const inviteParamsSchema = z.object({ inviteId: idSchema });
export const inviteInputSchema = z.object({ roleId: idSchema });
export const redemptionInputSchema = z.object({
  code: createTextSchema(40).describe('Letter case, spaces and hyphens are ignored'),
  displayName: nameSchema,
});

export const inviteSchema = z
  .object({ id: idSchema, role: roleSchema, createdByName: z.string(), expiresAt: instantSchema })
  .meta({ id: 'Invite' });
export const inviteCodeSchema = z
  .object({ id: idSchema, code: z.string().describe('Returned only here'), expiresAt: instantSchema })
  .meta({ id: 'InviteCode' });

export type RedemptionInput = z.output<typeof redemptionInputSchema>;
export type Invite = z.output<typeof inviteSchema>;
export type InviteCode = z.output<typeof inviteCodeSchema>;
