import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import { errorDefinitions, type ErrorDefinition } from '../src/domain/errors/DomainError.js';
import { API_BASE_PATH } from '../src/http/apiRouter.js';
import type { Route } from '../src/http/defineRoute.js';
import { tokenSchema } from '../src/http/schemas.js';
import { changeSocketPaths } from '../src/modules/changes/changes.schemas.js';

const binarySchema = z.string().meta({ format: 'binary' });

const apiErrorSchema = z
  .union(
    Object.entries<ErrorDefinition>(errorDefinitions).map(([code, { status, detailsSchema }]) =>
      z
        .object({ code: z.literal(code), message: z.string(), ...(detailsSchema && { details: detailsSchema }) })
        .describe(`HTTP ${status}`),
    ),
  )
  .meta({ id: 'ApiError' });

function describeRequestBody({ bodySchema, maxFileBytes }: Route): Pick<ZodOpenApiOperationObject, 'requestBody'> {
  if (maxFileBytes !== undefined) {
    const fields = bodySchema instanceof z.ZodObject ? bodySchema.shape : {};
    const schema = z.object({ ...fields, file: binarySchema });
    return { requestBody: { required: true, content: { 'multipart/form-data': { schema } } } };
  }
  return bodySchema ? { requestBody: { required: true, content: { 'application/json': { schema: bodySchema } } } } : {};
}

function describeSuccess({ responseSchema, responseContentType }: Route): ZodOpenApiOperationObject['responses'] {
  if (!responseSchema && !responseContentType) {
    return { 204: { description: 'Success' } };
  }
  const content = { [responseContentType ?? 'application/json']: { schema: responseSchema ?? binarySchema } };
  return { 200: { description: 'Success', content } };
}

// zod-openapi fails on keys that are set to undefined, so optional keys are spread in.
function describeOperation(route: Route): ZodOpenApiOperationObject {
  return {
    operationId: route.operationId,
    summary: route.summary,
    tags: route.tags,
    'x-access-rule': route.accessRule,
    security: route.accessRule === 'public' ? [] : [{ bearerToken: [] }],
    requestParams: {
      ...(route.paramsSchema instanceof z.ZodObject && { path: route.paramsSchema }),
      ...(route.querySchema instanceof z.ZodObject && { query: route.querySchema }),
      ...(route.idempotent && { header: z.object({ 'Idempotency-Key': tokenSchema }) }),
    },
    ...describeRequestBody(route),
    responses: {
      ...describeSuccess(route),
      default: { description: 'Error', content: { 'application/json': { schema: apiErrorSchema } } },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = { ...changeSocketPaths };
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Dishbell API', version: '1.0.0' },
    servers: [{ url: API_BASE_PATH }],
    components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
