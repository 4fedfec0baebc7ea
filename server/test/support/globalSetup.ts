import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/database/migrations.js';

/** Migrates one template database, which each test file copies. */
export async function setup(project) {
  const templateDatabaseUrl = await createTemporaryDatabase('template');
  await migrateDatabase(templateDatabaseUrl);
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
