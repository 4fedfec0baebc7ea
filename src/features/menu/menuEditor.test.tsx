import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, selectRadio, setSwitch } from '@/src/test/interactions';
import { buildMenu } from '@/src/test/menuBuilders';
import { createRefusal, getRequests, mockApi } from '@/src/test/mockApi';
import { advanceTime, renderApp } from '@/src/test/renderApp';

beforeEach(() => mockApi({ getEditableMenu: buildMenu() }));

it('asks for a first category when the menu is empty', async () => {
  mockApi({ getEditableMenu: { categories: [], items: [] } });

  await renderApp('/menu');

  expect(await screen.findByText('Add your first category')).toBeOnTheScreen();
});

it('creates a category with the typed name', async () => {
  mockApi({ createCategory: { id: 'category-3', name: 'Desserts' } });
  await renderApp('/menu');

  await pressButton('Add category');
  await fillField('Category name', 'Desserts');
  await pressButton('Save');

  expect(getRequests('createCategory')).toMatchObject([{ body: { name: 'Desserts' } }]);
});

it("hides other categories' items when a category is selected", async () => {
  await renderApp('/menu');

  await selectRadio('Drinks');

  expect(screen.queryByText('Pork dumplings')).not.toBeOnTheScreen();
});

it('searches beyond the selected category', async () => {
  await renderApp('/menu');
  await selectRadio('Drinks');

  await fillField('Search items', 'pork');

  expect(await screen.findByText('Pork dumplings')).toBeOnTheScreen();
});

it('shows an item as sold out before the server responds', async () => {
  mockApi({ setItemSoldOut: () => new Promise(() => {}) });
  await renderApp('/menu');

  await setSwitch('Milk tea sold out', true);

  expect(screen.getByLabelText('Milk tea sold out')).toBeChecked();
});

it('rolls the sold-out switch back when the request fails', async () => {
  await renderApp('/menu');
  const soldOutSwitch = await screen.findByLabelText('Milk tea sold out');
  mockApi({ setItemSoldOut: createRefusal(500, 'INTERNAL_ERROR'), getEditableMenu: () => new Promise(() => {}) });

  fireEvent(soldOutSwitch, 'valueChange', true);
  await advanceTime(50);

  expect(screen.getByLabelText('Milk tea sold out')).not.toBeChecked();
});

it('moves a category up', async () => {
  mockApi({ moveCategory: null });
  await renderApp('/menu/reorder');

  await pressButton('Move Drinks up');

  expect(getRequests('moveCategory')).toMatchObject([{ params: { categoryId: 'category-2' }, body: { index: 0 } }]);
});

it('moves an item down', async () => {
  mockApi({ moveItem: null });
  await renderApp('/menu/reorder/category-1');

  await pressButton('Move Pork dumplings down');

  expect(getRequests('moveItem')).toMatchObject([{ params: { itemId: 'item-1' }, body: { index: 1 } }]);
});

it.each(['/menu', '/menu/reorder', '/menu/reorder/category-1', '/menu/items/new', '/menu/items/item-1'])(
  'refuses %s to a role without menu.edit',
  async (url) => {
    await renderApp(url, { permissions: ['orders.manage'] });

    expect(await screen.findByText("Your role can't open this")).toBeOnTheScreen();
  },
);
