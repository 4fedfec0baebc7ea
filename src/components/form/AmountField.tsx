import type { ReactNode } from 'react';
import { useMembership } from '../../hooks/useMembership';
import { TextField, type TextFieldProps } from './TextField';
import { toAmountText } from './validation';

/** Holds text. Validate it with createAmountSchema, and convert it with toAmount. */
export function AmountField(props: TextFieldProps): ReactNode {
  const { currencyCode, currencyDigits } = useMembership().store;
  return (
    <TextField
      inputMode={currencyDigits > 0 ? 'decimal' : 'numeric'}
      placeholder={toAmountText(0, currencyDigits)}
      maxLength={14}
      unit={currencyCode}
      {...props}
    />
  );
}
