import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { MarketingScreen } from '@/src/features/marketing/components/MarketingScreen';

export default function MarketingRoute(): ReactNode {
  return (
    <PermissionGate anyOf={['marketing.send']}>
      <MarketingScreen />
    </PermissionGate>
  );
}
