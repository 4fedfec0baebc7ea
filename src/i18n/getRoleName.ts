import type { TFunction } from 'i18next';

/** The server names the Owner role; every other role has the name that the store gave it. */
export function getRoleName(t: TFunction, role: { name: string; isOwner: boolean }): string {
  return role.isOwner ? t('staff.owner') : role.name;
}
