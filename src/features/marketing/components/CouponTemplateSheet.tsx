import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useArchiveCouponTemplateMutation,
  useCreateCouponTemplateMutation,
  useUpdateCouponTemplateMutation,
  type CouponTemplate,
} from '@/common/api/staffApi.generated';
import { Button } from '@/src/components/Button';
import { Banner } from '@/src/components/feedback/Banner';
import { showToast } from '@/src/components/feedback/toast';
import { AmountField } from '@/src/components/form/AmountField';
import { ChoiceTiles } from '@/src/components/form/ChoiceTiles';
import { TextField, type TextFieldProps } from '@/src/components/form/TextField';
import { Row } from '@/src/components/layout/Row';
import { Sheet } from '@/src/components/layout/Sheet';
import { useConfirmedSubmit } from '@/src/hooks/useConfirmedSubmit';
import { bindTextField, useForm } from '@/src/hooks/useForm';
import { useMembership } from '@/src/hooks/useMembership';
import { createCouponTemplateSchema, toCouponTemplateInput, toFormValues } from '../utils/couponTemplateForm';

function IntegerField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      inputMode="numeric"
      maxLength={9}

      {...props}
    />
  );
}

function ArchiveButton({ template, onArchived }: { template: CouponTemplate; onArchived(): void }): ReactNode {
  const { t } = useTranslation();
  const [archiveTemplate] = useArchiveCouponTemplateMutation();
  const { submit, isSubmitting } = useConfirmedSubmit(
    {
      title: t('marketing.coupons.archiveTitle', { title: template.title }),
      message: t('marketing.coupons.archiveMessage'),
      confirmLabel: t('marketing.coupons.archive'),
      isDestructive: true,
    },
    async () => {
      await archiveTemplate({ couponTemplateId: template.id }).unwrap();
      showToast(t('marketing.coupons.archived'));
      onArchived();
    },
  );
  return (
    <Button
      grow={1}
      variant="tinted"
      tone="error"
      label={t('marketing.coupons.archive')}
      isLoading={isSubmitting}
      onPress={submit}
    />
  );
}

/** Edits `template`, or creates one without it. */
export function CouponTemplateSheet({ template, onClose }: { template?: CouponTemplate; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { currencyDigits } = useMembership().store;
  const [createTemplate] = useCreateCouponTemplateMutation();
  const [updateTemplate] = useUpdateCouponTemplateMutation();
  const form = useForm({
    initialValues: toFormValues(template, currencyDigits),
    validationSchema: createCouponTemplateSchema(currencyDigits),
    onSubmit: async (values, idempotencyHeader) => {
      const couponTemplateInput = toCouponTemplateInput(values, currencyDigits);
      if (template) {
        await updateTemplate({ couponTemplateId: template.id, couponTemplateInput }).unwrap();
      } else {
        await createTemplate({ ...idempotencyHeader, couponTemplateInput }).unwrap();
      }
      showToast(t('common.saved'));
      onClose();
    },
  });
  return (
    <Sheet
      title={t(template ? 'marketing.coupons.edit' : 'marketing.coupons.new')}
      hasUnsavedChanges={form.dirty}
      onClose={onClose}
      footer={
        <>
          {template && <ArchiveButton template={template} onArchived={onClose} />}
          <Button grow={3} label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      {template && template.issuedCount > 0 && (
        <Banner icon="information-outline" tone="primary" message={t('marketing.coupons.editNotice')} />
      )}
      <TextField
        label={t('marketing.coupons.title')}
        placeholder={t('marketing.coupons.titlePlaceholder')}
        maxLength={80}
        {...bindTextField(form, 'title')}
      />
      <ChoiceTiles
        options={[
          { value: 'amount', icon: 'cash-minus', label: t('marketing.coupons.types.amount') },
          { value: 'percent', icon: 'percent-outline', label: t('marketing.coupons.types.percent') },
        ]}
        value={form.values.type}
        onChange={(type) => form.setFieldValue('type', type)}
      />
      <Row gap="md" align="flex-start">
        {form.values.type === 'amount' ? (
          <AmountField grow label={t('marketing.coupons.value')} {...bindTextField(form, 'amount')} />
        ) : (
          <IntegerField grow label={t('marketing.coupons.value')} unit="%" {...bindTextField(form, 'percent')} />
        )}
        <AmountField grow label={t('marketing.coupons.minSpendLabel')} {...bindTextField(form, 'minSpend')} />
      </Row>
      <IntegerField
        label={t('marketing.coupons.validDaysLabel')}
        unit={t('marketing.coupons.daysUnit')}
        {...bindTextField(form, 'validDays')}
      />
      <IntegerField
        label={t('marketing.coupons.pointsCost')}
        hint={t('marketing.coupons.pointsCostHint')}
        {...bindTextField(form, 'pointsCost')}
      />
    </Sheet>
  );
}
