import type { ReactNode } from 'react';
import { TextField } from './TextField';

export const MEMBER_PIN_LENGTH = 6;

interface MemberPinFieldProps {
  label: string;
  autoComplete: 'new-password' | 'current-password';
  value: string;
  errorMessage: string | undefined;
  onChangeText(digits: string): void;
}

export function MemberPinField({ onChangeText, ...props }: MemberPinFieldProps): ReactNode {
  return (
    <TextField
      type="password"
      inputMode="numeric"
      maxLength={MEMBER_PIN_LENGTH}
      onChangeText={(text) => onChangeText(text.replace(/\D/g, ''))}
      {...props}
    />
  );
}
