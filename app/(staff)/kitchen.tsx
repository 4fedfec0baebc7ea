import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { SoundPrompt } from '@/src/features/alerts/components/SoundPrompt';
import { KitchenScreen } from '@/src/features/kitchen/components/KitchenScreen';

export default function KitchenRoute(): ReactNode {
  return (
    <PermissionGate anyOf={['orders.manage']}>
      <KitchenScreen banners={<SoundPrompt />} />
    </PermissionGate>
  );
}
