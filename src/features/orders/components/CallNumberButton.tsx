import type { ReactNode } from 'react';
import type { Order } from '@/common/api/staffApi.generated';
import { Button } from '@/src/components/Button';
import { useMembership } from '@/src/hooks/useMembership';
import { enqueueVoiceCall } from '@/src/services/voice/voiceCalls';
import type { OrderSheetRequest } from './OrderSheets';

export function CallNumberButton({
  order,
  label,
  onOpenSheet,
}: {
  order: Order;
  label: string;
  onOpenSheet(request: OrderSheetRequest): void;
}): ReactNode {
  const { store } = useMembership();
  if (order.status !== 'ready' || order.mode === 'delivery' || !store.voiceEnabled) {
    return null;
  }

  function callNumber(): void {
    enqueueVoiceCall(order.number, store.voiceRepeatCount);
    onOpenSheet({ type: 'voiceCall', order });
  }

  return <Button grow={1} variant="tinted" icon="volume-high" label={label} onPress={callNumber} />;
}
