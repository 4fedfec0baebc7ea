import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { MemberSummary } from '@/common/api/staffApi.generated';
import { AppText } from '@/src/components/AppText';
import { Avatar } from '@/src/components/Avatar';
import { Column } from '@/src/components/layout/Column';
import { Row } from '@/src/components/layout/Row';
import { Touchable } from '@/src/components/Touchable';
import { useFormatters } from '@/src/hooks/useFormatters';
import { createStyles, radius, spacing } from '@/src/theme';

/** In a narrower window the last visit goes under the phone. */
const MIN_SINGLE_LINE_WIDTH = 375;

interface MemberRowProps {
  member: MemberSummary;
  isSelected: boolean;
  onPress(): void;
}

export function MemberRow({ member, isSelected, onPress }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney, formatPhone, formatRelativeDate, getBusinessDate } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const separator = width / fontScale < MIN_SINGLE_LINE_WIDTH ? '\n' : ' · ';
  const visitText = member.lastVisitAt && formatRelativeDate(getBusinessDate(member.lastVisitAt));
  return (
    <Touchable style={[styles.row, isSelected && styles.selectedRow]} onPress={onPress}>
      <Avatar name={member.name} />
      <Column grow>
        <Row>
          <AppText grow variant="bodyStrong" numberOfLines={1}>
            {member.name}
          </AppText>
          <AppText variant="amount">{formatMoney(member.balance)}</AppText>
        </Row>
        <Row align="baseline">
          <AppText grow variant="detail" color="textSecondary">
            {[formatPhone(member.phone), visitText].filter(Boolean).join(separator)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('common.points', { count: member.points })}
          </AppText>
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles(({ tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.md,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  selectedRow: { backgroundColor: tones.primary.tint },
}));
