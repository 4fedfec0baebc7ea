import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Column } from '../layout/Column';
import { Touchable } from '../Touchable';

type SelectionRole = 'radio' | 'checkbox';

const ICONS: Record<SelectionRole, { checked: IconName; unchecked: IconName }> = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
};

interface SelectionRowProps {
  role: SelectionRole;
  title: string;
  subtitle?: string;
  trailingText?: string;
  isChecked: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function SelectionRow({
  role,
  title,
  subtitle,
  trailingText,
  isChecked,
  disabled,
  onPress,
}: SelectionRowProps): ReactNode {
  return (
    <Touchable role={role} aria-checked={isChecked} disabled={disabled} style={styles.row} onPress={onPress}>
      <Icon
        name={isChecked ? ICONS[role].checked : ICONS[role].unchecked}
        size={24}
        color={isChecked ? 'primary' : 'inputBorder'}
      />
      <Column grow>
        <AppText variant={subtitle === undefined ? 'body' : 'bodyStrong'} color={disabled ? 'textMuted' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailingText !== undefined && (
        <AppText variant="detail" color="textSecondary">
          {trailingText}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
