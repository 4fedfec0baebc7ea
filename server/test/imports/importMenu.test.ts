import { expect, it } from 'vitest';
import { parseMenuFile } from '../../src/modules/imports/parsing/parseMenuFile.js';
import { createClient, createStore } from '../support/factories.js';

const LOYVERSE_HEADER =
  'Handle,Nombre,Categoria,Description,Option 1 name,Option 1 value,Coste,Available for sale [Bar],Precio [Bar]';
const SQUARE_HEADER = 'Item Name,Variation Name,Categories,Price,Default Unit Cost,Archived';
const file = Buffer.from('Category,Name,Price\nDrinks,Milk tea,5.50\n,Rice,2');

function parseRows(...rows) {
  const region = { countryCode: 'US', currencyCode: 'USD', currencyDigits: 2 };
  return parseMenuFile({ file: Buffer.from(rows.join('\n')), options: {}, language: 'en' }, region);
}

it('converts Loyverse variants to a required option group, priced from the cheapest', async () => {
  const { items } = await parseRows(
    LOYVERSE_HEADER,
    'tea,Tea,Drinks,,Size,Large,1.50,N,6.50',
    'tea,,,,,Small,1.10,Y,5.00',
  );

  const choices = [
    { name: 'Large', priceDelta: 150, soldOut: true },
    { name: 'Small', priceDelta: 0, soldOut: false },
  ];
  expect(items).toMatchObject([
    {
      price: 500,
      cost: 110,
      soldOut: false,
      optionGroups: [{ name: 'Size', minSelections: 1, maxSelections: 1, choices }],
    },
  ]);
});

it('reads a Loyverse cost of 0.00 as unset', async () => {
  expect((await parseRows(LOYVERSE_HEADER, 'tea,Tea,,,,,0.00,Y,5.00')).items).toMatchObject([{ cost: null }]);
});

it('converts an HTML description to text', async () => {
  const { items } = await parseRows(LOYVERSE_HEADER, 'tea,Tea,,<p>Hot &amp; <b>sweet</b></p>,,,,Y,5.00');

  expect(items).toMatchObject([{ description: 'Hot & sweet' }]);
});

it('creates no option group for a lone Square variation', async () => {
  const { items } = await parseRows(SQUARE_HEADER, 'Rice,Regular,Sides,2.00,0.40,N');

  expect(items).toMatchObject([{ name: 'Rice', categoryName: 'Sides', price: 200, cost: 40, optionGroups: [] }]);
});

it('groups Square variations by item name', async () => {
  const { items } = await parseRows(SQUARE_HEADER, 'Tea,Small,Drinks,5,,N', 'Tea,Large,Drinks,6,,N');

  expect(items).toMatchObject([{ optionGroups: [{ choices: [{ name: 'Small' }, { name: 'Large' }] }] }]);
});

it('skips an archived Square item', async () => {
  expect(await parseRows(SQUARE_HEADER, 'Rice,Regular,Sides,2,,Y')).toMatchObject({
    items: [],
    issueGroups: [{ reason: 'archived' }],
  });
});

it('skips every variant of an item when one has a variable price', async () => {
  expect(await parseRows(SQUARE_HEADER, 'Fish,Small,,12,,N', 'Fish,Whole,,variable,,N')).toMatchObject({
    items: [],
    issueGroups: [
      { reason: 'price_variable', rows: [{ rowNumber: 3 }] },
      { reason: 'variant_invalid', rows: [{ rowNumber: 2 }] },
    ],
  });
});

it('refuses more than 2,000 items', async () => {
  const rows = Array.from({ length: 2001 }, (_, index) => `Tea ${index},5`);

  await expect(parseRows('Name,Price', ...rows)).rejects.toMatchObject({ code: 'ITEM_LIMIT_REACHED' });
});

it('replaces the cached public menu', async () => {
  const { ownerClient, store } = await createStore();
  const getMenu = () => createClient().callOperation('getMenu', { params: { storeSlug: store.slug } });
  await getMenu();

  await ownerClient.callOperation('importMenu', { file });

  expect((await getMenu()).items).toMatchObject([
    { name: 'Milk tea', price: 550 },
    { name: 'Rice', price: 200 },
  ]);
});

it('reuses a category whatever its letter case', async () => {
  const { ownerClient } = await createStore();
  await ownerClient.callOperation('createCategory', { body: { name: 'DRINKS' } });

  await ownerClient.callOperation('importMenu', { file });

  expect((await ownerClient.callOperation('getEditableMenu')).categories).toMatchObject([
    { name: 'DRINKS' },
    { name: 'Other' },
  ]);
});

it('adds nothing when the file is imported again in another language', async () => {
  const { ownerClient } = await createStore();
  await ownerClient.callOperation('importMenu', { file });

  const result = await ownerClient.callOperation('importMenu', { file, headers: { 'Accept-Language': 'es' } });

  expect(result.addedCount).toBe(0);
});
