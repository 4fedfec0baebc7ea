import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import { automationTriggerSchema } from '../coupons/coupons.schemas.js';

export const automationParamsSchema = z.object({ trigger: automationTriggerSchema });

export const automationInputSchema = z.object({ enabled: z.boolean(), couponTemplateId: idSchema });

export const automationSchema = z
  .object({ trigger: automationTriggerSchema, enabled: z.boolean(), couponTemplateId: idSchema.nullable() })
  .meta({ id: 'Automation' });

export type AutomationInput = z.output<typeof automationInputSchema>;
export type Automation = z.output<typeof automationSchema>;
