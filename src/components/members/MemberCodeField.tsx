import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextFieldBinding } from '@/src/hooks/useForm';
import { CodeField } from '../form/CodeField';

interface MemberCodeFieldProps extends TextFieldBinding {
  startsScanning?: boolean;
  /** Called after a scanned code has been passed to `onChangeText`. */
  onScan?(memberCode: string): void;
  onSubmitEditing?(): void;
}

/** Takes the code on a member's screen. */
export function MemberCodeField({ onScan, ...fieldProps }: MemberCodeFieldProps): ReactNode {
  const { t } = useTranslation();

  function handleScan(memberCode: string): void {
    fieldProps.onChangeText(memberCode);
    onScan?.(memberCode);
  }

  return (
    <CodeField
      label={t('members.code.label')}
      hint={t('members.code.hint')}
      maxLength={12}
      onScan={handleScan}
      {...fieldProps}
    />
  );
}
