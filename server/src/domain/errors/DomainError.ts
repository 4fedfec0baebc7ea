import type { z } from 'zod';
import { commonErrors } from './common.errors.js';
import { importsErrors } from './imports.errors.js';
import { ledgerErrors } from './ledger.errors.js';
import { marketingErrors } from './marketing.errors.js';
import { membersErrors } from './members.errors.js';
import { menuErrors } from './menu.errors.js';
import { ordersErrors } from './orders.errors.js';
import { reservationsErrors } from './reservations.errors.js';
import { staffErrors } from './staff.errors.js';
import { storesErrors } from './stores.errors.js';

export interface ErrorDefinition {
  status: number;
  detailsSchema?: z.ZodType;
}

export const errorDefinitions = {
  ...commonErrors,
  ...importsErrors,
  ...ledgerErrors,
  ...marketingErrors,
  ...membersErrors,
  ...menuErrors,
  ...ordersErrors,
  ...reservationsErrors,
  ...staffErrors,
  ...storesErrors,
} satisfies Record<string, ErrorDefinition>;

type ErrorCode = keyof typeof errorDefinitions;

type DetailsArgument<Code extends ErrorCode> = (typeof errorDefinitions)[Code] extends { detailsSchema: infer Schema }
  ? [details: z.output<Schema>]
  : [];

/** A refusal. `message` is for developers; clients map `code` and `details` to the user's wording. */
export class DomainError<Code extends ErrorCode = ErrorCode> extends Error {
  readonly code: Code;
  readonly status: number;
  readonly details: unknown;

  constructor(code: Code, message: string, ...[details]: DetailsArgument<Code>) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.status = errorDefinitions[code].status;
    this.details = details;
  }
}

/** Repositories filter by storeId, so another store's id gets the same 404 as an unknown one. */
export function requireFound<Resource>(resource: Resource | undefined, resourceName: string, id: string): Resource {
  if (resource === undefined) {
    throw new DomainError('NOT_FOUND', `${resourceName} ${id} was not found`);
  }
  return resource;
}
