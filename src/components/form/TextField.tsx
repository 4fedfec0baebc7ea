import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { createStyles, spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IsInSheetContext } from '../layout/Sheet';
import { Field, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  icon?: IconName;
  /** Shown after the value, unless `trailing` is given. */
  unit?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  grow,
  icon,
  unit,
  trailing = unit !== undefined && (
    <AppText variant="label" color="textMuted">
      {unit}
    </AppText>
  ),
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { SheetTextInput } = useAdapters();
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      errorMessage={errorMessage}
      grow={grow}
      isFocused={isFocused}
    >
      {icon && <Icon name={icon} color="textMuted" />}
      <Input
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={1.6}
        // iOS shows this button above number and phone pads, which have no return key.
        inputAccessoryViewButtonLabel={t('common.done')}
        style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {trailing}
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The surrounding Field shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
