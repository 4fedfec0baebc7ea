import { expect, it } from 'vitest';
import { searchItems } from './searchItems';

const ITEMS = [{ name: 'Beef noodle soup' }, { name: 'Jalapeño poppers' }, { name: '牛肉面' }];

it.each([
  ['SOUP beef', ['Beef noodle soup']],
  ['jalapeno', ['Jalapeño poppers']],
  ['牛肉', ['牛肉面']],
  ['beef poppers', []],
  [' ', ['Beef noodle soup', 'Jalapeño poppers', '牛肉面']],
])('matches %j to %j', (searchText, expectedNames) => {
  expect(searchItems(ITEMS, searchText).map(({ name }) => name)).toEqual(expectedNames);
});
