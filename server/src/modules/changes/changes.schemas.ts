import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { RESOURCE_TAGS } from '../../domain/resourceTags.js';
import { tokenSchema } from '../../http/schemas.js';

export const socketCredentialsSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('staff'), token: tokenSchema }),
    z.object({ type: z.literal('member'), token: tokenSchema }),
    z.object({ type: z.literal('display'), token: tokenSchema, storeSlug: tokenSchema }),
  ])
  .meta({ id: 'SocketCredentials' });

const socketMessageSchema = z
  .object({ type: z.enum(['ready', 'change', 'heartbeat']), tags: z.array(z.enum(RESOURCE_TAGS)) })
  .meta({ id: 'SocketMessage' });

export type SocketCredentials = z.output<typeof socketCredentialsSchema>;
export type SocketMessage = z.output<typeof socketMessageSchema>;

/** OpenAPI cannot describe WebSocket messages, so they are given as the bodies of the upgrade request and response. */
export const changeSocketPaths: ZodOpenApiPathsObject = {
  '/changes': {
    get: {
      operationId: 'openChangeSocket',
      summary: 'Open a WebSocket that announces changed resources',
      security: [],
      requestBody: {
        description: "The client's first WebSocket message, not an HTTP body",
        content: { 'application/json': { schema: socketCredentialsSchema } },
      },
      responses: {
        101: {
          description: "Each of the server's WebSocket messages",
          content: { 'application/json': { schema: socketMessageSchema } },
        },
        429: { description: "The client's IP address has too many open sockets" },
      },
    },
  },
};
