import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MemberDetail } from '@/common/api/staffApi.generated';
import { formatBirthday } from '@/common/birthdays';
import { AppText } from '@/src/components/AppText';
import { Avatar } from '@/src/components/Avatar';
import { CallButton } from '@/src/components/CallButton';
import { Card } from '@/src/components/Card';
import { IconButton } from '@/src/components/IconButton';
import { Column } from '@/src/components/layout/Column';
import { Divider } from '@/src/components/layout/Divider';
import { Row } from '@/src/components/layout/Row';
import { Pill } from '@/src/components/Pill';
import { useFormatters } from '@/src/hooks/useFormatters';
import { useHasPermission } from '@/src/hooks/useMembership';
import { spacing } from '@/src/theme';

export function MemberProfileCard({
  member,
  onShowActions,
}: {
  member: MemberDetail;
  onShowActions(): void;
}): ReactNode {
  const { t, i18n } = useTranslation();
  const { formatDate, formatPhone, formatRelativeDate, getBusinessDate } = useFormatters();
  const canAdjust = useHasPermission('members.adjust');
  const registrationMonth = formatDate(getBusinessDate(member.registeredAt), { year: 'numeric', month: 'short' });
  return (
    <Card>
      <Row gap="md" style={styles.rowWithButton}>
        <Avatar name={member.name} size={56} />
        <Column grow>
          <AppText role="heading" variant="title">
            {member.name}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {t('members.memberSince', { date: registrationMonth })}
          </AppText>
        </Column>
        {canAdjust && <IconButton icon="dots-vertical" label={t('common.moreActions')} onPress={onShowActions} />}
      </Row>
      <Divider />
      <Row style={styles.rowWithButton}>
        <Column grow>
          <AppText selectable variant="bodyStrong">
            {formatPhone(member.phone)}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {member.lastVisitAt
              ? `${t('members.lastVisit')} · ${formatRelativeDate(getBusinessDate(member.lastVisitAt))}`
              : t('members.noVisit')}
          </AppText>
        </Column>
        <CallButton name={member.name} phone={member.phone} />
      </Row>
      <Row wrap>
        {member.verifiedDeviceCount > 0 ? (
          <Pill
            tone="success"
            icon="cellphone-check"
            label={t('members.verifiedDevices', { count: member.verifiedDeviceCount })}
          />
        ) : (
          <Pill icon="cellphone-off" label={t('members.noVerifiedDevice')} />
        )}
        {member.notificationsEnabled ? (
          <Pill tone="primary" icon="bell-outline" label={t('members.notificationsOn')} />
        ) : (
          <Pill icon="bell-off-outline" label={t('members.notificationsOff')} />
        )}
        {member.hasMemberPin && <Pill icon="lock-outline" label={t('members.memberPinSet')} />}
        {member.birthday !== null && (
          <Pill tone="delivery" icon="cake-variant-outline" label={formatBirthday(member.birthday, i18n.language)} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  rowWithButton: { marginRight: -spacing.sm },
});
