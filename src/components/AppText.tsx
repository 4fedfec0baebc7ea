import type { ReactNode, Ref } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { resolveColor, typography, useTheme, type ColorName, type TextVariant } from '../theme';

interface AppTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Takes the remaining width of a row. */
  grow?: boolean;
}

export function AppText({ variant = 'body', color = 'text', align, grow, style, ...props }: AppTextProps): ReactNode {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      style={[typography[variant], { color: resolveColor(theme, color), textAlign: align }, grow && { flex: 1 }, style]}
      {...props}
    />
  );
}
