import type { AppContext } from '../../context.js';
import type { ResourceTag } from '../../domain/resourceTags.js';

export const CHANGE_CHANNEL = 'dishbell_changes';

/** Addressed to one member's devices if `memberId` is set, and otherwise to the store's staff. */
export interface ChangeEvent {
  storeId: string;
  memberId?: string;
  tags: ResourceTag[];
}

/** Call after commit. Delivery is best effort: clients also poll. */
export function publishChange(context: AppContext, event: ChangeEvent): void {
  context.backgroundTasks.run('publishChange', () =>
    context.database.$client.query('select pg_notify($1, $2)', [CHANGE_CHANNEL, JSON.stringify(event)]),
  );
}
