import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useIsWide } from '../../hooks/useIsWide';
import { spacing } from '../../theme';
import { motion } from '../../theme/motion';

/** How many columns of `minColumnWidth` fit the window at the system's font size. */
export function useColumnCount(minColumnWidth: number): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.max(1, Math.floor(width / (minColumnWidth * fontScale)));
}

interface CardGridProps {
  /** Defaults to 2 in the wide layout, and otherwise 1. */
  columnCount?: number;
  children: ReactNode;
}

/** Cards in columns of equal width. A card moves to its new cell when an earlier one is added or removed. */
export function CardGrid({ columnCount, children }: CardGridProps): ReactNode {
  const defaultColumnCount = useIsWide() ? 2 : 1;
  // The percentage is rounded down, because a sum above 100 would wrap the last column.
  const widthPercent = Math.floor(10_000 / (columnCount ?? defaultColumnCount)) / 100;
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((card) => (
          <Animated.View key={card.key} layout={motion.move} style={[styles.cell, { width: `${widthPercent}%` }]}>
            {card}
          </Animated.View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
