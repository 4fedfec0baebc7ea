import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, type StringSchema } from 'yup';
import {
  useAdjustMemberBalanceMutation,
  useAdjustMemberPointsMutation,
  type AdjustMemberPointsApiArg,
} from '@/common/api/staffApi.generated';
import { showToast } from '@/src/components/feedback/toast';
import { AmountField } from '@/src/components/form/AmountField';
import { ChoiceTiles } from '@/src/components/form/ChoiceTiles';
import { FormSheet } from '@/src/components/form/FormSheet';
import { ReasonField } from '@/src/components/form/ReasonField';
import { TextField } from '@/src/components/form/TextField';
import { createAmountSchema, createRequiredTextSchema, toAmount } from '@/src/components/form/validation';
import { ValueRow } from '@/src/components/ValueRow';
import { bindTextField, useForm, type TextFieldBinding } from '@/src/hooks/useForm';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';
import type { MemberActionSheetProps } from './memberActionSheetProps';

type Direction = 'add' | 'remove';

interface AdjustmentSheetProps extends MemberActionSheetProps {
  field: 'points' | 'balance';
  decimalDigits: number;
  amountSchema: StringSchema;
  AmountInput: ComponentType<TextFieldBinding>;
  formatAmount(amount: number): string;
  onSubmit(request: AdjustMemberPointsApiArg): Promise<unknown>;
}

function AdjustmentSheet({
  member,
  field,
  decimalDigits,
  amountSchema,
  AmountInput,
  formatAmount,
  onSubmit,
  onClose,
}: AdjustmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const [direction, setDirection] = useState<Direction>('add');
  const currentAmount = member[field];
  const toSignedAmount = (text: string): number => toAmount(text, decimalDigits) * (direction === 'add' ? 1 : -1);
  const form = useForm({
    initialValues: { amount: '', reason: '' },
    validationSchema: object({
      amount: amountSchema.test(
        'notNegative',
        t('members.adjust.tooLarge', { amount: formatAmount(currentAmount) }),
        (text = '') => currentAmount + toSignedAmount(text) >= 0,
      ),
      reason: createRequiredTextSchema(),
    }),
    errorFields: { POINTS_INSUFFICIENT: 'amount', BALANCE_INSUFFICIENT: 'amount' },
    onSubmit: async ({ amount, reason }, idempotencyHeader) => {
      await onSubmit({ ...idempotencyHeader, memberId: member.id, body: { amount: toSignedAmount(amount), reason } });
      showToast(t('common.saved'));
      onClose();
    },
  });
  const newAmount = currentAmount + toSignedAmount(form.values.amount);

  return (
    <FormSheet title={t(`members.adjust.${field}`)} form={form} onClose={onClose}>
      <ValueRow label={member.name} value={formatAmount(currentAmount)} />
      <ChoiceTiles<Direction>
        options={[
          { value: 'add', icon: 'plus', label: t('common.add') },
          { value: 'remove', icon: 'minus', label: t('common.remove') },
        ]}
        value={direction}
        onChange={setDirection}
      />
      <AmountInput {...bindTextField(form, 'amount')} />
      <ReasonField {...bindTextField(form, 'reason')} />
      <ValueRow
        isTotal
        color={newAmount < 0 ? 'error' : 'primary'}
        label={t(field === 'points' ? 'members.adjust.newPoints' : 'members.newBalance')}
        value={formatAmount(newAmount)}
      />
    </FormSheet>
  );
}

function PointsInput(binding: TextFieldBinding): ReactNode {
  const { t } = useTranslation();
  return <TextField label={t('members.points')} inputMode="numeric" placeholder="0" maxLength={9} {...binding} />;
}

function BalanceInput(binding: TextFieldBinding): ReactNode {
  const { t } = useTranslation();
  return <AmountField label={t('members.amount')} hint={t('members.adjust.balanceHint')} {...binding} />;
}

export function PointAdjustmentSheet(props: MemberActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [adjustPoints] = useAdjustMemberPointsMutation();
  return (
    <AdjustmentSheet
      {...props}
      field="points"
      decimalDigits={0}
      amountSchema={createRequiredTextSchema().matches(/^0*[1-9]\d*$/, t('members.adjust.pointsInvalid'))}
      AmountInput={PointsInput}
      formatAmount={formatNumber}
      onSubmit={(request) => adjustPoints(request).unwrap()}
    />
  );
}

export function BalanceAdjustmentSheet(props: MemberActionSheetProps): ReactNode {
  const { currencyDigits } = useMembership().store;
  const { formatMoney } = useFormatters();
  const [adjustBalance] = useAdjustMemberBalanceMutation();
  return (
    <AdjustmentSheet
      {...props}
      field="balance"
      decimalDigits={currencyDigits}
      amountSchema={createAmountSchema(currencyDigits, { minAmount: 1 })}
      AmountInput={BalanceInput}
      formatAmount={formatMoney}
      onSubmit={(request) => adjustBalance(request).unwrap()}
    />
  );
}
