import { defineRoute } from '../../http/defineRoute.js';
import { storeSlugParamsSchema } from '../../http/schemas.js';
import { getDisplayLink, replaceDisplayToken } from './displayLink.js';
import {
  createStoreInputSchema,
  currencyLockSchema,
  displayLinkSchema,
  setupProgressSchema,
  storeChangesSchema,
  storefrontSchema,
  storePauseInputSchema,
  storeSchema,
} from './stores.schemas.js';
import {
  createStore,
  getCurrencyLock,
  getSetupProgress,
  getStorefront,
  markQrShared,
  setStorePause,
} from './stores.service.js';
import { updateStore } from './updateStore.js';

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
      method: 'patch',
      path: '/store',
      operationId: 'updateStore',
      summary: 'Change the given settings of the store',
      accessRule: ['staff.manage'],
      tags: ['Store', 'Audit'],
      bodySchema: storeChangesSchema,
      responseSchema: storeSchema,
    },
    ({ context, caller, body }) => updateStore(context, caller, body),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/store/pause',
      operationId: 'setStorePause',
      summary: 'Pause or resume member orders',
      accessRule: ['orders.manage'],
      tags: ['Store'],
      bodySchema: storePauseInputSchema,
      responseSchema: storeSchema,
    },
    ({ context, caller, body }) => setStorePause(context, caller, body.duration),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/store/currency-lock',
      operationId: 'getCurrencyLock',
      summary: "Get whether recorded money has locked the store's currency",
      accessRule: ['staff.manage'],
      tags: ['Orders', 'Ledger', 'Members'],
      responseSchema: currencyLockSchema,
    },
    ({ context, caller }) => getCurrencyLock(context, caller),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/store/display-link',
      operationId: 'getDisplayLink',
      summary: "Get the number display's link",
      accessRule: 'staff',
      tags: ['Store'],
      responseSchema: displayLinkSchema,
    },
    ({ context, caller }) => getDisplayLink(context, caller),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/store/display-token',
      operationId: 'replaceDisplayToken',
      summary: "Replace the number display's token, which invalidates its previous link",
      accessRule: ['staff.manage'],
      tags: ['Store', 'Audit'],
      responseSchema: displayLinkSchema,
    },
    ({ context, caller }) => replaceDisplayToken(context, caller),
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
