import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AuditEntry } from '@/common/api/staffApi.generated';
import { formatOrderNumber } from '@/common/formatters';
import { AppText } from '@/src/components/AppText';
import type { IconName } from '@/src/components/Icon';
import { IconTile } from '@/src/components/IconTile';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useIsWide } from '@/src/hooks/useIsWide';
import { getDiningTableName } from '@/src/i18n/getDiningTableName';
import { createStyles, radius, spacing, type Tone } from '@/src/theme';
import { useAuditChanges } from '../hooks/useAuditChanges';

const TARGET_APPEARANCE: Record<string, { icon: IconName; tone: Tone }> = {
  dayClosing: { icon: 'cash-register', tone: 'success' },
  diningTable: { icon: 'qrcode', tone: 'ready' },
  invite: { icon: 'email-fast-outline', tone: 'delivery' },
  ledgerEntry: { icon: 'notebook-outline', tone: 'warning' },
  member: { icon: 'account-outline', tone: 'primary' },
  order: { icon: 'receipt-text-outline', tone: 'error' },
  role: { icon: 'shield-account-outline', tone: 'delivery' },
  staff: { icon: 'shield-account-outline', tone: 'delivery' },
};

function getTargetLabel(t: TFunction, targetType: string, targetName: string): string {
  switch (targetType) {
    case 'order':
      return t('common.orderTitle', { number: formatOrderNumber(Number(targetName)) });
    case 'diningTable':
      return getDiningTableName(t, targetName);
    default:
      return targetName || t('common.deletedMember');
  }
}

export function AuditEntryRow({ entry }: { entry: AuditEntry }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const isWide = useIsWide();
  const changes = useAuditChanges(entry);
  const [targetType = ''] = entry.action.split('.');
  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      <IconTile icon="cog-outline" tone="neutral" size={40} {...TARGET_APPEARANCE[targetType]} />
      <Column grow>
        <AppText variant="bodyStrong">
          {t(`audit.actions.${entry.action}`)}
          {entry.targetName !== null && ` · ${getTargetLabel(t, targetType, entry.targetName)}`}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {entry.staffName} · {formatDateTime(entry.createdAt)}
        </AppText>
        {(changes.length > 0 || Boolean(entry.reason)) && (
          <View style={[styles.changes, isWide && styles.inlineChanges]}>
            {changes.map(({ label, oldText, newText }) => (
              <AppText key={label} variant="detail" color="textSecondary">
                {label}: <AppText variant="label">{[oldText, newText].filter(Boolean).join(' → ')}</AppText>
              </AppText>
            ))}
            {entry.reason ? <AppText variant="detail">“{entry.reason}”</AppText> : null}
          </View>
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingVertical: spacing.md },
  changes: {
    gap: 2,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
  inlineChanges: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
}));
