import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...props }: RowProps): ReactNode {
  return (
    <View
      style={[
        { flexDirection: 'row', alignItems: align, gap: spacing[gap], flexWrap: wrap ? 'wrap' : 'nowrap' },
        style,
      ]}
      {...props}
    />
  );
}
