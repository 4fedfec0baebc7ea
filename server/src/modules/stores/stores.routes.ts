import { defineRoute } from '../../http/defineRoute.js';
import { storeSlugParamsSchema } from '../../http/schemas.js';
import { createStoreInputSchema, setupProgressSchema, storefrontSchema, storeSchema } from './stores.schemas.js';
import { createStore, getSetupProgress, getStorefront, markQrShared } from './stores.service.js';

export const storesRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/store',
      operationId: 'createStore',
      summary: 'Create a store, with the caller as its owner',
      accessRule: 'user',
      tags: ['Store'],
      idempotent: true,
      bodySchema: createStoreInputSchema,
      responseSchema: storeSchema,
    },
    ({ context, caller, body, idempotencyScope }) => createStore(context, caller, body, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/store/setup-progress',
      operationId: 'getSetupProgress',
      summary: 'Get which opening steps are done',
      accessRule: 'staff',
      tags: ['Store', 'Menu'],
      responseSchema: setupProgressSchema,
    },
    ({ context, caller }) => getSetupProgress(context, caller),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/store/qr-shared',
      operationId: 'markQrShared',
      summary: 'Record that the store QR was shared',
      accessRule: 'staff',
      tags: ['Store'],
    },
    ({ context, caller }) => markQrShared(context, caller),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/public/stores/:storeSlug',
      operationId: 'getStorefront',
      summary: "Get a store's public details, availability and order slots",
      accessRule: 'public',
      tags: ['Store'],
      paramsSchema: storeSlugParamsSchema,
      responseSchema: storefrontSchema,
    },
    ({ context, params }) => getStorefront(context, params.storeSlug),
  ),
];
