import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { MembersScreen } from '@/src/features/members/components/MembersScreen';

export default function MembersRoute(): ReactNode {
  return (
    <PermissionGate anyOf={['members.view']}>
      <MembersScreen />
    </PermissionGate>
  );
}
