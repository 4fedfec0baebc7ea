import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberDetail } from '@/common/api/staffApi.generated';
import { Button } from '@/src/components/Button';
import { Sheet } from '@/src/components/layout/Sheet';

export interface MemberActionSheetProps {
  member: MemberDetail;
  onClose(): void;
}

interface MemberSheetProps {
  title: string;
  submitLabel?: string;
  form: { dirty: boolean; isSubmitting: boolean; submitForm(): unknown };
  children: ReactNode;
  onClose(): void;
}

/** A sheet around a form, with its submit button. */
export function MemberSheet({ title, submitLabel, form, children, onClose }: MemberSheetProps): ReactNode {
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
