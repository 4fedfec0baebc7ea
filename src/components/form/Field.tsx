import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, View, type Text } from 'react-native';
import { registerErrorElement } from '../../hooks/useScrollToFirstError';
import { createStyles, radius, spacing } from '../../theme';
import { AppText } from '../AppText';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
  /** Takes an equal share of a row. */
  grow?: boolean;
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const textRef = useRef<Text>(null);
  useEffect(() => (message && textRef.current ? registerErrorElement(textRef.current) : undefined), [message]);
  // Only a browser announces the alert role by itself.
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  return message ? (
    <AppText ref={textRef} role="alert" variant="detail" color="error">
      {message}
    </AppText>
  ) : null;
}

/** The label, border, hint and error message that every input shares. */
export function Field({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  grow,
  isFocused,
  children,
}: FieldProps & { isFocused?: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.field, grow && styles.grow]}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View style={[styles.frame, isFocused && styles.focusedFrame, errorMessage !== undefined && styles.invalidFrame]}>
        {children}
      </View>
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? (
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  field: { gap: 6 },
  grow: { flex: 1 },
  frame: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focusedFrame: {
    borderColor: tones.primary.color,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: tones.primary.color,
  },
  invalidFrame: { borderColor: tones.error.color, outlineColor: tones.error.color },
}));
