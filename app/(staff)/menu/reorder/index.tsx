import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { ReorderCategoriesScreen } from '@/src/features/menu/components/ReorderScreens';

export default function ReorderCategoriesRoute(): ReactNode {
  return (
    <PermissionGate anyOf={['menu.edit']}>
      <ReorderCategoriesScreen />
    </PermissionGate>
  );
}
