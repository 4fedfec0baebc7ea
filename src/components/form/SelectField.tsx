import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { createStyles, useTheme } from '../../theme';
import { AppText } from '../AppText';
import type { Option } from '../Chips';
import { Icon } from '../Icon';
import { Column } from '../layout/Column';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';

interface SelectFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** For long lists of options; use Chips for a few. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  grow,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  // iOS draws a picker as a wheel, which opens under the field. Other platforms draw their own drop-down.
  const isWheel = Platform.OS === 'ios';

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  const picker = (
    <Picker
      // The native pickers ignore aria-label.
      accessibilityLabel={fieldProps.label}
      prompt={fieldProps.label}
      selectedValue={value}
      dropdownIconColor={colors.textSecondary}
      style={!isWheel && styles.dropDown}
      itemStyle={styles.wheelItem}
      onValueChange={(selectedValue) => onChange(selectedValue)}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
  if (!isWheel) {
    return (
      <Field grow={grow} {...fieldProps}>
        {picker}
      </Field>
    );
  }
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <Column grow={grow}>
      <Field {...fieldProps} isFocused={isExpanded}>
        <Touchable
          aria-label={fieldProps.label}
          aria-valuetext={selectedLabel}
          aria-expanded={isExpanded}
          style={styles.toggle}
          onPress={toggleWheel}
        >
          <AppText grow numberOfLines={1}>
            {selectedLabel}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
        </Touchable>
      </Field>
      {isExpanded && picker}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dropDown: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    borderWidth: 0,
    fontFamily: 'System',
    fontSize: 16,
    color: colors.text,
    backgroundColor: colors.card,
  },
  wheelItem: { fontSize: 18, color: colors.text },
  toggle: { flex: 1, minHeight: 46, flexDirection: 'row', alignItems: 'center' },
}));
