import type { ReactNode } from 'react';
import type { Order } from '@/common/api/staffApi.generated';
import { CompleteUnpaidSheet } from './CompleteUnpaidSheet';
import { EndOrderSheet } from './EndOrderSheet';
import { PaymentSheet } from './PaymentSheet';
import { RefundSheet } from './RefundSheet';
import { VoiceCallSheet } from './VoiceCallSheet';
import { WriteOffSheet } from './WriteOffSheet';

export interface OrderSheetRequest {
  type:
    | 'payment'
    | 'paymentThenComplete'
    | 'completeUnpaid'
    | 'voiceCall'
    | 'rejected'
    | 'cancelled'
    | 'refund'
    | 'writeOff';
  order: Order;
}

/** The screen holds the open sheet, because a card can unmount when its order moves to another group. */
export function OrderSheets({
  request: { type, order },
  onChange,
}: {
  request: OrderSheetRequest;
  onChange(request: OrderSheetRequest | null): void;
}): ReactNode {
  const onClose = (): void => onChange(null);
  switch (type) {
    case 'payment':
    case 'paymentThenComplete':
      return <PaymentSheet order={order} completesOrder={type === 'paymentThenComplete'} onClose={onClose} />;
    case 'completeUnpaid':
      return (
        <CompleteUnpaidSheet
          order={order}
          onRecordPayment={() => onChange({ type: 'paymentThenComplete', order })}
          onClose={onClose}
        />
      );
    case 'voiceCall':
      return <VoiceCallSheet order={order} onClose={onClose} />;
    case 'refund':
      return <RefundSheet order={order} onClose={onClose} />;
    case 'writeOff':
      return <WriteOffSheet order={order} onClose={onClose} />;
    case 'rejected':
    case 'cancelled':
      return <EndOrderSheet order={order} status={type} onClose={onClose} />;
  }
}
