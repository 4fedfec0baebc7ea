import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { ImportScreen } from '@/src/features/import/components/ImportScreen';

export default function ImportMenuRoute(): ReactNode {
  return (
    <PermissionGate anyOf={['menu.edit']}>
      <ImportScreen kind="menu" />
    </PermissionGate>
  );
}
