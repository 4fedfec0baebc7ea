import { pipeline, Readable } from 'node:stream';
import { Router, type Request, type Response } from 'express';
import type { Logger } from 'pino';
import type { z } from 'zod';
import type { AppContext } from '../context.js';
import { DomainError } from '../domain/errors/DomainError.js';
import { LANGUAGES } from '../domain/languages.js';
import { publishChange } from '../modules/changes/publishChange.js';
import { authorizeRequest } from './authentication.js';
import type { AccessRule, CallerOf } from './callers.js';
import { RawResponse, type Route, type RouteRequest } from './defineRoute.js';
import { readIdempotencyScope } from './idempotency.js';
import { resolveReplayRefusal } from './replayRefusal.js';
import { readJsonBody, readMultipartBody } from './requestBody.js';

export const API_BASE_PATH = '/api/v1';

function validateInput(schema: z.ZodType | undefined, input: unknown, location: string): unknown {
  const result = schema?.safeParse(input);
  if (result?.error) {
    const issues = result.error.issues
      .slice(0, 20)
      .map(({ path, message }) => ({ path: [location, ...path].join('.'), message }));
    throw new DomainError('VALIDATION_FAILED', issues.map(({ path, message }) => `${path}: ${message}`).join('; '), {
      issues,
    });
  }
  return result?.data;
}

function createRouteRequest(
  context: AppContext,
  route: Route,
  caller: CallerOf<AccessRule>,
  request: Request,
): RouteRequest<AccessRule, unknown, unknown, unknown> {
  return {
    context,
    caller,
    params: validateInput(route.paramsSchema, request.params, 'params'),
    query: validateInput(route.querySchema, request.query, 'query'),
    body: validateInput(route.bodySchema, request.body, 'body'),
    get language() {
      const acceptedLanguage = request.acceptsLanguages(...LANGUAGES);
      return LANGUAGES.find((language) => language === acceptedLanguage) ?? 'en';
    },
    get ipAddress() {
      return request.ip ?? '';
    },
    get idempotencyScope() {
      return readIdempotencyScope(request, route, caller, [this.params, this.query, this.body]);
    },
    get file() {
      if (!request.file) {
        throw new DomainError('REQUEST_MALFORMED', 'multipart body has no part named "file"');
      }
      return request.file.buffer;
    },
  };
}

/** A failure destroys the connection, so the client cannot mistake a partial body for a complete one. */
function sendStream(response: Response, body: Readable, logger: Logger): void {
  pipeline(body, response, (error) => {
    if (error && error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      logger.error({ err: error, operationId: response.locals.operationId }, 'response stream failed');
    }
  });
}

function sendRawResponse(
  response: Response,
  contentType: string,
  { body, headers, gzippedBody }: RawResponse,
  logger: Logger,
): void {
  response.type(contentType).set(headers);
  if (body instanceof Readable) {
    sendStream(response, body, logger);
  } else if (gzippedBody && response.req.acceptsEncodings('gzip')) {
    response.vary('Accept-Encoding').set('Content-Encoding', 'gzip').send(gzippedBody);
  } else {
    response.send(body);
  }
}

/** A device's HTTP cache outlives the session, so it may store only what anyone can read. */
function applyCachePolicy(route: Route, request: Request, response: Response): void {
  const isPublicRead = route.method === 'get' && route.accessRule === 'public';
  response.set('Cache-Control', isPublicRead ? 'private, no-cache' : 'no-store');
  // The Fetch standard adds `Cache-Control: no-cache` to a script's If-None-Match, and Express then never sends a 304.
  delete request.headers['cache-control'];
}

function sendResult(response: Response, route: Route, result: unknown, logger: Logger): void {
  if (result instanceof RawResponse) {
    sendRawResponse(response, route.responseContentType ?? 'application/json', result, logger);
  } else if (route.responseSchema) {
    response.json(result);
  } else {
    response.status(204).end();
  }
}

async function handleRequest(context: AppContext, route: Route, request: Request, response: Response): Promise<void> {
  // Access is checked before the body is read, so a refused caller cannot make the server buffer an upload.
  const caller = await authorizeRequest(context, route.accessRule, request.headers.authorization);
  if (route.maxFileBytes !== undefined) {
    await readMultipartBody(request, response, route.maxFileBytes);
  } else if (route.bodySchema) {
    await readJsonBody(request, response);
  }
  const result = await route.handle(createRouteRequest(context, route, caller, request));
  if (route.method !== 'get' && route.tags.length > 0 && caller && 'store' in caller) {
    publishChange(context, { storeId: caller.store.id, tags: route.tags });
  }
  sendResult(response, route, result, context.logger);
}

export function createApiRouter(context: AppContext, routes: Route[]): Router {
  const router = Router();
  for (const route of routes) {
    router[route.method](route.path, async (request, response) => {
      response.locals.operationId = route.operationId;
      applyCachePolicy(route, request, response);
      try {
        await handleRequest(context, route, request, response);
      } catch (error) {
        throw await resolveReplayRefusal(context, route, request, error);
      }
    });
  }
  return router;
}
