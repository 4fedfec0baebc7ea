import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDismissKey } from '../../hooks/useDismissKey';
import { createStyles, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { useConfirmDiscard } from '../feedback/ConfirmProvider';
import { IconButton } from '../IconButton';
import { Row } from './Row';

const MAX_SHEET_WIDTH = 560;

/** A text field inside a sheet needs the sheet's own input, which moves the sheet above the keyboard. */
export const IsInSheetContext = createContext(false);

interface SheetProps {
  title: string;
  /** Asks before the sheet is dismissed. */
  hasUnsavedChanges?: boolean;
  /** Buttons in a row under the content. */
  footer?: ReactNode;
  children: ReactNode;
  onClose(): void;
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

function SheetBackground(): ReactNode {
  return <View style={useStyles().background} />;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, hasUnsavedChanges, footer, children, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const confirmDiscard = useConfirmDiscard();

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      onClose();
    }
  }

  useDismissKey(requestClose);

  return (
    <Portal>
      <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
        <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={requestClose} />
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel=""
          enablePanDownToClose={!hasUnsavedChanges}
          keyboardBlurBehavior="restore"
          topInset={insets.top + spacing.lg}
          style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: spacing.lg + insets.bottom }]}>
              <Row style={styles.titleRow}>
                <AppText grow role="heading" variant="title">
                  {title}
                </AppText>
                <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
              </Row>
              <IsInSheetContext value>{children}</IsInSheetContext>
              {footer ? <Row wrap>{footer}</Row> : null}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.inputBorder,
    opacity: 0.4,
  },
  content: { gap: spacing.md, paddingHorizontal: 20 },
  titleRow: { marginRight: -spacing.md, marginBottom: -spacing.xs },
}));
