import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useListAutomationsQuery,
  useListCouponTemplatesQuery,
  type CouponTemplate,
} from '@/common/api/staffApi.generated';
import type { ButtonProps } from '@/src/components/Button';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { QueryState } from '@/src/components/feedback/QueryState';
import { ScrollContent } from '@/src/components/layout/ScrollContent';
import { usePolling } from '@/src/hooks/usePolling';
import { AutomationCard } from './AutomationCard';

function AutomationCards({ templates }: { templates: CouponTemplate[] }): ReactNode {
  const automationsQuery = useListAutomationsQuery(undefined, usePolling());
  return (
    <QueryState query={automationsQuery} skeleton="cards">
      {(automations) => (
        <ScrollContent onRefresh={automationsQuery.refetch}>
          {automations.map((automation) => (
            <AutomationCard key={automation.trigger} automation={automation} templates={templates} />
          ))}
        </ScrollContent>
      )}
    </QueryState>
  );
}

export function AutomationList({ createTemplateAction }: { createTemplateAction: ButtonProps }): ReactNode {
  const { t } = useTranslation();
  const templatesQuery = useListCouponTemplatesQuery(undefined, usePolling());
  return (
    <QueryState query={templatesQuery} skeleton="cards">
      {(templates) =>
        templates.length > 0 ? (
          <AutomationCards templates={templates} />
        ) : (
          <ScrollContent>
            <EmptyState
              icon="autorenew"
              title={t('marketing.automations.emptyTitle')}
              message={t('marketing.automations.emptyMessage')}
              action={createTemplateAction}
            />
          </ScrollContent>
        )
      }
    </QueryState>
  );
}
