import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { useCreateTopUpMutation, type ExternalPaymentMethod } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Chips } from '@/src/components/Chips';
import { Banner } from '@/src/components/feedback/Banner';
import { showToast } from '@/src/components/feedback/toast';
import { AmountField } from '@/src/components/form/AmountField';
import { FormSheet } from '@/src/components/form/FormSheet';
import { createAmountSchema, createRequiredTextSchema, toAmount } from '@/src/components/form/validation';
import { Column } from '@/src/components/layout/Column';
import { Divider } from '@/src/components/layout/Divider';
import { Row } from '@/src/components/layout/Row';
import { MemberCodeField } from '@/src/components/members/MemberCodeField';
import { PaymentMethodField } from '@/src/components/orders/PaymentMethodField';
import { ValueRow } from '@/src/components/ValueRow';
import { bindTextField, useForm } from '@/src/hooks/useForm';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';
import type { MemberActionSheetProps } from './memberActionSheetProps';

/** What a first top-up does to the member's devices. */
type DeviceHandling = 'verify' | 'signOut';

export function TopUpSheet({ member, onClose }: MemberActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { currencyDigits } = useMembership().store;
  const { formatMoney } = useFormatters();
  const [createTopUp] = useCreateTopUpMutation();
  const [paymentMethod, setPaymentMethod] = useState<ExternalPaymentMethod>('cash');
  // Fixed when the sheet opens, so that the retry of an unanswered first top-up sends the same body.
  const [deviceHandling, setDeviceHandling] = useState<DeviceHandling | undefined>(
    member.hasToppedUp ? undefined : 'verify',
  );
  const form = useForm({
    initialValues: { amount: '', bonus: '', memberCode: '' },
    validationSchema: object({
      amount: createAmountSchema(currencyDigits, { minAmount: 1 }),
      bonus: createAmountSchema(currencyDigits, { isOptional: true }),
      memberCode: deviceHandling === 'verify' ? createRequiredTextSchema() : string(),
    }),
    errorFields: { MEMBER_CODE_INVALID: 'memberCode' },
    onSubmit: async (values, idempotencyHeader) => {
      const { balance } = await createTopUp({
        ...idempotencyHeader,
        memberId: member.id,
        body: {
          amount: toAmount(values.amount, currencyDigits),
          bonus: toAmount(values.bonus, currencyDigits),
          paymentMethod,
          memberCode: deviceHandling === 'verify' ? values.memberCode : undefined,
        },
      }).unwrap();
      showToast(t('members.topUp.done', { amount: formatMoney(balance) }));
      onClose();
    },
  });
  const amount = toAmount(form.values.amount, currencyDigits);
  const newBalance = member.balance + amount + toAmount(form.values.bonus, currencyDigits);

  return (
    <FormSheet
      title={t('members.topUp.title')}
      submitLabel={t('members.topUp.submit', { amount: formatMoney(amount) })}
      form={form}
      onClose={onClose}
    >
      <ValueRow label={member.name} value={formatMoney(member.balance)} />
      <Row gap="md" align="flex-start">
        <AmountField grow label={t('members.amount')} {...bindTextField(form, 'amount')} />
        <AmountField grow label={t('members.topUp.bonus')} {...bindTextField(form, 'bonus')} />
      </Row>
      <PaymentMethodField label={t('members.topUp.paidBy')} value={paymentMethod} onChange={setPaymentMethod} />
      {deviceHandling && (
        <>
          <Divider />
          <Column gap="xs">
            <AppText role="heading" variant="bodyStrong">
              {t('members.topUp.firstTitle')}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {t('members.topUp.firstMessage')}
            </AppText>
            <Chips<DeviceHandling>
              options={[
                { value: 'verify', label: t('members.topUp.verifyDevice') },
                { value: 'signOut', label: t('members.topUp.noDevice') },
              ]}
              value={deviceHandling}
              onChange={setDeviceHandling}
            />
          </Column>
          {deviceHandling === 'verify' ? (
            <MemberCodeField {...bindTextField(form, 'memberCode')} />
          ) : (
            <Banner icon="cellphone-off" message={t('members.topUp.noDeviceMessage')} />
          )}
        </>
      )}
      <ValueRow isTotal color="success" label={t('members.newBalance')} value={formatMoney(newBalance)} />
    </FormSheet>
  );
}
