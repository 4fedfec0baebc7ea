import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide } from '../../hooks/useIsWide';
import { createStyles, MIN_TOUCH_SIZE, spacing, useTheme } from '../../theme';
import { Button, type ButtonProps } from '../Button';
import { SyncBanner } from '../feedback/SyncBanner';
import { ActionBar } from './ActionBar';
import { FloatingButton } from './FloatingButton';
import { Header, type HeaderProps } from './Header';
import { KeyboardAvoidingPage } from './KeyboardAvoidingPage';

interface ScreenProps extends HeaderProps {
  /** Fixed under the header, such as a ChipBar. */
  toolbar?: ReactNode;
  /** A floating button on a phone, and a header button in the wide layout. */
  primaryAction?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
  /** Buttons fixed at the bottom. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  toolbar,
  primaryAction,
  footer,
  children,
  headerActions,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isDark } = useTheme();
  const isWide = useIsWide();
  // The tab bar already clears the home bar under a root screen.
  const floatingPosition = {
    right: spacing.lg + insets.right,
    bottom: spacing.lg + (headerProps.isRoot ? 0 : insets.bottom),
  };
  return (
    // The keyboard may cover the footer's padding for the home bar.
    <KeyboardAvoidingPage keyboardVerticalOffset={footer ? -insets.bottom : 0} style={styles.screen}>
      <Header
        {...headerProps}
        headerActions={
          <>
            {headerActions}
            {primaryAction && isWide && (
              <Button
                icon="plus"
                variant={isDark ? 'filled' : 'text'}
                style={[styles.headerButton, !isDark && styles.lightHeaderButton]}
                {...primaryAction}
              />
            )}
          </>
        }
      />
      <View style={[styles.content, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        {toolbar}
        <SyncBanner />
        {children}
        {primaryAction && !isWide && <FloatingButton style={floatingPosition} {...primaryAction} />}
      </View>
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </KeyboardAvoidingPage>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1 },
  headerButton: { minHeight: MIN_TOUCH_SIZE },
  lightHeaderButton: { backgroundColor: colors.card },
}));
