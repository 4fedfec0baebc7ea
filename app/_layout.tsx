import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ConfirmProvider } from '@/src/components/feedback/ConfirmProvider';
import { ToastHost } from '@/src/components/feedback/ToastHost';
import { RootNavigator } from '@/src/features/navigation/components/RootNavigator';
import { ThemeProvider } from '@/src/theme/ThemeProvider';

export { ErrorBoundaryScreen as ErrorBoundary } from '@/src/components/feedback/ErrorBoundaryScreen';

void preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <ThemeProvider>
        <ActionSheetProvider>
          <ConfirmProvider>
            <RootNavigator />
          </ConfirmProvider>
        </ActionSheetProvider>
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
