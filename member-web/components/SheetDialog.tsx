import { mdiClose } from '@mdi/js';
import { useId, useLayoutEffect, useRef, type ReactNode, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import styles from './SheetDialog.module.css';

export interface SheetContentProps {
  title: string;
  /** Shown edge to edge above the title. */
  media?: ReactNode;
  /** Controls in a row, fixed under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

interface SheetDialogProps extends SheetContentProps {
  /** Receives the change events of the fields in the sheet. */
  onChange?(event: SyntheticEvent): void;
  /** Handles the Close button, the backdrop, Escape and Android's Back. The dialog stays open until it unmounts. */
  onDismiss(): void;
}

export function SheetDialog({ title, media, footer, children, onChange, onDismiss }: SheetDialogProps): ReactNode {
  const { t } = useTranslation();
  const titleId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  function handleCancel(event: SyntheticEvent): void {
    if (event.cancelable) {
      event.preventDefault();
      onDismiss();
    }
  }

  // A repeated Escape or Back is not cancelable, so the browser closes the dialog.
  function handleBrowserClose({ currentTarget: dialog }: SyntheticEvent<HTMLDialogElement>): void {
    if (!dialog.open) {
      dialog.showModal();
      onDismiss();
    }
  }

  return (
    <dialog
      ref={dialogRef}
      className={styles.sheet}
      aria-labelledby={titleId}
      onChange={onChange}
      onCancel={handleCancel}
      onClose={handleBrowserClose}
      // The dialog's children fill it, so an event on the dialog itself comes from the backdrop.
      onMouseDown={(event) => event.target === event.currentTarget && onDismiss()}
    >
      <div className={styles.closeButton}>
        <IconButton variant="raised" icon={mdiClose} label={t('common.close')} onClick={onDismiss} />
      </div>
      <div className={styles.scrollArea}>
        {media}
        <div className={styles.content}>
          <h2 id={titleId}>{title}</h2>
          {children}
        </div>
      </div>
      {footer && <div className={styles.footer}>{footer}</div>}
    </dialog>
  );
}
