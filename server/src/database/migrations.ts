import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { withConnection } from './connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withConnection(databaseUrl, async (client) => {
    // The lock serializes concurrent deployments, and is released when the connection closes.
    await client.query("select pg_advisory_lock(hashtext('dishbell.migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await migrateJobQueue({ connectionString: databaseUrl });
  });
}
