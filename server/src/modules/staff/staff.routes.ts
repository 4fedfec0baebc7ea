import { defineRoute } from '../../http/defineRoute.js';
import { staffInputSchema, staffParamsSchema, staffSchema } from './staff.schemas.js';
import { listStaff, updateStaff } from './staff.service.js';

export const staffRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/staff',
      operationId: 'listStaff',
      summary: 'List active and deactivated staff',
      accessRule: ['staff.manage'],
      tags: ['Staff'],
      responseSchema: staffSchema.array(),
    },
    ({ context, caller }) => listStaff(context, caller),
  ),
  defineRoute(
    {
      method: 'patch',
      path: '/staff/:staffId',
      operationId: 'updateStaff',
      summary: 'Rename a staff member, assign a role, or set active',
      accessRule: ['staff.manage'],
      tags: ['Staff', 'Audit'],
      paramsSchema: staffParamsSchema,
      bodySchema: staffInputSchema,
      responseSchema: staffSchema,
    },
    ({ context, caller, params, body }) => updateStaff(context, caller, params.staffId, body),
  ),
];
