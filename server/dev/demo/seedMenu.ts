import type { StaffCaller } from '../../src/http/callers.js';
import { itemInputSchema, type EditableItem } from '../../src/modules/menu/menu.schemas.js';
import { createCategory, createItem } from '../../src/modules/menu/menu.service.js';
import { createIdempotencyScope, type DemoContext } from './demoContext.js';
import { DEMO_MENU } from './demoMenu.js';

export async function seedMenu(context: DemoContext, owner: StaffCaller): Promise<EditableItem[]> {
  const items: EditableItem[] = [];
  for (const [name, demoItems] of Object.entries(DEMO_MENU)) {
    const category = await createCategory(context, owner, { name }, createIdempotencyScope());
    for (const demoItem of demoItems) {
      const input = itemInputSchema.parse({ ...demoItem, categoryId: category.id });
      items.push(await createItem(context, owner, input, createIdempotencyScope()));
    }
  }
  return items;
}
