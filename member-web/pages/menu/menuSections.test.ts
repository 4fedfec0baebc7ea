import { expect, it } from 'vitest';
import { listMenuSections } from './menuSections';

const menu = {
  categories: [
    { id: 'mains', name: 'Mains' },
    { id: 'drinks', name: 'Drinks' },
    { id: 'desserts', name: 'Desserts' },
  ],
  items: [
    { categoryId: 'mains', name: 'Beef noodle soup', description: 'With pickled greens' },
    { categoryId: 'mains', name: 'Beef curry', description: '' },
    { categoryId: 'desserts', name: 'Crème brûlée', description: '' },
  ],
};

function searchItemNames(searchText) {
  return listMenuSections(menu, searchText).flatMap(({ items }) => items.map(({ name }) => name));
}

it('omits a category without items', () => {
  expect(listMenuSections(menu, '').map(({ category }) => category.name)).toEqual(['Mains', 'Desserts']);
});

it('ignores case and accents in searchText', () => {
  expect(searchItemNames('CREME')).toEqual(['Crème brûlée']);
});

it('requires every word of searchText in the name or description', () => {
  expect(searchItemNames('greens beef')).toEqual(['Beef noodle soup']);
});
