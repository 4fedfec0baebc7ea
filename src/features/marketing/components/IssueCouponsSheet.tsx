import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetSegmentCountsQuery,
  useIssueCouponsMutation,
  type CouponBatch,
  type CouponTemplate,
  type MemberSegment,
  type MemberSummary,
} from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Banner } from '@/src/components/feedback/Banner';
import { QueryState } from '@/src/components/feedback/QueryState';
import { playHaptic } from '@/src/components/feedback/toast';
import { Divider } from '@/src/components/layout/Divider';
import { Sheet } from '@/src/components/layout/Sheet';
import { ValueRow } from '@/src/components/ValueRow';
import { useSubmit } from '@/src/hooks/useSubmit';
import { getDeliverySummary } from '../utils/getDeliverySummary';
import { CouponSummary } from './CouponSummary';
import { MemberPicker } from './MemberPicker';
import { SegmentPicker } from './SegmentPicker';

type StepContent = Pick<ComponentProps<typeof Sheet>, 'title' | 'children' | 'footer'>;

export function IssueCouponsSheet({ template, onClose }: { template: CouponTemplate; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const countsQuery = useGetSegmentCountsQuery();
  const [issueCoupons, { data: batch }] = useIssueCouponsMutation();
  const [step, setStep] = useState<'segment' | 'members' | 'review'>('segment');
  const [segment, setSegment] = useState<MemberSegment>('all');
  const [selectedMembers, setSelectedMembers] = useState<MemberSummary[]>([]);
  const recipientCount = segment === 'selected' ? selectedMembers.length : (countsQuery.data?.[segment] ?? 0);

  const { submit, isSubmitting } = useSubmit(async (idempotencyHeader) => {
    const audience = segment === 'selected' ? { segment, memberIds: selectedMembers.map(({ id }) => id) } : { segment };
    await issueCoupons({ ...idempotencyHeader, couponTemplateId: template.id, audience }).unwrap();
    playHaptic('success');
  });

  const reviewButton = (
    <Button
      grow={3}
      label={t('marketing.issue.review')}
      disabled={recipientCount === 0}
      onPress={() => setStep('review')}
    />
  );

  function buildSegmentStep(): StepContent {
    return {
      title: t('marketing.issue.title'),
      children: (
        <QueryState query={countsQuery}>
          {(counts) => <SegmentPicker counts={counts} value={segment} onChange={setSegment} />}
        </QueryState>
      ),
      footer:
        segment === 'selected' ? (
          <Button grow={1} label={t('common.continue')} onPress={() => setStep('members')} />
        ) : (
          reviewButton
        ),
    };
  }

  function buildMembersStep(): StepContent {
    return {
      title: `${t('marketing.segments.selected')} · ${selectedMembers.length}`,
      children: <MemberPicker selectedMembers={selectedMembers} onChange={setSelectedMembers} />,
      footer: (
        <>
          <Button grow={1} variant="neutral" label={t('common.back')} onPress={() => setStep('segment')} />
          {reviewButton}
        </>
      ),
    };
  }

  function buildReviewStep(): StepContent {
    return {
      title: t('marketing.issue.reviewTitle'),
      children: (
        <>
          <CouponSummary template={template} />
          <Divider />
          <ValueRow label={t('marketing.issue.audience')} value={t(`marketing.segments.${segment}`)} />
          {segment === 'selected' && (
            <AppText variant="detail">{selectedMembers.map(({ name }) => name).join(', ')}</AppText>
          )}
          <ValueRow
            isTotal
            color="primary"
            label={t('marketing.issue.recipients')}
            value={t('marketing.memberCount', { count: recipientCount })}
          />
          {template.lastSegment && <Banner icon="information-outline" message={t('marketing.issue.repeatWarning')} />}
          <AppText variant="detail" color="textSecondary">
            {t('marketing.issue.reviewMessage')}
          </AppText>
        </>
      ),
      footer: (
        <>
          <Button
            grow={1}
            variant="neutral"
            label={t('common.back')}
            disabled={isSubmitting}
            onPress={() => setStep(segment === 'selected' ? 'members' : 'segment')}
          />
          <Button
            grow={3}
            label={t('marketing.issue.confirm', { count: recipientCount })}
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      ),
    };
  }

  function buildResultStep(issuedBatch: CouponBatch): StepContent {
    return {
      title: t('marketing.issue.done', { count: issuedBatch.recipientCount }),
      children: (
        <>
          <CouponSummary template={template} />
          <Banner icon="check-circle-outline" tone="success" message={getDeliverySummary(t, issuedBatch)} />
        </>
      ),
      footer: <Button grow={1} label={t('common.done')} onPress={onClose} />,
    };
  }

  const buildStep = { segment: buildSegmentStep, members: buildMembersStep, review: buildReviewStep }[step];
  return (
    <Sheet
      {...(batch ? buildResultStep(batch) : buildStep())}
      hasUnsavedChanges={!batch && selectedMembers.length > 0}
      onClose={onClose}
    />
  );
}
