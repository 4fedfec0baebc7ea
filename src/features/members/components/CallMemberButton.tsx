import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { MemberDetail } from '@/common/api/staffApi.generated';
import { showToast } from '@/src/components/feedback/toast';
import { IconButton } from '@/src/components/IconButton';

export function CallMemberButton({ member }: { member: MemberDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="phone-outline"
      color="primary"
      label={t('members.call', { name: member.name })}
      onPress={() => Linking.openURL(`tel:${member.phone}`).catch(() => showToast(t('members.callFailed'), 'warning'))}
    />
  );
}
