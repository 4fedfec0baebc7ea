import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { MemberDetailScreen } from '@/src/features/members/components/MemberDetailScreen';

export default function MemberRoute(): ReactNode {
  const { memberId } = useLocalSearchParams<{ memberId: string }>();
  return (
    <PermissionGate anyOf={['members.view']}>
      <MemberDetailScreen key={memberId} memberId={memberId} />
    </PermissionGate>
  );
}
