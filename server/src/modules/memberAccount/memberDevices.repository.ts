import type { Executor } from '../../database/connection.js';
import { memberDevices } from '../../database/schema/index.js';

export async function insertMemberDevice(executor: Executor, values: typeof memberDevices.$inferInsert): Promise<void> {
  await executor.insert(memberDevices).values(values);
}
