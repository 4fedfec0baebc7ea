import type { Permission } from '@/common/api/staffApi.generated';

/** Keys under `staff.permissions`. A translation key cannot contain the permission's dot. */
export const PERMISSION_KEYS = {
  'orders.manage': 'ordersManage',
  'menu.edit': 'menuEdit',
  'members.view': 'membersView',
  'members.adjust': 'membersAdjust',
  'marketing.send': 'marketingSend',
  'accounts.edit': 'accountsEdit',
  'reports.view': 'reportsView',
  'staff.manage': 'staffManage',
} as const satisfies Record<Permission, string>;

export function isPermission(text: string): text is Permission {
  return text in PERMISSION_KEYS;
}

export const PERMISSIONS = Object.keys(PERMISSION_KEYS).filter(isPermission);
