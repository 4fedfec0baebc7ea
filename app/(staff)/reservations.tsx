import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { ReservationsScreen } from '@/src/features/reservations/components/ReservationsScreen';

export default function ReservationsRoute(): ReactNode {
  return (
    <PermissionGate anyOf={['orders.manage']}>
      <ReservationsScreen />
    </PermissionGate>
  );
}
