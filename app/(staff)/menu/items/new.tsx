import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { ItemScreen } from '@/src/features/menu/components/ItemScreen';

export default function NewItemRoute(): ReactNode {
  const { categoryId } = useLocalSearchParams<{ categoryId?: string }>();
  return (
    <PermissionGate anyOf={['menu.edit']}>
      <ItemScreen categoryId={categoryId} />
    </PermissionGate>
  );
}
