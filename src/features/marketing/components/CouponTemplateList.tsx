import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListCouponTemplatesQuery, type CouponTemplate } from '@/common/api/staffApi.generated';
import type { ButtonProps } from '@/src/components/Button';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState } from '@/src/components/feedback/QueryState';
import { CardGrid, useColumnCount } from '@/src/components/layout/CardGrid';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { usePolling } from '@/src/hooks/usePolling';
import { CouponTemplateCard } from './CouponTemplateCard';
import { CouponTemplateSheet } from './CouponTemplateSheet';
import { IssueCouponsSheet } from './IssueCouponsSheet';

const MIN_COLUMN_WIDTH = 340;

export function CouponTemplateList({ createAction }: { createAction: ButtonProps }): ReactNode {
  const { t } = useTranslation();
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH);
  const templatesQuery = useListCouponTemplatesQuery(undefined, usePolling());
  const [sheet, setSheet] = useState<{ type: 'edit' | 'issue'; template: CouponTemplate }>();
  const closeSheet = (): void => setSheet(undefined);
  return (
    <>
      <QueryState query={templatesQuery} skeleton="cardGrid">
        {(templates) => (
          <ScrollContent maxWidth="100%" onRefresh={templatesQuery.refetch}>
            {templates.length === 0 && (
              <EmptyState
                icon="ticket-percent-outline"
                title={t('marketing.coupons.emptyTitle')}
                message={t('marketing.coupons.emptyMessage')}
                action={createAction}
              />
            )}
            <CardGrid columnCount={columnCount}>
              {templates.map((template) => (
                <CouponTemplateCard
                  key={template.id}
                  template={template}
                  onEdit={() => setSheet({ type: 'edit', template })}
                  onIssue={() => setSheet({ type: 'issue', template })}
                />
              ))}
            </CardGrid>
          </ScrollContent>
        )}
      </QueryState>
      {sheet?.type === 'edit' && <CouponTemplateSheet template={sheet.template} onClose={closeSheet} />}
      {sheet?.type === 'issue' && <IssueCouponsSheet template={sheet.template} onClose={closeSheet} />}
    </>
  );
}
