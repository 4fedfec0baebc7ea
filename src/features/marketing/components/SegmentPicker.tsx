import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MemberSegment, SegmentCounts } from '@/common/api/staffApi.generated';
import { Banner } from '@/src/components/feedback/Banner';
import { SelectionRow } from '@/src/components/form/SelectionRow';
import { Column } from '@/src/components/layout/Column';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useHasPermission } from '@/src/hooks/useMembership';

const RULE_SEGMENTS: MemberSegment[] = ['all', 'new', 'frequent', 'inactive'];

interface SegmentPickerProps {
  counts: SegmentCounts;
  value: MemberSegment;
  onChange(segment: MemberSegment): void;
}

export function SegmentPicker({ counts, value, onChange }: SegmentPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const canSearchMembers = useHasPermission('members.view');
  const segments: MemberSegment[] = canSearchMembers ? [...RULE_SEGMENTS, 'selected'] : RULE_SEGMENTS;
  return (
    <>
      <Column role="radiogroup">
        {segments.map((segment) => (
          <SelectionRow
            key={segment}
            role="radio"
            title={t(`marketing.segments.${segment}`)}
            subtitle={t(`marketing.segmentHints.${segment}`)}
            trailingText={segment === 'selected' ? undefined : formatNumber(counts[segment])}
            isChecked={segment === value}
            onPress={() => onChange(segment)}
          />
        ))}
      </Column>
      {value !== 'selected' && counts[value] === 0 && (
        <Banner icon="account-off-outline" message={t('marketing.issue.emptySegment')} />
      )}
    </>
  );
}
