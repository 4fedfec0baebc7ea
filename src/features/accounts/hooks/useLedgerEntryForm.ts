import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import {
  useUpdateLedgerEntryMutation,
  type ExpenseCategory,
  type ExternalPaymentMethod,
  type LedgerEntry,
} from '@/common/api/staffApi.generated';
import { showToast } from '@/src/components/feedback/toast';
import { createAmountSchema, createRequiredTextSchema, toAmount, toAmountText } from '@/src/components/form/validation';
import { useForm, type Form } from '@/src/hooks/useForm';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';
import { useQueuedLedgerEntries } from '@/src/hooks/useQueuedLedgerEntries';

interface LedgerEntryValues {
  amount: string;
  category: ExpenseCategory;
  paymentMethod: ExternalPaymentMethod;
  /** Undefined until a date is picked for a new entry, so that the server derives it from the time of entry. */
  businessDate: string | undefined;
  note: string;
  reason: string;
}

function getInitialValues(entry: LedgerEntry | undefined, currencyDigits: number): LedgerEntryValues {
  if (!entry) {
    return {
      amount: '',
      category: 'ingredients',
      paymentMethod: 'cash',
      businessDate: undefined,
      note: '',
      reason: '',
    };
  }
  const { amount, category, paymentMethod, businessDate, note } = entry;
  return {
    amount: toAmountText(Math.abs(amount), currencyDigits),
    // The fallbacks apply to automatic entries, whose form neither shows nor sends these two fields.
    category: category === 'sales' ? 'other' : category,
    paymentMethod: paymentMethod === null || paymentMethod === 'balance' ? 'cash' : paymentMethod,
    businessDate,
    note,
    reason: '',
  };
}

/** Edits `entry`, or queues a new expense when it is undefined. */
export function useLedgerEntryForm(entry: LedgerEntry | undefined, onSaved: () => void): Form<LedgerEntryValues> {
  const { t } = useTranslation();
  const { currencyDigits } = useMembership().store;
  const { getBusinessDate } = useFormatters();
  const { queueLedgerEntry } = useQueuedLedgerEntries();
  const [updateLedgerEntry] = useUpdateLedgerEntryMutation();
  const isAutomatic = entry !== undefined && entry.source !== 'manual';
  return useForm({
    initialValues: getInitialValues(entry, currencyDigits),
    validationSchema: object({
      amount: createAmountSchema(currencyDigits, { minAmount: entry?.amount === 0 ? 0 : 1 }),
      businessDate: string().test(
        'notInFuture',
        t('errors.BUSINESS_DATE_IN_FUTURE'),
        (date) => date === undefined || date <= getBusinessDate(Date.now()),
      ),
      reason: isAutomatic ? createRequiredTextSchema() : string(),
    }),
    errorFields: { BUSINESS_DATE_IN_FUTURE: 'businessDate' },
    onSubmit: async ({ amount: amountText, category, paymentMethod, businessDate, note, reason }) => {
      const amount = toAmount(amountText, currencyDigits);
      const expense = { amount, category, paymentMethod, businessDate, note };
      if (entry) {
        // The income of an order that totals 0 can keep that amount, which the API accepts only by omission.
        const body = isAutomatic ? { amount: amount || undefined, businessDate, note, reason } : expense;
        await updateLedgerEntry({ ledgerEntryId: entry.id, body }).unwrap();
      } else {
        await queueLedgerEntry(expense);
      }
      showToast(entry ? t('common.saved') : t('accounts.expenseAdded'));
      onSaved();
    },
  });
}
