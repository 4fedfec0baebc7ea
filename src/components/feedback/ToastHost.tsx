import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createStyles, radius, shadows, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Row } from '../layout/Row';
import type { ToastTone } from './toast';

const TOAST_ICONS: Record<ToastTone, IconName> = { success: 'check-circle', warning: 'alert', error: 'alert-circle' };

function ToastMessage({ tone, message }: { tone: ToastTone; message: string | undefined }): ReactNode {
  const styles = useStyles();
  return (
    <Row role="alert" gap="md" style={styles.toast}>
      <Icon name={TOAST_ICONS[tone]} color={tone} />
      <AppText grow variant="label">
        {message}
      </AppText>
    </Row>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastMessage tone="success" message={text1} />,
  warning: ({ text1, isVisible }) => isVisible && <ToastMessage tone="warning" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastMessage tone="error" message={text1} />,
};

/** Toasts ignore touches, so that the header's controls stay usable under them. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast config={toastConfig} topOffset={insets.top + spacing.md} swipeable={false} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  host: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: {
    width: '92%',
    maxWidth: 480,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
