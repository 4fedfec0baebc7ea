import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/src/components/layout/Screen';
import { useMembership } from '@/src/hooks/useMembership';
import { MemberDetailPane } from './MemberDetailPane';

function closeScreen(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/members');
  }
}

export function MemberDetailScreen({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const { store } = useMembership();
  return (
    <Screen title={t('members.member')} subtitle={store.name} onBack={closeScreen}>
      <MemberDetailPane memberId={memberId} onDeleted={closeScreen} />
    </Screen>
  );
}
