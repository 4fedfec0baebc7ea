import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CouponTemplate } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { IconButton } from '@/src/components/IconButton';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { Pill } from '@/src/components/Pill';
import { ProgressBar } from '@/src/components/ProgressBar';
import { useFormatters } from '@/src/hooks/useFormatters';
import { spacing } from '@/src/theme';
import { getTemplateTone, SEGMENT_ICONS, TRIGGER_APPEARANCE } from '../utils/marketingAppearance';
import { CouponSummary } from './CouponSummary';

interface CouponTemplateCardProps {
  template: CouponTemplate;
  onEdit(): void;
  onIssue(): void;
}

export function CouponTemplateCard({ template, onEdit, onIssue }: CouponTemplateCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { issuedCount, usedCount, salesTotal, lastSegment, pointsCost } = template;
  const tone = getTemplateTone(template);
  const usageText =
    issuedCount > 0 ? t('marketing.coupons.usage', { usedCount, issuedCount }) : t('marketing.coupons.notIssued');
  return (
    <View role="article" aria-label={template.title} style={styles.article}>
      <Card stripeTone={tone} style={styles.card}>
        <CouponSummary template={template}>
          <Row wrap gap="xs">
            {template.automationTriggers.map((trigger) => (
              <Pill
                key={trigger}
                icon="autorenew"
                tone={TRIGGER_APPEARANCE[trigger].tone}
                label={t(`marketing.automations.triggers.${trigger}`)}
              />
            ))}
            {pointsCost !== null && (
              <Pill icon="gift-outline" tone="warning" label={t('common.points', { count: pointsCost })} />
            )}
            {lastSegment && <Pill icon={SEGMENT_ICONS[lastSegment]} label={t(`marketing.segments.${lastSegment}`)} />}
          </Row>
        </CouponSummary>
        <Column gap="xs">
          <ProgressBar label={usageText} fraction={issuedCount > 0 ? usedCount / issuedCount : 0} tone={tone} />
          <Row gap="xs">
            <Column grow>
              <AppText variant="label">{usageText}</AppText>
              {salesTotal > 0 && (
                <AppText variant="caption" color="textSecondary">
                  {t('marketing.coupons.sales', { amount: formatMoney(salesTotal) })}
                </AppText>
              )}
            </Column>
            <IconButton icon="pencil-outline" label={t('marketing.coupons.edit')} onPress={onEdit} />
            <Button variant="text" label={t('marketing.issue.action')} style={styles.issueButton} onPress={onIssue} />
          </Row>
        </Column>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  article: { flexGrow: 1 },
  card: { flexGrow: 1, justifyContent: 'space-between', paddingBottom: spacing.xs },
  issueButton: { marginRight: -spacing.sm, paddingHorizontal: spacing.sm },
});
