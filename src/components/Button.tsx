import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, useTheme, type ColorName, type Theme, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tinted' | 'neutral' | 'text';

export interface ButtonProps {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  tone?: Tone;
  isLoading?: boolean;
  disabled?: boolean;
  /** Share of a row's spare width. */
  grow?: number;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

function getButtonColors(
  { tones }: Theme,
  variant: ButtonVariant,
  tone: Tone,
): { backgroundColor: string; color: ColorName } {
  switch (variant) {
    case 'filled':
      return { backgroundColor: tones[tone].color, color: 'onFilled' };
    case 'tinted':
      return { backgroundColor: tones[tone].tint, color: tone };
    case 'neutral':
      return { backgroundColor: tones.neutral.tint, color: 'neutral' };
    case 'text':
      return { backgroundColor: 'transparent', color: tone };
  }
}

export function Button({
  label,
  icon,
  variant = 'filled',
  tone = 'primary',
  isLoading,
  disabled,
  grow,
  style,
  onPress,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const { backgroundColor, color } = disabled
    ? ({ backgroundColor: variant === 'text' ? 'transparent' : theme.tones.neutral.tint, color: 'textMuted' } as const)
    : getButtonColors(theme, variant, tone);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, grow !== undefined && styles.growingButton, { backgroundColor, flexGrow: grow }, style]}
      onPress={onPress}
    >
      {/* The label stays in the layout while loading, so that the button keeps its width. */}
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon name={icon} size={20} color={color} />}
        <AppText variant="bodyStrong" color={color} align="center" style={styles.label}>
          {label}
        </AppText>
      </View>
      {isLoading && (
        <ActivityIndicator
          aria-label={label}
          style={StyleSheet.absoluteFill}
          color={variant === 'filled' ? theme.colors.onFilled : theme.tones[tone].color}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  // Less padding lets a row of buttons fit a narrow screen without wrapping.
  growingButton: { paddingHorizontal: spacing.sm },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
