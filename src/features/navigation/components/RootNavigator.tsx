import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { POLLING_INTERVAL_MS } from '@/common/api/httpClient';
import { staffApi } from '@/common/api/staffApi.generated';
import { iconFont } from '@/src/components/Icon';
import { useSession } from '@/src/hooks/useSession';
import { restoreSession } from '@/src/state/authSlice';
import { useAppDispatch, useAppSelector } from '@/src/state/reduxStore';
import { StartupScreen } from './StartupScreen';

const useSessionSubscription = staffApi.endpoints.getSession.useQuerySubscription;

/** Offers one route group for each sign-in state: signed out, without a store, and on a store's staff. */
export function RootNavigator(): ReactNode {
  const dispatch = useAppDispatch();
  const { token, isRestored } = useAppSelector((state) => state.auth);
  const session = useSession();
  const [isFontLoaded, fontError] = useFonts(iconFont);
  useSessionSubscription(undefined, { skip: token === null, pollingInterval: POLLING_INTERVAL_MS });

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
