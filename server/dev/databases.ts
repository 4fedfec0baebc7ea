import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { readDatabaseUrl } from '../src/configuration.js';
import { withConnection } from '../src/database/connection.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/dishbell_dev';

export function getDevelopmentDatabaseUrl(): string {
  return readDatabaseUrl({ DATABASE_URL: DEFAULT_DATABASE_URL, ...process.env });
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function createDatabaseIfAbsent(databaseUrl: string, templateName = 'template1'): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  await withConnection(replaceDatabaseName(databaseUrl, 'postgres'), async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
    if (rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)}`,
      );
    }
  });
}

/** Creates a database with a unique name on the development server, and returns its URL. */
export async function createTemporaryDatabase(purpose: string, templateUrl?: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    getDevelopmentDatabaseUrl(),
    `dishbell_${purpose}_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfAbsent(databaseUrl, templateUrl && getDatabaseName(templateUrl));
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await withConnection(replaceDatabaseName(databaseUrl, 'postgres'), (client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} with (force)`),
  );
}
