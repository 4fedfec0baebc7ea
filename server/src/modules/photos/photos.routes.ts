import { defineRoute } from '../../http/defineRoute.js';
import { editableItemSchema, itemParamsSchema } from '../menu/menu.schemas.js';
import { photoParamsSchema } from './photos.schemas.js';
import { deleteItemPhoto, getPhoto, setItemPhoto } from './photos.service.js';

const MAX_PHOTO_BYTES = 8 * 1024 * 1024;

export const photosRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/photos/:photoId/:size',
      operationId: 'getPhoto',
      summary: "Get an item's photo",
      accessRule: 'public',
      tags: ['Menu'],
      paramsSchema: photoParamsSchema,
      responseContentType: 'image/webp',
    },
    ({ context, params }) => getPhoto(context, params.photoId, params.size),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/items/:itemId/photo',
      operationId: 'setItemPhoto',
      summary: "Set or replace an item's photo from a JPEG, PNG or WebP file",
      accessRule: ['menu.edit'],
      tags: ['Menu'],
      maxFileBytes: MAX_PHOTO_BYTES,
      paramsSchema: itemParamsSchema,
      responseSchema: editableItemSchema,
    },
    ({ context, caller, params, file }) => setItemPhoto(context, caller, params.itemId, file),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/items/:itemId/photo',
      operationId: 'deleteItemPhoto',
      summary: "Remove an item's photo",
      accessRule: ['menu.edit'],
      tags: ['Menu'],
      paramsSchema: itemParamsSchema,
    },
    ({ context, caller, params }) => deleteItemPhoto(context, caller, params.itemId),
  ),
];
