import type { Permission } from '../../src/domain/permissions.js';
import { upsertUser } from '../../src/modules/auth/auth.repository.js';
import { insertRole } from '../../src/modules/roles/roles.repository.js';
import { insertStaff } from '../../src/modules/staff/staff.repository.js';
import type { DemoContext, DemoStore } from './demoContext.js';
import { TEST_LOGINS } from './testLogins.js';

const DEMO_STAFF: { roleName: keyof typeof TEST_LOGINS; displayName: string; permissions: Permission[] }[] = [
  { roleName: 'Cashier', displayName: 'Kit Marsh', permissions: ['orders.manage', 'members.view', 'members.adjust'] },
  { roleName: 'Kitchen', displayName: 'Jun Sato', permissions: ['orders.manage'] },
  { roleName: 'Rider', displayName: 'Ravi Nair', permissions: ['orders.manage'] },
];

export async function seedStaff({ database }: DemoContext, { owner }: DemoStore): Promise<void> {
  const { id: storeId, createdAt } = owner.store;
  for (const { roleName, displayName, permissions } of DEMO_STAFF) {
    const user = await upsertUser(database, TEST_LOGINS[roleName], createdAt);
    const role = await insertRole(database, { storeId, name: roleName, permissions });
    await insertStaff(database, { storeId, userId: user.id, roleId: role.id, displayName, createdAt });
  }
}
