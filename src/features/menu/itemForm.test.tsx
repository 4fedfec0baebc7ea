import { screen } from '@testing-library/react-native';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { fillField, pressButton, setSwitch } from '@/src/test/interactions';
import { buildItem, buildMenu, SIZE_GROUP } from '@/src/test/menuBuilders';
import { createRefusal, getRequests, mockApi } from '@/src/test/mockApi';
import { advanceTime, renderApp } from '@/src/test/renderApp';

const mockResize = jest.fn();

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///dish.heic', width: 3024, height: 4032 }] }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({ saveAsync: async ({ format }) => ({ uri: `file:///resized.${format}` }) }),
    }),
  },
}));

beforeEach(() =>
  mockApi({
    getEditableMenu: buildMenu(),
    createItem: buildItem(),
    updateItem: buildItem(),
    setItemPhoto: buildItem(),
  }),
);

it('creates an item with price 850 from "8,50" in the category of the link', async () => {
  await renderApp('/menu/items/new?categoryId=category-2');

  await fillField('Name', 'Lychee cooler');
  await fillField('Price', '8,50');
  await pressButton('Save item');

  expect(getRequests('createItem')).toMatchObject([
    { body: { categoryId: 'category-2', name: 'Lychee cooler', price: 850, cost: null } },
  ]);
});

it('shows a field error for the price "8,5,0"', async () => {
  await renderApp('/menu/items/item-1');

  await fillField('Price', '8,5,0');
  await pressButton('Save item');

  expect(screen.getByText('Enter an amount, like 12.50')).toBeOnTheScreen();
});

it('sends only the edited field', async () => {
  await renderApp('/menu/items/item-2');

  await fillField('Price', '14');
  await pressButton('Save item');

  expect(getRequests('updateItem')[0].body).toEqual({ price: 1400 });
});

it('sends soldOut when the form changed it', async () => {
  await renderApp('/menu/items/item-1');

  await setSwitch('Sold out', true);
  await pressButton('Save item');

  expect(getRequests('updateItem')[0].body).toEqual({ soldOut: true });
});

it('keeps a choice that another device marked sold out while its group was edited', async () => {
  const [regular, large] = SIZE_GROUP.choices;
  mockApi({ getEditableMenu: buildMenu({ optionGroups: [SIZE_GROUP] }) });
  await renderApp('/menu/items/item-1');
  await pressButton(/^Size/);
  await fillField('Group name', 'Portion');
  await pressButton('Done');
  mockApi({
    getEditableMenu: buildMenu({ optionGroups: [{ ...SIZE_GROUP, choices: [regular, { ...large, soldOut: true }] }] }),
  });
  await advanceTime(10_000);

  await pressButton('Save item');

  expect(getRequests('updateItem')[0].body.optionGroups).toMatchObject([
    { name: 'Portion', choices: [{ soldOut: false }, { soldOut: true }] },
  ]);
});

it('keeps the typed name when the save fails', async () => {
  mockApi({ updateItem: createRefusal(500, 'INTERNAL_ERROR') });
  await renderApp('/menu/items/item-1');

  await fillField('Name', 'Wontons');
  await pressButton('Save item');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Wontons');
});

it('saves a new option group', async () => {
  await renderApp('/menu/items/item-1');

  await pressButton('Add option group');
  await fillField('Group name', 'Extras');
  await fillField('Choice 1', 'Chilli oil');
  await fillField('Price change for choice 1', '0.50');
  await pressButton('Done');
  await pressButton('Save item');

  expect(getRequests('updateItem')[0].body.optionGroups).toMatchObject([
    { name: 'Extras', minSelections: 0, maxSelections: 1, choices: [{ name: 'Chilli oil', priceDelta: 50 }] },
  ]);
});

it('copies the option groups of another item', async () => {
  await renderApp('/menu/items/item-1');

  await pressButton('Copy from another item');
  await pressButton(/Beef noodle soup/);
  await pressButton('Save item');

  expect(getRequests('updateItem')[0].body.optionGroups).toMatchObject([
    { name: 'Size', choices: [{ name: 'Regular' }, { name: 'Large', priceDelta: 200 }] },
  ]);
});

it('resizes a 3024 x 4032 photo to a height of 1600', async () => {
  await renderApp('/menu/items/item-1');

  await pressButton('Choose photo');

  expect(mockResize).toHaveBeenCalledWith({ height: 1600 });
});

it('uploads a picked HEIC photo as JPEG', async () => {
  const { adapters } = await renderApp('/menu/items/item-1');

  await pressButton('Choose photo');
  await pressButton('Save item');

  expect(adapters.createUploadBody).toHaveBeenCalledWith({
    uri: 'file:///resized.jpeg',
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
  });
});

it('reports that the item was saved when its photo upload fails', async () => {
  mockApi({ setItemPhoto: createRefusal(422, 'PHOTO_INVALID') });
  await renderApp('/menu/items/item-1');

  await pressButton('Choose photo');
  await pressButton('Save item');

  expect(await screen.findByText(/Pork dumplings was saved, but its photo wasn't/)).toBeOnTheScreen();
});

it('offers to save without a photo when camera access is denied', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await renderApp('/menu/items/item-1');

  await pressButton('Take photo');

  expect(screen.getByText('Camera access is off. You can save the item without a photo.')).toBeOnTheScreen();
});

it('deletes a removed photo on save', async () => {
  mockApi({
    getEditableMenu: buildMenu({ photo: { thumbnailPath: '/thumbnail', largePath: '/large' } }),
    deleteItemPhoto: null,
  });
  await renderApp('/menu/items/item-1');

  await pressButton('Remove photo');
  await pressButton('Save item');

  expect(getRequests('deleteItemPhoto')).toMatchObject([{ params: { itemId: 'item-1' } }]);
});

it('deletes an item after confirmation', async () => {
  mockApi({ deleteItem: null });
  await renderApp('/menu/items/item-1');

  await pressButton('Delete item');
  await pressButton('Delete');

  expect(getRequests('deleteItem')).toMatchObject([{ params: { itemId: 'item-1' } }]);
});

it('explains a link to a deleted item', async () => {
  await renderApp('/menu/items/item-9');

  expect(await screen.findByText('No longer on the menu')).toBeOnTheScreen();
});
