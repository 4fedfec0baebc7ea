import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { MenuScreen } from '@/src/features/menu/components/MenuScreen';

export default function MenuRoute(): ReactNode {
  return (
    <PermissionGate anyOf={['menu.edit']}>
      <MenuScreen />
    </PermissionGate>
  );
}
