import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { OrderSearchScreen } from '@/src/features/orders/components/OrderSearchScreen';

export default function OrderSearchRoute(): ReactNode {
  return (
    <PermissionGate anyOf={['orders.manage', 'accounts.edit', 'members.view']}>
      <OrderSearchScreen />
    </PermissionGate>
  );
}
