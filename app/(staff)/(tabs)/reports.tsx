import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { ReportsScreen } from '@/src/features/reports/components/ReportsScreen';

export default function ReportsRoute(): ReactNode {
  return (
    <PermissionGate anyOf={['reports.view']}>
      <ReportsScreen />
    </PermissionGate>
  );
}
