import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Linking, StyleSheet, View } from 'react-native';
import { Banner } from '@/src/components/feedback/Banner';
import { radius } from '@/src/theme';
import type { CodeScannerProps } from '../adapters';

export function CodeScanner({ onScan }: CodeScannerProps): ReactNode {
  const { t } = useTranslation();
  const [permission, requestPermission, refreshPermission] = useCameraPermissions({ request: true });
  const lastText = useRef<string>(null);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void refreshPermission());
    return () => subscription.remove();
  }, [refreshPermission]);

  // The camera reports a code on every frame in which it is visible.
  function handleScan({ data }: { data: string }): void {
    if (data !== lastText.current) {
      lastText.current = data;
      onScan(data);
    }
  }

  if (permission && !permission.granted) {
    const action = permission.canAskAgain
      ? { label: t('common.allow'), onPress: requestPermission }
      : { label: t('common.openSettings'), onPress: () => Linking.openSettings() };
    return <Banner icon="camera-off-outline" message={t('common.cameraDenied')} action={action} />;
  }
  return (
    <View style={styles.frame}>
      {permission && (
        <CameraView
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={handleScan}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 220, borderRadius: radius.card, overflow: 'hidden' },
});
