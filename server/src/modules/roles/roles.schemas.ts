import { z } from 'zod';
import { PERMISSIONS } from '../../domain/permissions.js';
import { idSchema, nameSchema, permissionSchema } from '../../http/schemas.js';

export const roleParamsSchema = z.object({ roleId: idSchema });

export const roleInputSchema = z.object({
  name: nameSchema,
  permissions: z
    .array(permissionSchema)
    .max(PERMISSIONS.length)
    .overwrite((permissions) => PERMISSIONS.filter((permission) => permissions.includes(permission)))
    .refine(
      (permissions) => !permissions.includes('members.adjust') || permissions.includes('members.view'),
      'members.adjust requires members.view',
    ),
});

export const roleSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    isOwner: z.boolean(),
    permissions: z.array(permissionSchema),
    isManageable: z.boolean().describe('Whether the caller may assign this role and change those who hold it'),
  })
  .meta({ id: 'Role' });

export type RoleInput = z.output<typeof roleInputSchema>;
export type Role = z.output<typeof roleSchema>;
