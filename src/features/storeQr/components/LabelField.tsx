import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { TextField } from '@/src/components/form/TextField';
import { createRequiredTextSchema } from '@/src/components/form/validation';
import { bindTextField, type Form } from '@/src/hooks/useForm';

export const LABEL_FORM_OPTIONS = {
  validationSchema: object({ label: createRequiredTextSchema() }),
  errorFields: { DINING_TABLE_LABEL_IN_USE: 'label' },
} as const;

export function LabelField({ form, hint }: { form: Form<{ label: string }>; hint?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('storeQr.tables.label')}
      placeholder={t('storeQr.tables.labelPlaceholder')}
      hint={hint}
      maxLength={30}
      enterKeyHint="done"
      onSubmitEditing={form.submitForm}
      {...bindTextField(form, 'label')}
    />
  );
}
