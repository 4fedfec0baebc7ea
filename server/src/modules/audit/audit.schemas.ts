import { z } from 'zod';
import { AUDIT_ACTIONS } from '../../domain/audit.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { idSchema, instantSchema } from '../../http/schemas.js';

const auditTopicSchema = z.enum(['money', 'members', 'staff', 'settings']).meta({ id: 'AuditTopic' });
const auditValuesSchema = z
  .record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.array(z.string()), z.null()]))
  .meta({ id: 'AuditValues' });

export const auditQuerySchema = pageQuerySchema.extend({ topic: auditTopicSchema.optional() });

export const auditEntrySchema = z
  .object({
    id: idSchema,
    action: z.enum(AUDIT_ACTIONS),
    staffName: z.string(),
    targetName: z.string().nullable().describe("The target's current name, or an order's number"),
    oldValues: auditValuesSchema.nullable(),
    newValues: auditValuesSchema.nullable(),
    reason: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'AuditEntry' });

export type AuditTopic = z.output<typeof auditTopicSchema>;
export type AuditQuery = z.output<typeof auditQuerySchema>;
export type AuditEntry = z.output<typeof auditEntrySchema>;
