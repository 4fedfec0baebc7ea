import { and, eq, isNull, ne, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.js';
import {
  automations,
  couponTemplates,
  type AutomationRow,
  type CouponTemplateRow,
} from '../../database/schema/index.js';
import type { AutomationTrigger } from '../../domain/marketing.js';

interface AutomationRecord {
  trigger: AutomationTrigger;
  enabled: boolean;
  template: CouponTemplateRow;
}

/** An automation whose template is archived counts as not configured. */
function listAutomationRecords(executor: Executor, condition: SQL | undefined): Promise<AutomationRecord[]> {
  return executor
    .select({ trigger: automations.trigger, enabled: automations.enabled, template: couponTemplates })
    .from(automations)
    .innerJoin(couponTemplates, eq(couponTemplates.id, automations.couponTemplateId))
    .where(and(condition, isNull(couponTemplates.archivedAt)));
}

export function listStoreAutomations(executor: Executor, storeId: string): Promise<AutomationRecord[]> {
  return listAutomationRecords(executor, eq(automations.storeId, storeId));
}

/** The enabled automations of all stores that depend on the date. */
export function listScheduledAutomations(executor: Executor): Promise<AutomationRecord[]> {
  return listAutomationRecords(executor, and(automations.enabled, ne(automations.trigger, 'joined')));
}

export async function upsertAutomation(executor: Executor, values: AutomationRow): Promise<void> {
  await executor
    .insert(automations)
    .values(values)
    .onConflictDoUpdate({
      target: [automations.storeId, automations.trigger],
      set: { enabled: values.enabled, couponTemplateId: values.couponTemplateId },
    });
}
