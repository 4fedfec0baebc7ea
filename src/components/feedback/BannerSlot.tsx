import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** The margins of a Banner that stands between a screen's header and its scrolling content. */
export function BannerSlot({ children }: { children: ReactNode }): ReactNode {
  return (
    <View aria-live="polite" style={styles.slot}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ slot: { paddingHorizontal: spacing.lg, paddingTop: spacing.md } });
