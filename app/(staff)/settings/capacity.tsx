import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { CapacitySettingsScreen } from '@/src/features/store/components/settings/CapacitySettingsScreen';

export default function CapacitySettingsRoute(): ReactNode {
  return (
    <PermissionGate anyOf={['staff.manage']}>
      <CapacitySettingsScreen />
    </PermissionGate>
  );
}
