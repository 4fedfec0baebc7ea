import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDismissKey } from '../../hooks/useDismissKey';
import { useScrollToFirstError } from '../../hooks/useScrollToFirstError';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { createStyles, MAX_CONTENT_WIDTH, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { useConfirmDiscard } from '../feedback/ConfirmProvider';
import { IconButton } from '../IconButton';
import { FocusTrapView } from './FocusTrapView';
import { Overlay } from './Overlay';
import { Row } from './Row';

/** The width of the cards in a centered column. */
export const MAX_SHEET_WIDTH = MAX_CONTENT_WIDTH - 2 * spacing.lg;

/** A text field inside a sheet needs the sheet's own input, which moves the sheet above the keyboard. */
export const IsInSheetContext = createContext(false);

interface SheetProps {
  title: string;
  /** Asks before the sheet is dismissed. */
  hasUnsavedChanges?: boolean;
  /** Buttons in a row, fixed under the scrolling content. */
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
  // The sheet sizes itself from the scrolling content, so that content reserves the space that the footer covers.
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollProps = useScrollToFocusedInput(footer ? footerHeight : 0);
  useScrollToFirstError(scrollProps.ref);
  const bottomPadding = spacing.lg + insets.bottom;

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      onClose();
    }
  }

  useDismissKey(requestClose);

  return (
    <Overlay>
      <FocusTrapView
        collapsable={false}
        role="dialog"
        aria-modal
        aria-label={title}
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={requestClose}
      >
        <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={requestClose} />
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel=""
          enablePanDownToClose={!hasUnsavedChanges}
          // Over-drag adds padding under the screen, which a browser scrolls into view when an input takes the focus.
          enableOverDrag={false}
          overDragResistanceFactor={0}
          keyboardBlurBehavior="restore"
          topInset={insets.top + spacing.lg}
          style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" {...scrollProps}>
            <View style={[styles.content, { paddingBottom: footer ? footerHeight : bottomPadding }]}>
              <Row style={styles.titleRow}>
                <AppText grow role="heading" variant="title">
                  {title}
                </AppText>
                <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
              </Row>
              <IsInSheetContext value>{children}</IsInSheetContext>
            </View>
          </BottomSheetScrollView>
          {footer ? (
            <Row
              wrap
              style={[styles.footer, { marginTop: -footerHeight, paddingBottom: bottomPadding }]}
              onLayout={({ nativeEvent }) => setFooterHeight(Math.round(nativeEvent.layout.height))}
            >
              {footer}
            </Row>
          ) : null}
        </BottomSheet>
      </FocusTrapView>
    </Overlay>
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
  footer: { paddingHorizontal: 20, paddingTop: spacing.md, backgroundColor: colors.card },
  titleRow: { marginRight: -spacing.md, marginBottom: -spacing.xs },
}));
