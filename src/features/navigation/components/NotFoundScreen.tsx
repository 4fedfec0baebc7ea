import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { Screen } from '@/src/components/layout/Screen';
import { useSession } from '@/src/hooks/useSession';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const signedInHref = session?.membership ? '/' : '/welcome';
  return (
    <Screen isRoot title={t('common.appName')}>
      <EmptyState
        icon="map-marker-question-outline"
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
        action={{ label: t('common.goHome'), onPress: () => router.replace(session ? signedInHref : '/sign-in') }}
      />
    </Screen>
  );
}
