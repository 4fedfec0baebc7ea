import { useState, type ReactNode, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { SheetDialog, type SheetContentProps } from './SheetDialog';

/** The fields whose input is protected by a confirmation. A selection or a memberPin is quick to enter again. */
const PROTECTED_FIELD_SELECTOR = 'select, input:not([type=radio], [type=checkbox], [type=password])';

/** A modal bottom sheet that is open while it is mounted. Dismissing it after an edit needs a confirmation. */
export function Sheet({ onClose, ...contentProps }: SheetContentProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const closeConfirmation = (): void => setIsConfirmationOpen(false);

  function handleChange({ target }: SyntheticEvent): void {
    if (target instanceof Element && target.matches(PROTECTED_FIELD_SELECTOR)) {
      setIsDirty(true);
    }
  }

  return (
    <>
      <SheetDialog
        {...contentProps}
        onChange={handleChange}
        onDismiss={isDirty ? () => setIsConfirmationOpen(true) : onClose}
      />
      {isConfirmationOpen && (
        <SheetDialog
          title={t('common.discard.title')}
          footer={
            <>
              <Button variant="neutral" label={t('common.discard.keepEditing')} onClick={closeConfirmation} />
              <Button variant="danger" label={t('common.discard.action')} onClick={onClose} />
            </>
          }
          onDismiss={closeConfirmation}
        >
          <p>{t('common.discard.message')}</p>
        </SheetDialog>
      )}
    </>
  );
}
