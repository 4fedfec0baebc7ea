import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { InfoSettingsScreen } from '@/src/features/store/components/settings/InfoSettingsScreen';

export default function InfoSettingsRoute(): ReactNode {
  return (
    <PermissionGate anyOf={['staff.manage']}>
      <InfoSettingsScreen />
    </PermissionGate>
  );
}
