import { createDiningTable, createDiningTableRange } from '../../src/modules/diningTables/diningTables.service.js';
import { createIdempotencyScope, type DemoContext, type DemoStore } from './demoContext.js';

export async function seedDiningTables(context: DemoContext, { owner }: DemoStore): Promise<void> {
  await createDiningTableRange(context, owner, { firstNumber: 1, lastNumber: 12 }, createIdempotencyScope());
  for (const label of ['Patio', 'Window bar']) {
    await createDiningTable(context, owner, label, createIdempotencyScope());
  }
}
