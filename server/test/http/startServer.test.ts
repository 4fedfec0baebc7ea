import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { createApp } from '../../src/app.js';
import { withConnection } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { startServer } from '../../src/server.js';
import { context } from '../support/testServer.js';

async function createEmptyDatabase() {
  const databaseUrl = await createTemporaryDatabase('start');
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

function startServerOn(databaseUrl) {
  return startServer({ ...context, configuration: { ...context.configuration, databaseUrl } }, createApp(context));
}

it('refuses to start on an empty database', async () => {
  await expect(startServerOn(await createEmptyDatabase())).rejects.toThrow('npm run migrate');
});

it('refuses to start on a database that lacks the latest migration', async () => {
  const databaseUrl = await createEmptyDatabase();
  await migrateDatabase(databaseUrl);
  await withConnection(databaseUrl, (client) =>
    client.query(
      'delete from drizzle.__drizzle_migrations where id = (select max(id) from drizzle.__drizzle_migrations)',
    ),
  );

  await expect(startServerOn(databaseUrl)).rejects.toThrow('npm run migrate');
});

it('refuses to start on a database that a newer release has migrated', async () => {
  const databaseUrl = await createEmptyDatabase();
  await migrateDatabase(databaseUrl);
  await withConnection(databaseUrl, (client) =>
    client.query("insert into drizzle.__drizzle_migrations (hash) values ('newer')"),
  );

  await expect(startServerOn(databaseUrl)).rejects.toThrow('newer release');
});
