import compression from 'compression';
import cors from 'cors';
import { sql } from 'drizzle-orm';
import express, { type Express } from 'express';
import type { AppContext } from './context.js';
import { API_BASE_PATH, createApiRouter } from './http/apiRouter.js';
import { createErrorHandler, handleUnknownPath } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createSecurityHeaders } from './http/securityHeaders.js';
import { createWebRouter } from './http/webRouter.js';
import { routes } from './routes.js';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('trust proxy', context.configuration.trustedProxyCount);
  app.use(createRequestLogger(context.logger));
  app.use(createSecurityHeaders(context.configuration));
  // Any origin may call the API: it authenticates by bearer token and uses no cookies.
  app.use(
    API_BASE_PATH,
    cors({ maxAge: PREFLIGHT_MAX_AGE_SECONDS, exposedHeaders: ['ETag', 'Content-Disposition'] }),
    compression(),
    createApiRouter(context, routes),
  );
  app.get('/health', async (_request, response) => {
    await context.database.execute(sql`select 1`);
    response.set({ 'Cache-Control': 'no-store', 'Access-Control-Allow-Origin': '*' }).json({ status: 'ok' });
  });
  app.use(createWebRouter(context.configuration));
  app.use(handleUnknownPath);
  app.use(createErrorHandler(context.logger));
  return app;
}
