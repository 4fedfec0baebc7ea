import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { AuditLogScreen } from '@/src/features/audit/components/AuditLogScreen';

export default function AuditLogRoute(): ReactNode {
  return (
    <PermissionGate anyOf={['staff.manage']}>
      <AuditLogScreen />
    </PermissionGate>
  );
}
