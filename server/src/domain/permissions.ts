export const PERMISSIONS = [
  'orders.manage',
  'menu.edit',
  'members.view',
  'members.adjust',
  'marketing.send',
  'accounts.edit',
  'reports.view',
  'staff.manage',
] as const;

export type Permission = (typeof PERMISSIONS)[number];
