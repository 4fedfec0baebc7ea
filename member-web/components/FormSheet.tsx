import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import styles from './FormSheet.module.css';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  message?: string;
  submitLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isSubmitting: boolean;
  error?: unknown;
  /** The fields. Without them the sheet is a confirmation. */
  children?: ReactNode;
  onSubmit(): void;
  onClose(): void;
}

export function FormSheet({
  title,
  message,
  submitLabel,
  cancelLabel,
  isDestructive,
  isSubmitting,
  error,
  children,
  onSubmit,
  onClose,
}: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const formId = useId();
  return (
    <Sheet
      title={title}
      footer={
        <>
          <Button variant="neutral" label={cancelLabel ?? t('common.cancel')} onClick={onClose} />
          <Button
            type="submit"
            form={formId}
            variant={isDestructive ? 'danger' : 'filled'}
            label={submitLabel}
            isLoading={isSubmitting}
          />
        </>
      }
      onClose={onClose}
    >
      {message && <p>{message}</p>}
      <form
        id={formId}
        noValidate
        className={styles.form}
        onSubmit={(event) => {
          event.preventDefault();
          onSubmit();
        }}
      >
        {children}
        <ErrorBanner error={error} />
      </form>
    </Sheet>
  );
}
