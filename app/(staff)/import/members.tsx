import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { ImportScreen } from '@/src/features/import/components/ImportScreen';

export default function ImportMembersRoute(): ReactNode {
  return (
    <PermissionGate anyOf={['members.adjust']}>
      <ImportScreen kind="members" />
    </PermissionGate>
  );
}
