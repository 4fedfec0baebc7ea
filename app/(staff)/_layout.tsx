import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { OrderAlerts } from '@/src/features/alerts/components/OrderAlerts';
import { MembershipContext } from '@/src/hooks/useMembership';
import { useSession } from '@/src/hooks/useSession';

export { ErrorBoundaryScreen as ErrorBoundary } from '@/src/components/feedback/ErrorBoundaryScreen';

export default function StaffLayout(): ReactNode {
  const membership = useSession()?.membership;
  if (!membership) {
    return null;
  }
  return (
    <MembershipContext value={membership}>
      {membership.role.permissions.includes('orders.manage') && <OrderAlerts />}
      {/* Sheets render in this host, so that they can read the membership. */}
      <Portal.Host>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
        </Stack>
      </Portal.Host>
    </MembershipContext>
  );
}
