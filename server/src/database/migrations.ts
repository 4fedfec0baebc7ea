import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import type pg from 'pg';
import { StartupError } from '../process.js';
import { withConnection } from './connection.js';

const MIGRATION_CONFIG = { migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)) };
/** Where Drizzle records each applied migration. */
const MIGRATIONS_TABLE = 'drizzle.__drizzle_migrations';

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withConnection(databaseUrl, async (client) => {
    // The lock serializes concurrent deployments, and is released when the connection closes.
    await client.query("select pg_advisory_lock(hashtext('dishbell.migrations'))");
    await migrate(drizzle(client), MIGRATION_CONFIG);
    await migrateJobQueue({ connectionString: databaseUrl });
  });
}

async function countAppliedMigrations(client: pg.Client): Promise<number> {
  const tableResult = await client.query('select where to_regclass($1) is not null', [MIGRATIONS_TABLE]);
  return tableResult.rows.length === 0 ? 0 : (await client.query(`select from ${MIGRATIONS_TABLE}`)).rows.length;
}

export async function requireMigratedDatabase(databaseUrl: string): Promise<void> {
  const appliedCount = await withConnection(databaseUrl, countAppliedMigrations);
  const requiredCount = readMigrationFiles(MIGRATION_CONFIG).length;
  if (appliedCount < requiredCount) {
    throw new StartupError(`The database has ${appliedCount} of ${requiredCount} migrations. Run "npm run migrate".`);
  }
  if (appliedCount > requiredCount) {
    throw new StartupError(
      `The database has ${appliedCount} migrations and this release has ${requiredCount}. Start the newer release.`,
    );
  }
}
