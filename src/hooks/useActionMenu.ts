import { useActionSheet } from '@expo/react-native-action-sheet';
import { useTranslation } from 'react-i18next';
import { Dimensions, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_SHEET_WIDTH } from '../components/layout/Sheet';
import { radius, spacing, typography, useTheme } from '../theme';

export interface MenuAction {
  label: string;
  isDestructive?: boolean;
  onPress(): void;
}

/** Returns a function that shows the platform's action sheet. Entries that are `false` are omitted. */
export function useActionMenu(): (entries: (MenuAction | false)[], title?: string) => void {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const { showActionSheetWithOptions } = useActionSheet();
  return (entries, title) => {
    const actions = entries.filter((entry) => entry !== false);
    Keyboard.dismiss();
    showActionSheetWithOptions(
      {
        title,
        options: [...actions.map((action) => action.label), t('common.close')],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap((action, index) => (action.isDestructive ? [index] : [])),
        destructiveColor: tones.error.color,
        showSeparators: true,
        separatorStyle: { backgroundColor: colors.divider },
        textStyle: { ...typography.bodyStrong, color: colors.text },
        titleTextStyle: { ...typography.label, color: colors.textSecondary },
        containerStyle: {
          width: '100%',
          maxWidth: MAX_SHEET_WIDTH,
          maxHeight: Dimensions.get('window').height - insets.top - spacing.lg,
          marginHorizontal: 'auto',
          paddingTop: spacing.sm,
          paddingBottom: insets.bottom,
          borderTopLeftRadius: radius.sheet,
          borderTopRightRadius: radius.sheet,
          backgroundColor: colors.card,
        },
      },
      (index) => actions[index ?? actions.length]?.onPress(),
    );
  };
}
