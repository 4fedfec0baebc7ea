import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { ManualOrderScreen } from '@/src/features/manualOrder/components/ManualOrderScreen';
import { PaymentSheet } from '@/src/features/orders/components/PaymentSheet';

export default function NewOrderRoute(): ReactNode {
  return (
    <PermissionGate anyOf={['orders.manage']}>
      <ManualOrderScreen PaymentSheet={PaymentSheet} />
    </PermissionGate>
  );
}
