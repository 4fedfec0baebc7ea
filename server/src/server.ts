import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { closeContext, type AppContext } from './context.js';
import { requireMigratedDatabase } from './database/migrations.js';
import { getListeningPort } from './http/getListeningPort.js';
import { startJobRunner } from './jobs/runner.js';
import { startChangeSocketServer } from './modules/changes/changeSocketServer.js';

const SHUTDOWN_TIMEOUT_MS = 15_000;

export interface RunningServer {
  port: number;
  stop(): Promise<void>;
}

/** Listens for requests and sockets. Stopping lets requests in flight finish, for at most SHUTDOWN_TIMEOUT_MS. */
export async function startHttpServer(context: AppContext, app: RequestListener): Promise<RunningServer> {
  const httpServer = createServer(app);
  const changeSocketServer = await startChangeSocketServer(context, httpServer);
  httpServer.listen(context.configuration.port, context.configuration.listenAddress);
  await once(httpServer, 'listening');
  return {
    port: getListeningPort(httpServer),
    async stop() {
      const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await Promise.all([once(httpServer.close(), 'close'), changeSocketServer.stop()]);
      clearTimeout(timeout);
    },
  };
}

/** Starts the HTTP server and the scheduled jobs. */
export async function startServer(context: AppContext, app: RequestListener): Promise<RunningServer> {
  await requireMigratedDatabase(context.configuration.databaseUrl);
  const jobRunner = await startJobRunner(context);
  const httpServer = await startHttpServer(context, app);
  context.logger.info({ port: httpServer.port }, 'server started');
  return {
    port: httpServer.port,
    async stop() {
      await Promise.all([httpServer.stop(), jobRunner.stop()]);
      await closeContext(context);
      context.logger.info('server stopped');
    },
  };
}
