import { createContext, use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useDismissKey } from '../../hooks/useDismissKey';
import { radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FocusTrapView } from '../layout/FocusTrapView';
import { Overlay, OverlayHost } from '../layout/Overlay';
import { Row } from '../layout/Row';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type ConfirmRequest = ConfirmOptions & { onAnswer(isConfirmed: boolean): void };

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that shows a dialog and resolves to whether it was confirmed. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm requires a ConfirmProvider');
  }
  return confirm;
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmRequest): ReactNode {
  const { t } = useTranslation();
  useDismissKey(() => onAnswer(false));
  return (
    <Overlay>
      <Dialog visible style={styles.dialog} onDismiss={() => onAnswer(false)}>
        <FocusTrapView role="alertdialog" aria-modal aria-label={title} style={styles.content}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
          <Row wrap style={styles.buttons}>
            <Button
              grow={1}
              variant="neutral"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => onAnswer(false)}
            />
            <Button
              grow={1}
              tone={isDestructive ? 'error' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
          </Row>
        </FocusTrapView>
      </Dialog>
    </Overlay>
  );
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  function confirm(options: ConfirmOptions): Promise<boolean> {
    return new Promise((resolve) => {
      const onAnswer = (isConfirmed: boolean): void => {
        setRequest(null);
        resolve(isConfirmed);
      };
      setRequest({ ...options, onAnswer });
    });
  }

  return (
    <ConfirmContext value={confirm}>
      <OverlayHost>
        {/* The inner host puts sheets under the dialog. */}
        <OverlayHost>{children}</OverlayHost>
        {request && <ConfirmDialog {...request} />}
      </OverlayHost>
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '90%', maxWidth: 420, alignSelf: 'center', marginHorizontal: 0, borderRadius: radius.sheet },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  buttons: { marginTop: spacing.md },
});
