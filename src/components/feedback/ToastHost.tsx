import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createStyles, radius, shadows, spacing, useTheme } from '../../theme';
import { motion } from '../../theme/motion';
import { darkTheme, lightTheme, ThemeContext } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Column } from '../layout/Column';
import { HEADER_HEIGHT } from '../layout/Header';
import type { ToastTone } from './toast';

const TOAST_ICONS: Record<ToastTone, IconName> = { success: 'check-circle', warning: 'alert', error: 'alert-circle' };

function ToastMessage({ tone, message }: { tone: ToastTone; message: string | undefined }): ReactNode {
  const styles = useStyles();
  return (
    <Animated.View role="alert" entering={motion.fadeInFromTop} style={styles.toast}>
      <Icon name={TOAST_ICONS[tone]} color={tone} />
      <Column grow gap="sm">
        {message?.split('\n').map((paragraph, index) => (
          <AppText key={index} variant="label">
            {paragraph}
          </AppText>
        ))}
      </Column>
    </Animated.View>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastMessage tone="success" message={text1} />,
  warning: ({ text1, isVisible }) => isVisible && <ToastMessage tone="warning" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastMessage tone="error" message={text1} />,
};

/** Toasts appear under the header and ignore touches. They use the opposite theme, to stand out from the cards. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ThemeContext value={useTheme().isDark ? lightTheme : darkTheme}>
      <View style={styles.host}>
        <Toast
          config={toastConfig}
          topOffset={insets.top + HEADER_HEIGHT + spacing.xs}
          swipeable={false}
          // The library's own animation ignores the reduced motion setting.
          animationConfig={{ type: 'timing', duration: 0 }}
        />
      </View>
    </ThemeContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  host: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: {
    width: '92%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
}));
