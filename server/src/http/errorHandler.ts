import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';
import { DomainError } from '../domain/errors/DomainError.js';

export function handleUnknownPath(request: Request): never {
  throw new DomainError('NOT_FOUND', `no route matches ${request.method} ${request.path}`);
}

/** Express and its body parser report client errors with a 4xx `status` property. */
function toRefusal(error: unknown): DomainError | undefined {
  if (error instanceof DomainError) {
    return error;
  }
  if (!(error instanceof Error && 'status' in error && typeof error.status === 'number' && error.status < 500)) {
    return undefined;
  }
  if (error.status === 404) {
    return new DomainError('NOT_FOUND', 'file was not found');
  }
  return new DomainError(error.status === 413 ? 'PAYLOAD_TOO_LARGE' : 'REQUEST_MALFORMED', error.message);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const refusal = toRefusal(error);
    if (!refusal) {
      logger.error({ err: error, operationId: response.locals.operationId }, 'request failed');
    }
    const { status, code, message, details } = refusal ?? new DomainError('INTERNAL_ERROR', 'internal server error');
    response.status(status).json({ code, message, details });
  };
}
