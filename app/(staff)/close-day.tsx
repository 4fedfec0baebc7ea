import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { CloseDayScreen } from '@/src/features/dayClosing/components/CloseDayScreen';

export default function CloseDayRoute(): ReactNode {
  return (
    <PermissionGate anyOf={['accounts.edit']}>
      <CloseDayScreen />
    </PermissionGate>
  );
}
