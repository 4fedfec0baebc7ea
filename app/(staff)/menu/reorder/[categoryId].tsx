import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { ReorderItemsScreen } from '@/src/features/menu/components/ReorderScreens';

export default function ReorderItemsRoute(): ReactNode {
  const { categoryId } = useLocalSearchParams<{ categoryId: string }>();
  return (
    <PermissionGate anyOf={['menu.edit']}>
      <ReorderItemsScreen categoryId={categoryId} />
    </PermissionGate>
  );
}
