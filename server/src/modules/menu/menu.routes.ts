import { defineRoute } from '../../http/defineRoute.js';
import { storeSlugParamsSchema } from '../../http/schemas.js';
import { getMenu } from './getMenu.js';
import {
  categoryInputSchema,
  categorySchema,
  editableItemSchema,
  editableMenuSchema,
  itemInputSchema,
  itemParamsSchema,
  menuSchema,
  soldOutInputSchema,
} from './menu.schemas.js';
import { createCategory, createItem, getEditableMenu, setItemSoldOut } from './menu.service.js';

export const menuRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/public/stores/:storeSlug/menu',
      operationId: 'getMenu',
      summary: "Get a store's menu, without costs",
      accessRule: 'public',
      tags: ['Menu'],
      paramsSchema: storeSlugParamsSchema,
      responseSchema: menuSchema,
    },
    ({ context, params }) => getMenu(context, params.storeSlug),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/menu',
      operationId: 'getEditableMenu',
      summary: 'Get the menu with costs',
      accessRule: ['menu.edit'],
      tags: ['Menu'],
      responseSchema: editableMenuSchema,
    },
    ({ context, caller }) => getEditableMenu(context, caller),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/categories',
      operationId: 'createCategory',
      summary: 'Add a category at the end of the menu',
      accessRule: ['menu.edit'],
      tags: ['Menu'],
      idempotent: true,
      bodySchema: categoryInputSchema,
      responseSchema: categorySchema,
    },
    ({ context, caller, body, idempotencyScope }) => createCategory(context, caller, body, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/items',
      operationId: 'createItem',
      summary: 'Add an item at the end of its category',
      accessRule: ['menu.edit'],
      tags: ['Menu'],
      idempotent: true,
      bodySchema: itemInputSchema,
      responseSchema: editableItemSchema,
    },
    ({ context, caller, body, idempotencyScope }) => createItem(context, caller, body, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/items/:itemId/sold-out',
      operationId: 'setItemSoldOut',
      summary: 'Mark an item sold out or available',
      accessRule: ['orders.manage', 'menu.edit'],
      tags: ['Menu'],
      paramsSchema: itemParamsSchema,
      bodySchema: soldOutInputSchema,
    },
    ({ context, caller, params, body }) => setItemSoldOut(context, caller, params.itemId, body.soldOut),
  ),
];
