import { z } from 'zod';
import { defineRoute } from '../../http/defineRoute.js';
import { automationInputSchema, automationParamsSchema, automationSchema } from './automations.schemas.js';
import { listAutomations, setAutomation } from './automations.service.js';

export const automationsRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/automations',
      operationId: 'listAutomations',
      summary: 'List the automation of each trigger',
      accessRule: ['marketing.send'],
      tags: ['Marketing'],
      responseSchema: z.array(automationSchema),
    },
    ({ context, caller }) => listAutomations(context, caller),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/automations/:trigger',
      operationId: 'setAutomation',
      summary: "Set a trigger's switch and coupon template",
      accessRule: ['marketing.send'],
      tags: ['Marketing'],
      paramsSchema: automationParamsSchema,
      bodySchema: automationInputSchema,
      responseSchema: automationSchema,
    },
    ({ context, caller, params, body }) => setAutomation(context, caller, params.trigger, body),
  ),
];
