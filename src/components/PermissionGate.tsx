import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Permission } from '@/common/api/staffApi.generated';
import { useMembership } from '../hooks/useMembership';
import { EmptyState } from './feedback/EmptyState';
import { Screen } from './layout/Screen';

/** Wraps a route's screen. A role that holds none of `anyOf` gets an explanation in its place. */
export function PermissionGate({ anyOf, children }: { anyOf: Permission[]; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { role, store } = useMembership();
  if (anyOf.some((permission) => role.permissions.includes(permission))) {
    return children;
  }
  return (
    <Screen title={store.name} isRoot>
      <EmptyState
        icon="lock-outline"
        title={t('common.noAccessTitle')}
        message={t('common.noAccessMessage')}
        action={{ label: t('common.goHome'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
