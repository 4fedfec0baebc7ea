import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetCurrencyLockQuery } from '@/common/api/staffApi.generated';
import { Card } from '@/src/components/Card';
import { useConfirm } from '@/src/components/feedback/ConfirmProvider';
import { useForm } from '@/src/hooks/useForm';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';
import { useSaveAndClose } from '../../hooks/useSaveAndClose';
import { detailsSchema, toDetailsValues } from '../../utils/detailsForm';
import { ContactFields } from '../fields/ContactFields';
import { RegionCard } from '../fields/RegionCard';
import { SettingsFormScreen } from './SettingsFormScreen';

const EXAMPLE_AMOUNT = 1250;

function formatInCurrency(amount: number, currencyCode: string, locale: string): string {
  const format = new Intl.NumberFormat(locale, { style: 'currency', currency: currencyCode });
  return format.format(amount / 10 ** (format.resolvedOptions().maximumFractionDigits ?? 0));
}

export function InfoSettingsScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const { store } = useMembership();
  const { formatMoney } = useFormatters();
  const confirm = useConfirm();
  const saveAndClose = useSaveAndClose();
  const { data: currencyLock } = useGetCurrencyLockQuery();

  function confirmCurrencyChange(currencyCode: string): Promise<boolean> {
    return confirm({
      title: t('store.details.currencyChangeTitle', { currencyCode }),
      message: t('store.details.currencyChangeMessage', {
        oldAmount: formatMoney(EXAMPLE_AMOUNT),
        newAmount: formatInCurrency(EXAMPLE_AMOUNT, currencyCode, i18n.language),
      }),
      confirmLabel: t('store.details.currencyChangeConfirm'),
    });
  }

  const form = useForm({
    initialValues: toDetailsValues(store),
    validationSchema: detailsSchema,
    errorFields: { PHONE_INVALID: 'phone' },
    onSubmit: async ({ currencyCode, ...changes }) => {
      if (currencyCode === store.currencyCode) {
        await saveAndClose(changes);
      } else if (await confirmCurrencyChange(currencyCode)) {
        await saveAndClose({ ...changes, currencyCode });
      }
    },
  });

  // If the lock arrives after another currency was selected, the field stays editable so that it can be set back.
  const isCurrencyLocked = currencyLock?.isLocked && form.values.currencyCode === store.currencyCode;
  return (
    <SettingsFormScreen title={t('store.settings.info')} form={form}>
      <Card>
        <ContactFields form={form} />
      </Card>
      <RegionCard form={form} isCurrencyLocked={isCurrencyLocked} />
    </SettingsFormScreen>
  );
}
