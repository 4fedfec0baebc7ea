import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { StaffAndRolesScreen } from '@/src/features/staff/components/StaffAndRolesScreen';

export default function StaffAndRolesRoute(): ReactNode {
  return (
    <PermissionGate anyOf={['staff.manage']}>
      <StaffAndRolesScreen />
    </PermissionGate>
  );
}
