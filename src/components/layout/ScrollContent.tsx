import { useState, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, type DimensionValue, type RefreshControlProps } from 'react-native';
import { useScrollToFirstError } from '../../hooks/useScrollToFirstError';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { MAX_CONTENT_WIDTH, spacing, useTheme } from '../../theme';

/** Lets the last row scroll clear of a floating button and the home bar. */
export const SCROLL_END_PADDING = 112;

/** Pull to refresh. The spinner follows the gesture only, so a background poll moves nothing. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { color } = useTheme().tones.primary;
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.();
    setIsRefreshing(false);
  }

  return (
    onRefresh && (
      <RefreshControl refreshing={isRefreshing} tintColor={color} colors={[color]} onRefresh={handleRefresh} />
    )
  );
}

interface ScrollContentProps {
  maxWidth?: DimensionValue;
  children: ReactNode;
  onRefresh?(): unknown;
}

/** The scrolling body of a screen, with the page margin and the gap between cards. */
export function ScrollContent({ maxWidth = MAX_CONTENT_WIDTH, children, onRefresh }: ScrollContentProps): ReactNode {
  const scrollProps = useScrollToFocusedInput();
  useScrollToFirstError(scrollProps.ref);
  return (
    <ScrollView
      {...scrollProps}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, { maxWidth }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: SCROLL_END_PADDING,
  },
});
