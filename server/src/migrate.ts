import { readDatabaseUrl } from './configuration.js';
import { migrateDatabase } from './database/migrations.js';
import { runEntryPoint } from './process.js';

runEntryPoint(async () => {
  await migrateDatabase(readDatabaseUrl(process.env));
  console.log('The database is up to date.');
});
