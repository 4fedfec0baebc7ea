import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { TableBillsScreen } from '@/src/features/orders/components/TableBillsScreen';

export default function TableBillsRoute(): ReactNode {
  return (
    <PermissionGate anyOf={['orders.manage']}>
      <TableBillsScreen />
    </PermissionGate>
  );
}
