import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface CodeFieldProps extends TextFieldProps {
  startsScanning?: boolean;
  onScan(text: string): void;
}

/** A code that can be typed, or scanned where the device has a scanner. */
export function CodeField({ startsScanning = false, onScan, ...fieldProps }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { CodeScanner } = useAdapters();
  const [isScanning, setIsScanning] = useState(startsScanning);

  function toggleScanner(): void {
    Keyboard.dismiss();
    setIsScanning(!isScanning);
  }

  function handleScan(text: string): void {
    setIsScanning(false);
    onScan(text);
  }

  return (
    <>
      {CodeScanner && isScanning && <CodeScanner onScan={handleScan} />}
      <TextField
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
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
