import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CouponTemplate } from '@/common/api/staffApi.generated';
import { formatCouponValue } from '@/common/coupons';
import { SelectionRow } from '@/src/components/form/SelectionRow';
import { Column } from '@/src/components/layout/Column';
import { Sheet } from '@/src/components/layout/Sheet';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useCouponTermsFormatter } from '../hooks/useCouponTermsFormatter';

interface TemplatePickerSheetProps {
  templates: CouponTemplate[];
  selectedTemplateId: string | undefined;
  onSelect(template: CouponTemplate): void;
  onClose(): void;
}

export function TemplatePickerSheet({
  templates,
  selectedTemplateId,
  onSelect,
  onClose,
}: TemplatePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const formatTerms = useCouponTermsFormatter();
  return (
    <Sheet title={t('marketing.automations.chooseCoupon')} onClose={onClose}>
      <Column role="radiogroup">
        {templates.map((template) => (
          <SelectionRow
            key={template.id}
            role="radio"
            title={template.title}
            subtitle={formatTerms(template)}
            trailingText={formatCouponValue(template, formatters)}
            isChecked={template.id === selectedTemplateId}
            onPress={() => onSelect(template)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
