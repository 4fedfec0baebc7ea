import { createStore } from './factories';

const CATEGORY_COUNT = 20;
const ITEMS_PER_CATEGORY = 25;

/** Creates a store whose menu lists "Dish 001" to "Dish 500" in that order. */
export async function createLargeMenuStore(request) {
  const { ownerClient, store } = await createStore(request);
  const categories = [];
  for (let categoryNumber = 1; categoryNumber <= CATEGORY_COUNT; categoryNumber += 1) {
    categories.push(
      await ownerClient.callOperation('createCategory', { body: { name: `Category ${categoryNumber}` } }),
    );
  }
  await Promise.all(
    categories.map(async (category, categoryIndex) => {
      for (let itemNumber = 1; itemNumber <= ITEMS_PER_CATEGORY; itemNumber += 1) {
        const name = `Dish ${String(categoryIndex * ITEMS_PER_CATEGORY + itemNumber).padStart(3, '0')}`;
        const description = 'Eight-hour broth, braised shin, pickled greens';
        await ownerClient.callOperation('createItem', {
          body: { categoryId: category.id, name, description, price: 850 },
        });
      }
    }),
  );
  return { ownerClient, store };
}

/** Returns a handle of the nearest ancestor of `locator` that scrolls vertically. */
export function findScrollContainer(locator) {
  return locator.evaluateHandle((element) => {
    let ancestor = element;
    while (getComputedStyle(ancestor).overflowY !== 'auto') {
      ancestor = ancestor.parentElement;
    }
    return ancestor;
  });
}
