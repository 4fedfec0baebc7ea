import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { RESOURCE_TAGS } from '../../domain/resourceTags.js';

export const CHANGE_CHANNEL = 'dishbell_changes';

export const changeEventSchema = z.object({
  storeId: z.string(),
  memberId: z.string().optional(),
  tags: z.array(z.enum(RESOURCE_TAGS)),
});

/** Addressed to one member's devices if `memberId` is set, and otherwise to the store's staff. */
export type ChangeEvent = z.output<typeof changeEventSchema>;

/** Call after commit. Delivery is best effort: clients also poll. */
export function publishChange(context: AppContext, event: ChangeEvent): void {
  context.backgroundTasks.run('publishChange', () =>
    context.database.$client.query('select pg_notify($1, $2)', [CHANGE_CHANNEL, JSON.stringify(event)]),
  );
}
