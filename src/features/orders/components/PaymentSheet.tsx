import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/common/api/requestError';
import { usePayOrderByBalanceMutation, type Order, type PaymentMethod } from '@/common/api/staffApi.generated';
import { formatOrderNumber } from '@/common/formatters';
import { AppText } from '@/src/components/AppText';
import { showErrorToast } from '@/src/components/feedback/toast';
import { SwitchRow } from '@/src/components/form/SwitchRow';
import { MemberCodeField } from '@/src/components/members/MemberCodeField';
import {
  EXTERNAL_PAYMENT_METHODS,
  PAYMENT_METHODS,
  PaymentMethodTiles,
} from '@/src/components/orders/PaymentMethodTiles';
import { isPayable } from '@/src/components/orders/paymentState';
import { useHasPermission } from '@/src/hooks/useMembership';
import { useOrderActions } from '@/src/hooks/useOrderActions';
import { useLatestOrderLookup } from '@/src/hooks/useOrders';
import type { IdempotencyHeader } from '@/src/hooks/useSubmit';
import { useBalanceOption } from '../hooks/useBalanceOption';
import { AmountDueSheet } from './AmountDueSheet';

interface PaymentSheetProps {
  order: Order;
  completesOrder?: boolean;
  onPayLater?(): void;
  onClose(): void;
}

export function PaymentSheet({ order, completesOrder, onPayLater, onClose }: PaymentSheetProps): ReactNode {
  const { t } = useTranslation();
  const canViewMembers = useHasPermission('members.view');
  const { recordPayment, changeStatus } = useOrderActions();
  const [payOrderByBalance] = usePayOrderByBalanceMutation();
  const getLatestOrder = useLatestOrderLookup();
  const latestOrder = getLatestOrder(order);
  const unpayableMessage = t(latestOrder.paid ? 'errors.ORDER_ALREADY_PAID' : 'errors.ORDER_NOT_PAYABLE');
  const balanceOption = useBalanceOption(order);
  const [paymentMethod, setPaymentMethod] = useState<PaymentMethod>('cash');
  const [memberCode, setMemberCode] = useState('');
  const [refusedCode, setRefusedCode] = useState<string>();
  const [isIdentityConfirmed, setIsIdentityConfirmed] = useState(false);
  const requiresProof = paymentMethod === 'balance' && balanceOption?.requiresProof;
  const isProofMissing = requiresProof && !isIdentityConfirmed && memberCode.trim() === '';

  async function confirmPayment(idempotencyHeader: IdempotencyHeader): Promise<void> {
    if (paymentMethod === 'balance') {
      const body = isIdentityConfirmed ? { isIdentityConfirmed } : { memberCode: memberCode.trim() || undefined };
      await payOrderByBalance({ ...idempotencyHeader, orderId: order.id, body }).unwrap();
    } else {
      await recordPayment(order, paymentMethod);
    }
    if (completesOrder) {
      await changeStatus(order, 'completed');
    }
  }

  return (
    <AmountDueSheet
      dueLabel={t('orders.payment.due', { number: formatOrderNumber(order.number) })}
      total={order.total}
      paymentMethod={paymentMethod}
      isConfirmDisabled={isProofMissing}
      unpayableMessage={isPayable(latestOrder) ? undefined : unpayableMessage}
      onPayLater={onPayLater}
      onConfirm={confirmPayment}
      onError={(error) =>
        hasErrorCode(error, 'PAYER_CODE_INVALID') ? setRefusedCode(memberCode) : showErrorToast(error)
      }
      onClose={onClose}
    >
      <PaymentMethodTiles<PaymentMethod>
        methods={balanceOption ? PAYMENT_METHODS : EXTERNAL_PAYMENT_METHODS}
        disabledMethod={balanceOption?.isAvailable ? undefined : 'balance'}
        value={paymentMethod}
        onChange={setPaymentMethod}
      />
      {balanceOption && (
        <AppText variant="detail" color="textSecondary">
          {balanceOption.message}
        </AppText>
      )}
      {requiresProof && (
        <MemberCodeField
          value={memberCode}
          errorMessage={memberCode === refusedCode && !isIdentityConfirmed ? t('errors.PAYER_CODE_INVALID') : undefined}
          onChangeText={setMemberCode}
        />
      )}
      {requiresProof && canViewMembers && (
        <SwitchRow
          label={t('orders.balance.confirmIdentity')}
          description={t('orders.balance.confirmIdentityHint')}
          value={isIdentityConfirmed}
          onChange={setIsIdentityConfirmed}
        />
      )}
    </AmountDueSheet>
  );
}
