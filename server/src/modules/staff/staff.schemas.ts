import { z } from 'zod';
import { idSchema, nameSchema } from '../../http/schemas.js';
import { roleSchema } from '../roles/roles.schemas.js';

export const staffParamsSchema = z.object({ staffId: idSchema });

export const staffInputSchema = z.object({ displayName: nameSchema, roleId: idSchema, active: z.boolean() }).partial();

export const staffSchema = z
  .object({ id: idSchema, displayName: z.string(), email: z.string(), active: z.boolean(), role: roleSchema })
  .meta({ id: 'Staff' });

export type StaffInput = z.output<typeof staffInputSchema>;
export type Staff = z.output<typeof staffSchema>;
