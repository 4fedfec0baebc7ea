import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { HoursSettingsScreen } from '@/src/features/store/components/settings/HoursSettingsScreen';

export default function HoursSettingsRoute(): ReactNode {
  return (
    <PermissionGate anyOf={['staff.manage']}>
      <HoursSettingsScreen />
    </PermissionGate>
  );
}
