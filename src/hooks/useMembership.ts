import { createContext, use } from 'react';
import type { Membership, Permission } from '@/common/api/staffApi.generated';

export const MembershipContext = createContext<Membership | null>(null);

/** The signed-in staff member, their role and their store. */
export function useMembership(): Membership {
  const membership = use(MembershipContext);
  if (!membership) {
    throw new Error('useMembership requires a route in the (staff) group');
  }
  return membership;
}

export function useHasPermission(permission: Permission): boolean {
  return useMembership().role.permissions.includes(permission);
}
