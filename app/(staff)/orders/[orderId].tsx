import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { OrderDetailScreen } from '@/src/features/orders/components/OrderDetailScreen';

export default function OrderRoute(): ReactNode {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  return (
    <PermissionGate anyOf={['orders.manage', 'accounts.edit', 'members.view']}>
      <OrderDetailScreen key={orderId} orderId={orderId} />
    </PermissionGate>
  );
}
