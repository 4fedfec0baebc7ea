export const SIZE_GROUP = {
  id: 'group-size',
  name: 'Size',
  minSelections: 1,
  maxSelections: 1,
  choices: [
    { id: 'choice-regular', name: 'Regular', priceDelta: 0, soldOut: false },
    { id: 'choice-large', name: 'Large', priceDelta: 200, soldOut: false },
  ],
};

export function buildItem(overrides = {}) {
  return {
    id: 'item-1',
    categoryId: 'category-1',
    name: 'Pork dumplings',
    description: '',
    allergens: '',
    price: 850,
    cost: null,
    photo: null,
    optionGroups: [],
    soldOut: false,
    ...overrides,
  };
}

/** `firstItemOverrides` apply to Pork dumplings. */
export function buildMenu(firstItemOverrides = {}) {
  return {
    categories: [
      { id: 'category-1', name: 'Popular' },
      { id: 'category-2', name: 'Drinks' },
    ],
    items: [
      buildItem(firstItemOverrides),
      buildItem({ id: 'item-2', name: 'Beef noodle soup', price: 1350, optionGroups: [SIZE_GROUP] }),
      buildItem({ id: 'item-3', categoryId: 'category-2', name: 'Milk tea', price: 550 }),
    ],
  };
}
