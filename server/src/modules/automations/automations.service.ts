import type { AppContext } from '../../context.js';
import { AUTOMATION_TRIGGERS, type AutomationTrigger } from '../../domain/marketing.js';
import type { StaffCaller } from '../../http/callers.js';
import { getTemplate } from '../coupons/couponTemplates.repository.js';
import { listStoreAutomations, upsertAutomation } from './automations.repository.js';
import type { Automation, AutomationInput } from './automations.schemas.js';

export async function listAutomations(context: AppContext, { store }: StaffCaller): Promise<Automation[]> {
  const records = await listStoreAutomations(context.database, store.id);
  return AUTOMATION_TRIGGERS.map((trigger) => {
    const record = records.find((candidate) => candidate.trigger === trigger);
    return { trigger, enabled: record?.enabled ?? false, couponTemplateId: record?.template.id ?? null };
  });
}

export async function setAutomation(
  context: AppContext,
  { store }: StaffCaller,
  trigger: AutomationTrigger,
  input: AutomationInput,
): Promise<Automation> {
  const template = await getTemplate(context.database, store.id, input.couponTemplateId);
  const automation = { trigger, enabled: input.enabled, couponTemplateId: template.id };
  await upsertAutomation(context.database, { ...automation, storeId: store.id });
  return automation;
}
