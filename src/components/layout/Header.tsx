import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from './Row';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's own screen, or a pane beside a list, has no back button. */
  isRoot?: boolean;
  /** Controls at the right of the header, usually `<IconButton isOnHeader />`. */
  headerActions?: ReactNode;
  onBack?(): void;
}

/** A screen that was opened by its URL has no history to return to. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function Header({ title, subtitle, isRoot, headerActions, onBack = navigateBack }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <Row style={styles.row}>
        {!isRoot && <IconButton isOnHeader icon="arrow-left" label={t('common.back')} onPress={onBack} />}
        <View style={[styles.titles, !isRoot && styles.titlesAfterButton]}>
          <AppText role="heading" variant="title" color="onHeader" numberOfLines={1}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="onHeader" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {headerActions}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { backgroundColor: colors.header },
  row: { minHeight: 72, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titles: { flex: 1 },
  titlesAfterButton: { marginLeft: spacing.xs },
}));
