import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAdapters } from '@/src/adapters/adapters';
import type { TextFieldBinding } from '@/src/hooks/useForm';
import { TextField } from '../form/TextField';
import { IconButton } from '../IconButton';

interface MemberCodeFieldProps extends TextFieldBinding {
  isScannerInitiallyOpen?: boolean;
  /** Called after a scanned code has been passed to `onChangeText`. */
  onScan?(memberCode: string): void;
  onSubmitEditing?(): void;
}

/** Takes the code on a member's screen, typed or, where there is a camera, scanned. */
export function MemberCodeField({
  isScannerInitiallyOpen = false,
  onScan,
  ...fieldProps
}: MemberCodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { CodeScanner } = useAdapters();
  const [isScannerOpen, setIsScannerOpen] = useState(isScannerInitiallyOpen);

  function toggleScanner(): void {
    Keyboard.dismiss();
    setIsScannerOpen(!isScannerOpen);
  }

  function handleScan(memberCode: string): void {
    setIsScannerOpen(false);
    fieldProps.onChangeText(memberCode);
    onScan?.(memberCode);
  }

  return (
    <>
      {CodeScanner && isScannerOpen && <CodeScanner onScan={handleScan} />}
      <TextField
        label={t('members.code.label')}
        hint={t('members.code.hint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={12}
        trailing={
          CodeScanner && (
            <IconButton icon="qrcode-scan" color="primary" label={t('common.scanCode')} onPress={toggleScanner} />
          )
        }
        {...fieldProps}
      />
    </>
  );
}
