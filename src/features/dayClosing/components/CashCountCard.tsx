import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DaySummary } from '@/common/api/staffApi.generated';
import { parseAmount } from '@/common/money';
import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { AmountField } from '@/src/components/form/AmountField';
import { TextField } from '@/src/components/form/TextField';
import { Row } from '@/src/components/layout/Row';
import { bindTextField } from '@/src/hooks/useForm';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';
import type { CashCount } from '../hooks/useCashCount';
import { DifferenceRow, ExpectedCashRows } from './CashRows';

export function CashCountCard({ summary, cashCount }: { summary: DaySummary; cashCount: CashCount }): ReactNode {
  const { t } = useTranslation();
  const { currencyDigits } = useMembership().store;
  const { formatMoney, formatDate } = useFormatters();
  const { form, openingCashText, expectedCash } = cashCount;
  const { totals, previousClosing } = summary;
  const countedCash = parseAmount(form.values.countedCash, currencyDigits);
  return (
    <Card title={t('dayClosing.cashDrawer')}>
      <Row gap="md" align="flex-start">
        <AmountField
          grow
          selectTextOnFocus
          label={t('dayClosing.openingCash')}
          {...bindTextField(form, 'openingCash')}
          value={openingCashText}
        />
        <AmountField grow placeholder="" label={t('dayClosing.countedCash')} {...bindTextField(form, 'countedCash')} />
      </Row>
      {previousClosing && (
        <AppText variant="detail" color="textSecondary">
          {t('dayClosing.previousCount', {
            amount: formatMoney(previousClosing.countedCash),
            date: formatDate(previousClosing.businessDate),
          })}
        </AppText>
      )}
      <ExpectedCashRows cash={totals.cash} expectedCash={expectedCash} />
      {countedCash !== null && <DifferenceRow difference={countedCash - expectedCash} />}
      <TextField label={t('accounts.optionalNote')} maxLength={200} {...bindTextField(form, 'note')} />
    </Card>
  );
}
