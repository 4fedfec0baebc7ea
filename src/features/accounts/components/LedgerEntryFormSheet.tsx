import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LedgerEntry } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Chips } from '@/src/components/Chips';
import { AmountField } from '@/src/components/form/AmountField';
import { DateTimeField } from '@/src/components/form/DateTimeField';
import { FormSheet } from '@/src/components/form/FormSheet';
import { ReasonField } from '@/src/components/form/ReasonField';
import { TextField } from '@/src/components/form/TextField';
import { Column } from '@/src/components/layout/Column';
import { PaymentMethodField } from '@/src/components/orders/PaymentMethodField';
import { bindTextField, getFieldError } from '@/src/hooks/useForm';
import { useMembership } from '@/src/hooks/useMembership';
import { useLedgerEntryForm } from '../hooks/useLedgerEntryForm';
import { EXPENSE_CATEGORIES } from '../utils/ledgerAppearance';

export function LedgerEntryFormSheet({ entry, onClose }: { entry?: LedgerEntry; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const form = useLedgerEntryForm(entry, onClose);
  const isAutomatic = entry !== undefined && entry.source !== 'manual';
  return (
    <FormSheet title={entry ? t('accounts.editEntry') : t('accounts.addExpense')} form={form} onClose={onClose}>
      {isAutomatic && <AppText color="textSecondary">{t('accounts.automaticEditMessage')}</AppText>}
      <AmountField label={t('accounts.amount')} {...bindTextField(form, 'amount')} />
      {!isAutomatic && (
        <>
          <Column>
            <AppText variant="label">{t('accounts.category')}</AppText>
            <Chips
              options={EXPENSE_CATEGORIES.map((value) => ({ value, label: t(`accounts.categories.${value}`) }))}
              value={form.values.category}
              onChange={(category) => form.setFieldValue('category', category)}
            />
          </Column>
          <PaymentMethodField
            label={t('accounts.paymentMethod')}
            value={form.values.paymentMethod}
            onChange={(method) => form.setFieldValue('paymentMethod', method)}
          />
        </>
      )}
      <DateTimeField
        mode="date"
        label={t('accounts.date')}
        value={form.values.businessDate ?? store.businessDate}
        errorMessage={getFieldError(form, 'businessDate')}
        onChange={(date) => form.setFieldValue('businessDate', date)}
      />
      <TextField label={t('accounts.optionalNote')} maxLength={200} {...bindTextField(form, 'note')} />
      {isAutomatic && <ReasonField {...bindTextField(form, 'reason')} />}
    </FormSheet>
  );
}
