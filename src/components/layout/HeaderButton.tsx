import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, useTheme } from '../../theme';
import { IconButton } from '../IconButton';

/** A header's IconButton, replaced by a spinner while its action runs. */
export function HeaderButton({
  isLoading,
  ...props
}: ComponentProps<typeof IconButton> & { isLoading: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return isLoading ? (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.onHeader} style={styles.spinner} />
  ) : (
    <IconButton isOnHeader {...props} />
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE } });
