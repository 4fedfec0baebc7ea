import type { ReactNode } from 'react';
import { PermissionGate } from '@/src/components/PermissionGate';
import { AccountsScreen } from '@/src/features/accounts/components/AccountsScreen';

export default function AccountsRoute(): ReactNode {
  return (
    <PermissionGate anyOf={['accounts.edit']}>
      <AccountsScreen />
    </PermissionGate>
  );
}
