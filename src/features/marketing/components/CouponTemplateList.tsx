import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListCouponTemplatesQuery, type CouponTemplate } from '@/common/api/staffApi.generated';
import type { ButtonProps } from '@/src/components/Button';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState } from '@/src/components/feedback/QueryState';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { useIsWide } from '@/src/hooks/useIsWide';
import { usePolling } from '@/src/hooks/usePolling';
import { spacing } from '@/src/theme';
import { CouponTemplateCard } from './CouponTemplateCard';
import { CouponTemplateSheet } from './CouponTemplateSheet';
import { IssueCouponsSheet } from './IssueCouponsSheet';

const MAX_GRID_WIDTH = 1040;

export function CouponTemplateList({ createAction }: { createAction: ButtonProps }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const templatesQuery = useListCouponTemplatesQuery(undefined, usePolling());
  const [sheet, setSheet] = useState<{ type: 'edit' | 'issue'; template: CouponTemplate }>();
  const closeSheet = (): void => setSheet(undefined);
  return (
    <>
      <QueryState query={templatesQuery} skeleton="cards">
        {(templates) => (
          <ScrollContent maxWidth={isWide ? MAX_GRID_WIDTH : undefined} onRefresh={templatesQuery.refetch}>
            {templates.length === 0 && (
              <EmptyState
                icon="ticket-percent-outline"
                title={t('marketing.coupons.emptyTitle')}
                message={t('marketing.coupons.emptyMessage')}
                action={createAction}
              />
            )}
            <View style={styles.grid}>
              {templates.map((template) => (
                <View
                  key={template.id}
                  role="article"
                  aria-label={template.title}
                  style={[styles.cell, isWide && styles.halfCell]}
                >
                  <CouponTemplateCard
                    template={template}
                    onEdit={() => setSheet({ type: 'edit', template })}
                    onIssue={() => setSheet({ type: 'issue', template })}
                  />
                </View>
              ))}
            </View>
          </ScrollContent>
        )}
      </QueryState>
      {sheet?.type === 'edit' && <CouponTemplateSheet template={sheet.template} onClose={closeSheet} />}
      {sheet?.type === 'issue' && <IssueCouponsSheet template={sheet.template} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { width: '100%', padding: spacing.md / 2 },
  halfCell: { width: '50%' },
});
