import type { ReactNode } from 'react';
import type { ExternalPaymentMethod } from '@/common/api/staffApi.generated';
import { AppText } from '../AppText';
import { Column } from '../layout/Column';
import { EXTERNAL_PAYMENT_METHODS, PaymentMethodTiles } from './PaymentMethodTiles';

interface PaymentMethodFieldProps {
  label: string;
  value: ExternalPaymentMethod;
  onChange(paymentMethod: ExternalPaymentMethod): void;
}

export function PaymentMethodField({ label, ...tileProps }: PaymentMethodFieldProps): ReactNode {
  return (
    <Column gap="sm">
      <AppText variant="label">{label}</AppText>
      <PaymentMethodTiles methods={EXTERNAL_PAYMENT_METHODS} {...tileProps} />
    </Column>
  );
}
