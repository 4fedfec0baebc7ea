import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { Column } from '@/src/components/layout/Column';
import { Touchable } from '@/src/components/Touchable';
import { spacing } from '@/src/theme';

const CONTROL_ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const;

interface SelectableRowProps {
  role: keyof typeof CONTROL_ICONS;
  title: string;
  subtitle: string;
  trailingText?: string;
  isChecked: boolean;
  onPress(): void;
}

export function SelectableRow({
  role,
  title,
  subtitle,
  trailingText,
  isChecked,
  onPress,
}: SelectableRowProps): ReactNode {
  return (
    <Touchable role={role} aria-checked={isChecked} style={styles.row} onPress={onPress}>
      <Icon
        name={CONTROL_ICONS[role][isChecked ? 'checked' : 'unchecked']}
        size={24}
        color={isChecked ? 'primary' : 'textMuted'}
      />
      <Column grow>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {subtitle}
        </AppText>
      </Column>
      {trailingText !== undefined && (
        <AppText variant="amount" color={isChecked ? 'primary' : 'textSecondary'}>
          {trailingText}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
