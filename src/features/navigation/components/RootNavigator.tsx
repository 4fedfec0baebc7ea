import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { POLLING_INTERVAL_MS } from '@/common/api/httpClient';
import { staffApi } from '@/common/api/staffApi.generated';
import { useAdapters } from '@/src/adapters/adapters';
import { iconFont } from '@/src/components/Icon';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useSession } from '@/src/hooks/useSession';
import { restoreSession } from '@/src/state/authSlice';
import { useAppDispatch, useAppSelector } from '@/src/state/reduxStore';
import { startSyncListeners } from '@/src/state/syncThunks';
import { StartupScreen } from './StartupScreen';

// The health probe reports only its own transitions, so this poll ends an outage that was too short for it to see.
const OFFLINE_POLLING_INTERVAL_MS = 3000;

const useSessionSubscription = staffApi.endpoints.getSession.useQuerySubscription;

/** Offers one route group for each sign-in state: signed out, without a store, and on a store's staff. */
export function RootNavigator(): ReactNode {
  const dispatch = useAppDispatch();
  const { serverUrl } = useAdapters();
  const { token, isRestored } = useAppSelector((state) => state.auth);
  const session = useSession();
  const [isFontLoaded, fontError] = useFonts(iconFont);
  const pollingInterval = useIsOffline() ? OFFLINE_POLLING_INTERVAL_MS : POLLING_INTERVAL_MS;
  useSessionSubscription(undefined, { skip: token === null, pollingInterval });

  useEffect(() => dispatch(startSyncListeners(serverUrl)), [dispatch, serverUrl]);

  useEffect(() => {
    void dispatch(restoreSession());
    hideSplashScreen();
  }, [dispatch]);

  if (!isRestored || !(isFontLoaded || fontError)) {
    return <StartupScreen />;
  }
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={Boolean(session?.membership)}>
        <Stack.Screen name="(staff)" />
      </Stack.Protected>
      <Stack.Protected guard={session?.membership === null}>
        <Stack.Screen name="(setup)" />
      </Stack.Protected>
      <Stack.Protected guard={!session}>
        <Stack.Screen name="(auth)/sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
