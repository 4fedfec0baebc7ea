import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayClosing } from '@/common/api/staffApi.generated';
import { Card } from '@/src/components/Card';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { SectionTitle } from '@/src/components/layout/SectionTitle';
import { Sheet } from '@/src/components/layout/Sheet';
import { PaymentTotalCards, PaymentTotalsByMethod, PaymentTotalsByStaff } from './PaymentTotals';
import { SavedCount } from './SavedCount';

interface PastClosingProps {
  title: string;
  closing: DayClosing;
}

export function PastClosingPane({ title, closing }: PastClosingProps): ReactNode {
  return (
    <ScrollContent>
      <Card stripeTone="success" title={title}>
        <SavedCount closing={closing} />
      </Card>
      <PaymentTotalCards totals={closing.totals} />
    </ScrollContent>
  );
}

export function PastClosingSheet({ title, closing, onClose }: PastClosingProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <SavedCount closing={closing} />
      <SectionTitle title={t('dayClosing.byMethod')} />
      <PaymentTotalsByMethod totals={closing.totals} />
      <SectionTitle title={t('dayClosing.byStaff')} />
      <PaymentTotalsByStaff totals={closing.totals} />
    </Sheet>
  );
}
