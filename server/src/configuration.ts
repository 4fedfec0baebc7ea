import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { StartupError } from './process.js';

const existingPathSchema = z.string().refine(existsSync, 'must be an existing path');

const databaseVariablesSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

const serverVariablesSchema = databaseVariablesSchema.extend({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, abort: true })
    .refine((url) => new URL(url).pathname === '/', 'must not have a path'),
  WEB_ROOT: existingPathSchema.default('../dist'),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  MAP_ARCHIVE_PATH: existingPathSchema.optional(),
  LISTEN_ADDRESS: z.string().optional(),
});

const smtpVariablesSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  EMAIL_FROM: z.string().includes('@'),
});

export interface ServerConfiguration {
  databaseUrl: string;
  port: number;
  /** Undefined listens on every interface. */
  listenAddress?: string;
  /** Origin that QR codes and links use, without a trailing slash. */
  publicUrl: string;
  webRoot: string;
  /** Number of reverse proxies in front of the server. */
  trustedProxyCount: number;
  mapArchivePath?: string;
}

export interface SmtpConfiguration {
  smtpUrl: string;
  emailFrom: string;
}

function parseVariables<Variables>(schema: z.ZodType<Variables>, environment: NodeJS.ProcessEnv): Variables {
  // Environment files often list a variable without a value, which means that it is not set.
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new StartupError(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseVariables(databaseVariablesSchema, environment).DATABASE_URL;
}

export function readServerConfiguration(environment: NodeJS.ProcessEnv): ServerConfiguration {
  const variables = parseVariables(serverVariablesSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    listenAddress: variables.LISTEN_ADDRESS,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    webRoot: resolve(variables.WEB_ROOT),
    trustedProxyCount: variables.TRUST_PROXY,
    mapArchivePath: variables.MAP_ARCHIVE_PATH ? resolve(variables.MAP_ARCHIVE_PATH) : undefined,
  };
}

export function readSmtpConfiguration(environment: NodeJS.ProcessEnv): SmtpConfiguration {
  const variables = parseVariables(smtpVariablesSchema, environment);
  return { smtpUrl: variables.SMTP_URL, emailFrom: variables.EMAIL_FROM };
}
