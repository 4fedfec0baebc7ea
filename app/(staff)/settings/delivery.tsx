import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { DeliverySettingsScreen } from '@/src/features/store/components/settings/DeliverySettingsScreen';

export default function DeliverySettingsRoute(): ReactNode {
  return (
    <PermissionGate anyOf={['staff.manage']}>
      <DeliverySettingsScreen />
    </PermissionGate>
  );
}
