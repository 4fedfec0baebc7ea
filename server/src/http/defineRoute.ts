import type { Readable } from 'node:stream';
import type { z } from 'zod';
import type { AppContext } from '../context.js';
import type { Language } from '../domain/languages.js';
import type { ResourceTag } from '../domain/resourceTags.js';
import type { AccessRule, CallerOf } from './callers.js';
import type { IdempotencyScope } from './idempotency.js';

/** A response body that is sent as it is: a file, a stream, or JSON that is already serialized. */
export class RawResponse {
  constructor(
    readonly body: Buffer | string | Readable,
    readonly headers: Record<string, string> = {},
    /** Sent in place of `body` to clients that accept gzip, which saves compressing a cached body again. */
    readonly gzippedBody?: Buffer,
  ) {}
}

interface RouteDefinition<Rule extends AccessRule, Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  operationId: string;
  summary: string;
  accessRule: Rule;
  /** What a GET reads, or what another method writes. */
  tags: ResourceTag[];
  /** Requires the Idempotency-Key header. The service passes `idempotencyScope` to runIdempotent. */
  idempotent?: true;
  /** Makes the request multipart/form-data, with one part named `file`. */
  maxFileBytes?: number;
  paramsSchema?: z.ZodType<Params>;
  querySchema?: z.ZodType<Query>;
  bodySchema?: z.ZodType<Body>;
  /** The JSON body of the 200 response. Without it or `responseContentType` the route responds 204. */
  responseSchema?: z.ZodType<Result>;
  /** The media type of a RawResponse that is not JSON. */
  responseContentType?: string;
}

export interface RouteRequest<Rule extends AccessRule, Params, Query, Body> {
  context: AppContext;
  caller: CallerOf<Rule>;
  params: Params;
  query: Query;
  body: Body;
  /** From the Accept-Language header. */
  readonly language: Language;
  readonly ipAddress: string;
  /** Available to routes that set `idempotent`. */
  readonly idempotencyScope: IdempotencyScope;
  /** Available to routes that set `maxFileBytes`. */
  readonly file: Buffer;
}

export interface Route extends RouteDefinition<AccessRule, unknown, unknown, unknown, unknown> {
  handle(request: RouteRequest<AccessRule, unknown, unknown, unknown>): unknown;
}

/** One declaration gives a route its access check, validation, types and OpenAPI operation. */
export function defineRoute<
  const Rule extends AccessRule,
  Params = undefined,
  Query = undefined,
  Body = undefined,
  Result = void,
>(
  definition: RouteDefinition<Rule, Params, Query, Body, Result>,
  handle: (
    request: RouteRequest<Rule, Params, Query, Body>,
  ) => NoInfer<Result> | Promise<NoInfer<Result> | RawResponse>,
): Route {
  return { ...definition, handle };
}
