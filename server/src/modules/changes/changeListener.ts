import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import type { AppContext } from '../../context.js';
import { CHANGE_CHANNEL, changeEventSchema, type ChangeEvent } from './publishChange.js';

export const LISTENER_APPLICATION_NAME = 'dishbell-change-listener';
const RECONNECT_DELAY_MS = 500;
const HEALTH_CHECK_INTERVAL_MS = 30_000;
const QUERY_TIMEOUT_MS = 10_000;

interface ChangeHandlers {
  onChange(event: ChangeEvent): void;
  /** Called each time LISTEN takes effect. Events published before that were not received. */
  onListening(): void;
}

export interface ChangeListener {
  stop(): Promise<void>;
}

/** Listens on one connection. Rejects when that connection fails or `stopSignal` aborts. */
async function listenUntilFailure(
  context: AppContext,
  handlers: ChangeHandlers,
  stopSignal: AbortSignal,
): Promise<never> {
  const client = new pg.Client({
    connectionString: context.configuration.databaseUrl,
    application_name: LISTENER_APPLICATION_NAME,
    connectionTimeoutMillis: QUERY_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  const failureController = new AbortController();
  const signal = AbortSignal.any([stopSignal, failureController.signal]);
  client.on('error', (error) => failureController.abort(error));
  client.on('notification', ({ payload = '' }) => {
    try {
      handlers.onChange(changeEventSchema.parse(JSON.parse(payload)));
    } catch (error) {
      context.logger.error({ err: error }, 'change event could not be delivered');
    }
  });
  try {
    await client.connect();
    await client.query(`listen ${CHANGE_CHANNEL}`);
    handlers.onListening();
    // A connection that a firewall drops emits no error until something is written to it.
    for (;;) {
      await delay(HEALTH_CHECK_INTERVAL_MS, undefined, { signal });
      await client.query('select 1');
    }
  } finally {
    await client.end();
  }
}

/** Receives the change events of every server process, and reconnects until stopped. Resolves after the first attempt. */
export function startChangeListener(context: AppContext, handlers: ChangeHandlers): Promise<ChangeListener> {
  const stopController = new AbortController();
  const { signal } = stopController;

  return new Promise((resolve) => {
    function handleListening(): void {
      handlers.onListening();
      resolve({ stop });
    }

    async function handleFailure(error: unknown): Promise<void> {
      resolve({ stop });
      if (!signal.aborted) {
        context.logger.warn({ err: error }, 'change listener lost its database connection');
        await delay(RECONNECT_DELAY_MS);
      }
    }

    async function listenUntilStopped(): Promise<void> {
      while (!signal.aborted) {
        await listenUntilFailure(context, { ...handlers, onListening: handleListening }, signal).catch(handleFailure);
      }
    }

    async function stop(): Promise<void> {
      stopController.abort();
      await completion;
    }

    const completion = listenUntilStopped();
  });
}
