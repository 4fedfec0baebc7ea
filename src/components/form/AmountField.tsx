import type { ReactNode } from 'react';
import { formatAmountInput } from '@/common/money';
import { useMembership } from '../../hooks/useMembership';
import { AppText } from '../AppText';
import { TextField, type TextFieldProps } from './TextField';

/** Holds text. Validate it with createAmountSchema, and convert it with toAmount. */
export function AmountField(props: TextFieldProps): ReactNode {
  const { currencyCode, currencyDigits } = useMembership().store;
  return (
    <TextField
      inputMode={currencyDigits > 0 ? 'decimal' : 'numeric'}
      placeholder={formatAmountInput(0, currencyDigits)}
      maxLength={14}
      trailing={
        <AppText variant="label" color="textMuted">
          {currencyCode}
        </AppText>
      }
      {...props}
    />
  );
}
