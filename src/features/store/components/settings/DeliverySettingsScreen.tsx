import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/src/components/Card';
import { Banner } from '@/src/components/feedback/Banner';
import { AmountField } from '@/src/components/form/AmountField';
import { createAmountSchema, toAmount, toAmountText } from '@/src/components/form/validation';
import { bindTextField, useForm } from '@/src/hooks/useForm';
import { useMembership } from '@/src/hooks/useMembership';
import { useSaveAndClose } from '../../hooks/useSaveAndClose';
import { deliveryAreaSchema, toDeliveryArea, toDeliveryAreaValues } from '../../utils/deliveryAreaForm';
import { DeliveryAreaFields } from '../fields/DeliveryAreaFields';
import { SettingsFormScreen } from './SettingsFormScreen';

export function DeliverySettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const saveAndClose = useSaveAndClose();
  const isFirstSetup = store.coordinates === null;
  const amountSchema = createAmountSchema(store.currencyDigits, { isOptional: true });
  const toOptionalAmountText = (amount: number): string =>
    amount === 0 ? '' : toAmountText(amount, store.currencyDigits);
  const form = useForm({
    initialValues: {
      ...toDeliveryAreaValues(store),
      deliveryFee: toOptionalAmountText(store.deliveryFee),
      minOrderSubtotal: toOptionalAmountText(store.minOrderSubtotal),
    },
    validationSchema: deliveryAreaSchema.shape({ deliveryFee: amountSchema, minOrderSubtotal: amountSchema }),
    onSubmit: (values) =>
      saveAndClose({
        ...toDeliveryArea(values),
        deliveryFee: toAmount(values.deliveryFee, store.currencyDigits),
        minOrderSubtotal: toAmount(values.minOrderSubtotal, store.currencyDigits),
        modes: isFirstSetup ? [...store.modes, 'delivery'] : undefined,
      }),
  });
  return (
    <SettingsFormScreen title={t('store.settings.delivery')} form={form}>
      {isFirstSetup && (
        <Banner icon="information-outline" tone="primary" message={t('store.settings.deliveryTurnsOn')} />
      )}
      <Card title={t('store.settings.area')}>
        <DeliveryAreaFields form={form} />
      </Card>
      <Card title={t('store.settings.fees')}>
        <AmountField
          label={t('common.deliveryFee')}
          hint={t('store.settings.deliveryFeeHint')}
          {...bindTextField(form, 'deliveryFee')}
        />
        <AmountField
          label={t('store.settings.minOrder')}
          hint={t('store.settings.minOrderHint')}
          {...bindTextField(form, 'minOrderSubtotal')}
        />
      </Card>
    </SettingsFormScreen>
  );
}
