import { Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { OverlayHost } from '@/src/components/layout/Overlay';
import { OrderAlerts } from '@/src/features/alerts/components/OrderAlerts';
import { ReservationAlerts } from '@/src/features/alerts/components/ReservationAlerts';
import { QueueSheet } from '@/src/features/sync/components/QueueSheet';
import { useChangeSocket } from '@/src/features/sync/hooks/useChangeSocket';
import { MembershipContext } from '@/src/hooks/useMembership';
import { useSession } from '@/src/hooks/useSession';
import { configureAudioMode } from '@/src/services/sound/alertSound';

export { ErrorBoundaryScreen as ErrorBoundary } from '@/src/components/feedback/ErrorBoundaryScreen';

export default function StaffLayout(): ReactNode {
  const membership = useSession()?.membership;
  useChangeSocket();
  useEffect(() => void configureAudioMode(), []);
  if (!membership) {
    return null;
  }
  return (
    <MembershipContext value={membership}>
      {membership.role.permissions.includes('orders.manage') && (
        <>
          <OrderAlerts />
          <ReservationAlerts />
        </>
      )}
      {/* Sheets render in this host, so that they can read the membership. */}
      <OverlayHost>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
        </Stack>
        <QueueSheet />
      </OverlayHost>
    </MembershipContext>
  );
}
