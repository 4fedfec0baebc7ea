import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useLazyGetSegmentCountsQuery,
  useSetAutomationMutation,
  type Automation,
  type CouponTemplate,
} from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { useConfirm } from '@/src/components/feedback/ConfirmProvider';
import { showToast } from '@/src/components/feedback/toast';
import { SwitchRow } from '@/src/components/form/SwitchRow';
import { IconTile } from '@/src/components/IconTile';
import { ListCard } from '@/src/components/ListCard';
import { ListRow } from '@/src/components/ListRow';
import { useSubmit } from '@/src/hooks/useSubmit';
import { TRIGGER_APPEARANCE } from '../utils/marketingAppearance';
import { TemplatePickerSheet } from './TemplatePickerSheet';

export function AutomationCard({
  automation,
  templates,
}: {
  automation: Automation;
  templates: CouponTemplate[];
}): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [getSegmentCounts] = useLazyGetSegmentCountsQuery();
  const [setAutomation] = useSetAutomationMutation();
  const { trigger } = automation;
  const currentTemplate = templates.find(({ id }) => id === automation.couponTemplateId);

  /** Enabling the inactive trigger also reaches every member who is inactive already. */
  async function confirmInactiveRecipients({ title }: CouponTemplate): Promise<boolean> {
    const { inactive: count } = await getSegmentCounts().unwrap();
    if (count === 0) {
      return true;
    }
    return confirm({
      title: t('marketing.automations.inactiveTitle'),
      message: t('marketing.automations.inactiveMessage', { count, title }),
      confirmLabel: t('marketing.automations.enable'),
    });
  }

  const { submit, isSubmitting } = useSubmit(async (_idempotencyHeader, enabled: boolean, template: CouponTemplate) => {
    const needsConfirmation = trigger === 'inactive' && enabled && !automation.enabled;
    if (!needsConfirmation || (await confirmInactiveRecipients(template))) {
      await setAutomation({ trigger, body: { enabled, couponTemplateId: template.id } }).unwrap();
      showToast(t('common.saved'));
    }
  });

  function selectTemplate(template: CouponTemplate): void {
    setIsPickerOpen(false);
    void submit(true, template);
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          leading={<IconTile {...TRIGGER_APPEARANCE[trigger]} />}
          label={t(`marketing.automations.triggers.${trigger}`)}
          description={t(`marketing.automations.triggerHints.${trigger}`)}
          value={automation.enabled}
          disabled={isSubmitting}
          onChange={(enabled) => (currentTemplate ? submit(enabled, currentTemplate) : setIsPickerOpen(true))}
        />
        {automation.enabled && currentTemplate && (
          <ListRow
            leading={<IconTile icon="ticket-percent-outline" tone="neutral" />}
            title={currentTemplate.title}
            subtitle={t('marketing.automations.coupon')}
            trailing={
              <AppText variant="label" color="primary">
                {t('marketing.automations.change')}
              </AppText>
            }
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ListCard>
      {isPickerOpen && (
        <TemplatePickerSheet
          templates={templates}
          selectedTemplateId={currentTemplate?.id}
          onSelect={selectTemplate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
