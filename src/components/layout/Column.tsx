import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of its parent. */
  grow?: boolean;
}

export function Column({ gap, align, grow, style, ...props }: ColumnProps): ReactNode {
  return <View style={[{ alignItems: align, gap: gap && spacing[gap] }, grow && { flex: 1 }, style]} {...props} />;
}
