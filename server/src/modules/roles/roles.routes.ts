import { defineRoute } from '../../http/defineRoute.js';
import { roleInputSchema, roleParamsSchema, roleSchema } from './roles.schemas.js';
import { createRole, deleteRole, listRoles, updateRole } from './roles.service.js';

export const rolesRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/roles',
      operationId: 'listRoles',
      summary: "List the store's roles",
      accessRule: ['staff.manage'],
      tags: ['Staff'],
      responseSchema: roleSchema.array(),
    },
    ({ context, caller }) => listRoles(context, caller),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/roles',
      operationId: 'createRole',
      summary: 'Create a role',
      accessRule: ['staff.manage'],
      tags: ['Staff', 'Audit'],
      idempotent: true,
      bodySchema: roleInputSchema,
      responseSchema: roleSchema,
    },
    ({ context, caller, body, idempotencyScope }) => createRole(context, caller, body, idempotencyScope),
  ),
  defineRoute(
    {
      method: 'put',
      path: '/roles/:roleId',
      operationId: 'updateRole',
      summary: "Change a role's name and permissions",
      accessRule: ['staff.manage'],
      tags: ['Staff', 'Audit'],
      paramsSchema: roleParamsSchema,
      bodySchema: roleInputSchema,
      responseSchema: roleSchema,
    },
    ({ context, caller, params, body }) => updateRole(context, caller, params.roleId, body),
  ),
  defineRoute(
    {
      method: 'delete',
      path: '/roles/:roleId',
      operationId: 'deleteRole',
      summary: 'Delete a role that nobody holds, and its invites',
      accessRule: ['staff.manage'],
      tags: ['Staff', 'Audit'],
      paramsSchema: roleParamsSchema,
    },
    ({ context, caller, params }) => deleteRole(context, caller, params.roleId),
  ),
];
