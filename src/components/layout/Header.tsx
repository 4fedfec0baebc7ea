import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from './Row';

/** Without the status bar. */
export const HEADER_HEIGHT = 72;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's own screen, or a pane beside a list, has no back button. */
  isRoot?: boolean;
  /** A decoration in front of a root screen's title. */
  headerIcon?: IconName;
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

export function Header({
  title,
  subtitle,
  isRoot,
  headerIcon,
  headerActions,
  onBack = navigateBack,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <Row style={styles.row}>
        {!isRoot && <IconButton isOnHeader icon="arrow-left" label={t('common.back')} onPress={onBack} />}
        {headerIcon && (
          <View style={styles.icon}>
            <Icon name={headerIcon} color="onHeader" />
          </View>
        )}
        <View style={[styles.titles, (!isRoot || headerIcon) && styles.titlesAfterIcon]}>
          <AppText role="heading" variant="title" color="onHeader" maxFontSizeMultiplier={1.15} numberOfLines={1}>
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
  row: { minHeight: HEADER_HEIGHT, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  icon: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.headerControl,
  },
  titles: { flex: 1 },
  titlesAfterIcon: { marginLeft: spacing.xs },
}));
