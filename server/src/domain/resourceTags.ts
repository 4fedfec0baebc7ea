/**
 * A query lists the resources that it reads and a mutation those that it writes.
 * The tags drive cache invalidation in the clients and the change events between devices.
 */
export const RESOURCE_TAGS = [
  'Audit',
  'Ledger',
  'Marketing',
  'Members',
  'Menu',
  'Notifications',
  'Orders',
  'Reservations',
  'Staff',
  'Store',
  'DiningTables',
] as const;

export type ResourceTag = (typeof RESOURCE_TAGS)[number];
