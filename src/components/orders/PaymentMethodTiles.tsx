import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExternalPaymentMethod, PaymentMethod } from '@/common/api/staffApi.generated';
import { ChoiceTiles, type TileOption } from '../form/ChoiceTiles';
import { PAYMENT_METHOD_ICONS } from './orderAppearance';

export const EXTERNAL_PAYMENT_METHODS: ExternalPaymentMethod[] = ['cash', 'card', 'transfer'];
export const PAYMENT_METHODS: PaymentMethod[] = [...EXTERNAL_PAYMENT_METHODS, 'balance'];

interface PaymentMethodTilesProps<Method> {
  methods: Method[];
  disabledMethod?: Method;
  value: Method;
  onChange(method: NoInfer<Method>): void;
}

export function PaymentMethodTiles<Method extends PaymentMethod>({
  methods,
  disabledMethod,
  value,
  onChange,
}: PaymentMethodTilesProps<Method>): ReactNode {
  const { t } = useTranslation();
  const describeMethod = (method: PaymentMethod): Omit<TileOption<PaymentMethod>, 'value'> => ({
    label: t(`common.paymentMethods.${method}`),
    icon: PAYMENT_METHOD_ICONS[method],
    disabled: method === disabledMethod,
  });
  const options = methods.map((method) => ({ value: method, ...describeMethod(method) }));
  return <ChoiceTiles options={options} value={value} onChange={onChange} />;
}
