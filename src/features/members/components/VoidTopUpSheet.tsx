import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVoidTopUpMutation, type BalanceTransaction } from '@/common/api/staffApi.generated';
import { showToast } from '@/src/components/feedback/toast';
import { ReasonSheet } from '@/src/components/form/ReasonSheet';
import { PaymentMethodField } from '@/src/components/orders/PaymentMethodField';
import { useFormatters } from '@/src/hooks/useFormatters';
import type { MemberActionSheetProps } from './memberActionSheetProps';

export function VoidTopUpSheet({
  member,
  topUp,
  onClose,
}: MemberActionSheetProps & { topUp: BalanceTransaction }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [voidTopUp] = useVoidTopUpMutation();
  const [paymentMethod, setPaymentMethod] = useState(topUp.paymentMethod ?? 'cash');
  const amount = formatMoney(topUp.amount);
  return (
    <ReasonSheet
      title={t('members.void.title')}
      message={t(topUp.bonus > 0 ? 'members.void.messageWithBonus' : 'members.void.message', {
        name: member.name,
        amount,
        bonus: formatMoney(topUp.bonus),
      })}
      confirmLabel={t('members.void.submit')}
      suggestions={[t('members.void.reasons.wrongAmount'), t('members.void.reasons.wrongMember')]}
      onSubmit={async (reason, idempotencyHeader) => {
        await voidTopUp({
          ...idempotencyHeader,
          memberId: member.id,
          topUpId: topUp.id,
          body: { paymentMethod, reason },
        }).unwrap();
        showToast(t('members.void.done', { amount }));
      }}
      onClose={onClose}
    >
      <PaymentMethodField label={t('members.returnedBy')} value={paymentMethod} onChange={setPaymentMethod} />
    </ReasonSheet>
  );
}
