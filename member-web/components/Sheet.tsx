import { mdiClose } from '@mdi/js';
import { useId, useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import styles from './Sheet.module.css';

interface SheetProps {
  title: string;
  /** Shown edge to edge above the title. */
  media?: ReactNode;
  /** Controls in a row, fixed under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
  onClose(): void;
}

/** A modal bottom sheet that is open while it is mounted. */
export function Sheet({ title, media, footer, children, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const titleId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      className={styles.sheet}
      aria-labelledby={titleId}
      onCancel={onClose}
      // The dialog's children fill it, so an event on the dialog itself comes from the backdrop.
      onMouseDown={(event) => event.target === event.currentTarget && onClose()}
    >
      <div className={styles.closeButton}>
        <IconButton variant="raised" icon={mdiClose} label={t('common.close')} onClick={onClose} />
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
