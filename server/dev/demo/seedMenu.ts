import { readFile } from 'node:fs/promises';
import type { StaffCaller } from '../../src/http/callers.js';
import { itemInputSchema, type EditableItem } from '../../src/modules/menu/menu.schemas.js';
import { createCategory, createItem } from '../../src/modules/menu/menu.service.js';
import { setItemPhoto } from '../../src/modules/photos/photos.service.js';
import { createIdempotencyScope, type DemoContext } from './demoContext.js';
import { DEMO_MENU } from './demoMenu.js';

export async function seedMenu(context: DemoContext, owner: StaffCaller): Promise<EditableItem[]> {
  const imageNamesByItemId = new Map<string, string>();
  for (const [name, demoItems] of Object.entries(DEMO_MENU)) {
    const category = await createCategory(context, owner, { name }, createIdempotencyScope());
    for (const demoItem of demoItems) {
      const input = itemInputSchema.parse({ ...demoItem, categoryId: category.id });
      const item = await createItem(context, owner, input, createIdempotencyScope());
      imageNamesByItemId.set(item.id, demoItem.imageName);
    }
  }
  return Promise.all(
    Array.from(imageNamesByItemId, async ([itemId, imageName]) => {
      const file = await readFile(new URL(`images/${imageName}.jpg`, import.meta.url));
      return setItemPhoto(context, owner, itemId, file);
    }),
  );
}
