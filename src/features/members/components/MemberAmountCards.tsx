import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MemberDetail } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Button, type ButtonProps } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useHasPermission } from '@/src/hooks/useMembership';
import type { Tone } from '@/src/theme';

interface AmountCardProps {
  label: string;
  value: string;
  caption?: string;
  tone: Tone;
  action: ButtonProps;
}

function AmountCard({ label, value, caption, tone, action }: AmountCardProps): ReactNode {
  const canAdjust = useHasPermission('members.adjust');
  return (
    <Card stripeTone={tone} style={styles.card}>
      <Column accessible>
        <AppText variant="captionStrong" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="headline">{value}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </Column>
      {canAdjust && <Button style={styles.button} {...action} />}
    </Card>
  );
}

interface MemberAmountCardsProps {
  member: MemberDetail;
  onTopUp(): void;
  onAdjustPoints(): void;
}

export function MemberAmountCards({ member, onTopUp, onAdjustPoints }: MemberAmountCardsProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatShortMoney } = useFormatters();
  return (
    <Row wrap gap="md" align="stretch">
      <AmountCard
        label={t('members.balance')}
        value={formatMoney(member.balance)}
        caption={
          member.bonusBalance > 0
            ? t('members.includesBonus', { amount: formatShortMoney(member.bonusBalance) })
            : undefined
        }
        tone="success"
        action={{ label: t('members.topUp.title'), onPress: onTopUp }}
      />
      <AmountCard
        label={t('members.points')}
        value={formatNumber(member.points)}
        tone="warning"
        action={{ label: t('members.adjust.action'), variant: 'tinted', onPress: onAdjustPoints }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, minWidth: '40%', justifyContent: 'space-between' },
  label: { textTransform: 'uppercase' },
  button: { minHeight: 44 },
});
