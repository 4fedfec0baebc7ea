import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateOrder, DecimalMark, ImportIssueGroup, ImportIssueReason } from '@/common/api/staffApi.generated';
import { Card } from '@/src/components/Card';
import { Chips, type Option } from '@/src/components/Chips';
import type { ImportSettings } from '../utils/importApi';

const DATE_ORDERS: DateOrder[] = ['day_first', 'month_first'];

interface FormatQuestionsProps {
  issueGroups: ImportIssueGroup[];
  settings: ImportSettings;
  onChange(changes: ImportSettings): void;
}

/** Asks for each format that the file leaves ambiguous. An answered question stays, so that it can be corrected. */
export function FormatQuestions({
  issueGroups,
  settings: { dateOrder, decimalMark },
  onChange,
}: FormatQuestionsProps): ReactNode {
  const { t } = useTranslation();
  const hasIssue = (reason: ImportIssueReason): boolean => issueGroups.some((group) => group.reason === reason);
  const decimalMarkOptions: Option<DecimalMark>[] = [
    { value: '.', label: t('imports.decimalMark.point') },
    { value: ',', label: t('imports.decimalMark.comma') },
  ];
  return (
    <>
      {(dateOrder !== undefined || hasIssue('date_ambiguous')) && (
        <Card title={t('imports.dateOrder.question')} stripeTone={dateOrder ? 'success' : 'warning'}>
          <Chips
            options={DATE_ORDERS.map((value) => ({ value, label: t(`imports.dateOrder.${value}`) }))}
            value={dateOrder}
            onChange={(value) => onChange({ dateOrder: value })}
          />
        </Card>
      )}
      {(decimalMark !== undefined || hasIssue('number_ambiguous')) && (
        <Card title={t('imports.decimalMark.question')} stripeTone={decimalMark ? 'success' : 'warning'}>
          <Chips
            options={decimalMarkOptions}
            value={decimalMark}
            onChange={(value) => onChange({ decimalMark: value })}
          />
        </Card>
      )}
    </>
  );
}
