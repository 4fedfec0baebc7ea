import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { ChipBar, type Option } from '@/src/components/Chips';
import { useConfirmDiscard } from '@/src/components/feedback/ConfirmProvider';
import { QueryState } from '@/src/components/feedback/QueryState';
import { Screen } from '@/src/components/layout/Screen';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { TWO_COLUMN_MAX_WIDTH, TwoColumns } from '@/src/components/layout/TwoColumns';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useMembership } from '@/src/hooks/useMembership';
import { useCashCount } from '../hooks/useCashCount';
import { useDaySummary, type RelativeDay } from '../hooks/useDaySummary';
import { CashCountCard } from './CashCountCard';
import { DayClosingList } from './DayClosingList';
import { DayWarnings } from './DayWarnings';
import { PaymentTotalCards } from './PaymentTotals';
import { SavedCount } from './SavedCount';

type Section = RelativeDay | 'history';

export function CloseDayScreen(): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  const { formatDate } = useFormatters();
  const confirmDiscard = useConfirmDiscard();
  const [isHistoryShown, setIsHistoryShown] = useState(false);
  const summaryQuery = useDaySummary();
  const shownSummary = isHistoryShown ? undefined : summaryQuery.data;
  const cashCount = useCashCount(shownSummary);
  const { form } = cashCount;
  const isCounting = shownSummary?.closing === null;
  const hasUnsavedChanges = isCounting && form.dirty;
  useDiscardGuard(hasUnsavedChanges && !form.isSubmitting);

  async function showSection(section: Section): Promise<void> {
    if (hasUnsavedChanges && (section === summaryQuery.selectedDay || !(await confirmDiscard()))) {
      return;
    }
    form.resetForm();
    setIsHistoryShown(section === 'history');
    if (section !== 'history') {
      summaryQuery.selectDay(section);
    }
  }

  const sections: Option<Section>[] = [
    { value: 'today', label: t('common.today') },
    { value: 'yesterday', label: t('common.yesterday') },
    { value: 'history', label: t('dayClosing.history') },
  ];

  return (
    <Screen
      title={t('dayClosing.title')}
      subtitle={
        shownSummary
          ? formatDate(shownSummary.businessDate, { weekday: 'long', month: 'long', day: 'numeric' })
          : store.name
      }
      toolbar={
        <ChipBar
          options={sections}
          value={isHistoryShown ? 'history' : summaryQuery.selectedDay}
          onChange={showSection}
        />
      }
      footer={
        isCounting && (
          <Button
            grow={1}
            icon="lock-outline"
            label={t(`dayClosing.close.${summaryQuery.selectedDay}`)}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        )
      }
    >
      {isHistoryShown ? (
        <DayClosingList onShowToday={() => showSection('today')} />
      ) : (
        <QueryState query={summaryQuery} skeleton="cards">
          {(summary) => (
            <ScrollContent maxWidth={TWO_COLUMN_MAX_WIDTH} onRefresh={summaryQuery.refetch}>
              <DayWarnings summary={summary} onShowYesterday={() => showSection('yesterday')} />
              <TwoColumns
                first={
                  summary.closing ? (
                    <Card stripeTone="success" title={t('dayClosing.savedCount')}>
                      <SavedCount closing={summary.closing} />
                    </Card>
                  ) : (
                    <CashCountCard summary={summary} cashCount={cashCount} />
                  )
                }
                second={<PaymentTotalCards totals={summary.totals} />}
              />
            </ScrollContent>
          )}
        </QueryState>
      )}
    </Screen>
  );
}
