import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { bindTextField, useForm } from '../../hooks/useForm';
import type { IdempotencyHeader } from '../../hooks/useSubmit';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from '../layout/Sheet';
import { ReasonField } from './ReasonField';
import { createRequiredTextSchema } from './validation';

interface ReasonSheetProps {
  title: string;
  /** The consequence of the action. */
  message: string;
  confirmLabel: string;
  suggestions?: string[];
  isReasonOptional?: boolean;
  children?: ReactNode;
  onSubmit(reason: string, idempotencyHeader: IdempotencyHeader): Promise<unknown>;
  onClose(): void;
}

/** Confirms a destructive action and asks why. It closes after `onSubmit` succeeds. */
export function ReasonSheet({
  title,
  message,
  confirmLabel,
  suggestions,
  isReasonOptional,
  children,
  onSubmit,
  onClose,
}: ReasonSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { reason: '' },
    validationSchema: isReasonOptional ? undefined : object({ reason: createRequiredTextSchema() }),
    onSubmit: async ({ reason }, idempotencyHeader) => {
      await onSubmit(reason.trim(), idempotencyHeader);
      onClose();
    },
  });
  return (
    <Sheet
      title={title}
      hasUnsavedChanges={form.dirty}
      onClose={onClose}
      footer={
        <>
          <Button grow={1} variant="neutral" label={t('common.back')} onPress={onClose} />
          <Button grow={2} tone="error" label={confirmLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <ReasonField suggestions={suggestions} {...bindTextField(form, 'reason')} />
    </Sheet>
  );
}
