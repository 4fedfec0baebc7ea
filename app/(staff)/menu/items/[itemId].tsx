import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { ItemScreen } from '@/src/features/menu/components/ItemScreen';

export default function ItemRoute(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  return (
    <PermissionGate anyOf={['menu.edit']}>
      <ItemScreen key={itemId} itemId={itemId} />
    </PermissionGate>
  );
}
