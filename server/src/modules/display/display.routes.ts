import { defineRoute } from '../../http/defineRoute.js';
import { displayParamsSchema, numberDisplaySchema } from './display.schemas.js';
import { getNumberDisplay } from './display.service.js';

export const displayRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/public/stores/:storeSlug/display/:displayToken',
      operationId: 'getNumberDisplay',
      summary: 'Get the numbers of the pickup and dine-in orders that are being prepared or are ready',
      accessRule: 'public',
      tags: ['Orders', 'Store'],
      paramsSchema: displayParamsSchema,
      responseSchema: numberDisplaySchema,
    },
    ({ context, params }) => getNumberDisplay(context, params),
  ),
];
