import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Sheet } from '../layout/Sheet';

interface FormSheetProps {
  title: string;
  submitLabel?: string;
  form: { dirty: boolean; isSubmitting: boolean; submitForm(): unknown };
  children: ReactNode;
  onClose(): void;
}

/** A sheet around a form, with its submit button. */
export function FormSheet({ title, submitLabel, form, children, onClose }: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      hasUnsavedChanges={form.dirty}
      footer={
        <Button
          grow={1}
          label={submitLabel ?? t('common.save')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
      onClose={onClose}
    >
      {children}
    </Sheet>
  );
}
