import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useCreateDayClosingMutation, type DaySummary } from '@/common/api/staffApi.generated';
import { useConfirm } from '@/src/components/feedback/ConfirmProvider';
import { showToast } from '@/src/components/feedback/toast';
import { createAmountSchema, toAmount, toAmountText } from '@/src/components/form/validation';
import { useForm, type Form } from '@/src/hooks/useForm';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';

interface CashCountValues {
  /** Undefined until it is edited; the previous closing's opening cash applies until then. */
  openingCash: string | undefined;
  countedCash: string;
  note: string;
}

export interface CashCount {
  form: Form<CashCountValues>;
  openingCashText: string;
  expectedCash: number;
}

export function useCashCount(summary: DaySummary | undefined): CashCount {
  const { t } = useTranslation();
  const { currencyDigits } = useMembership().store;
  const { formatMoney, formatDate } = useFormatters();
  const confirm = useConfirm();
  const [createDayClosing] = useCreateDayClosingMutation();
  const defaultOpeningCashText = toAmountText(summary?.previousClosing?.openingCash ?? 0, currencyDigits);
  const cashNet = summary?.totals.cash.net ?? 0;

  const form = useForm<CashCountValues>({
    initialValues: { openingCash: undefined, countedCash: '', note: '' },
    validationSchema: object({
      openingCash: createAmountSchema(currencyDigits, { isOptional: true }),
      countedCash: createAmountSchema(currencyDigits),
    }),
    onSubmit: async (values, idempotencyHeader) => {
      if (!summary) {
        return;
      }
      const { businessDate } = summary;
      const openingCash = toAmount(values.openingCash ?? defaultOpeningCashText, currencyDigits);
      const countedCash = toAmount(values.countedCash, currencyDigits);
      const expectedCash = openingCash + cashNet;
      const isConfirmed = await confirm({
        title: t('dayClosing.confirmTitle', { date: formatDate(businessDate) }),
        message: t('dayClosing.confirmMessage', {
          counted: formatMoney(countedCash),
          expected: formatMoney(expectedCash),
        }),
        confirmLabel: t('dayClosing.title'),
      });
      if (isConfirmed) {
        const body = { businessDate, openingCash, countedCash, expectedCash, note: values.note };
        await createDayClosing({ ...idempotencyHeader, body }).unwrap();
        showToast(t('dayClosing.closed'));
      }
    },
  });

  const openingCashText = form.values.openingCash ?? defaultOpeningCashText;
  return { form, openingCashText, expectedCash: toAmount(openingCashText, currencyDigits) + cashNet };
}
