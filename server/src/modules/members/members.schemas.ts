import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/schemas.js';

export const memberParamsSchema = z.object({ memberId: idSchema });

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

export type MemberSummary = z.output<typeof memberSummarySchema>;
