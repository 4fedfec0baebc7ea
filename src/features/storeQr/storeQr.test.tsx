import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { fillField, pressButton, selectRadio } from '@/src/test/interactions';
import { createRefusal, getRequests, mockApi } from '@/src/test/mockApi';
import { renderApp } from '@/src/test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const DINING_TABLE = { id: 'table-1', label: '4', url: 'https://dishbell.example/s/harborne?table=token-4' };

beforeEach(() =>
  mockApi({
    listDiningTables: [DINING_TABLE],
    getDisplayLink: { url: 'https://dishbell.example/s/harborne/display/token-1' },
    markQrShared: null,
    createDiningTableRange: null,
  }),
);

async function openSection(name, options?) {
  const view = await renderApp('/store-qr', options);
  await selectRadio(name);
  return view;
}

it("copies the member page's URL for staff without staff.manage", async () => {
  await renderApp('/store-qr', { permissions: ['orders.manage'] });

  await pressButton('Copy link');

  expect(setStringAsync).toHaveBeenCalledWith('https://dishbell.example/s/harborne');
});

it('records that the QR was shared after it is printed', async () => {
  await renderApp('/store-qr');

  await pressButton('Print');

  expect(getRequests('markQrShared')).toHaveLength(1);
});

it('escapes table labels in the printed HTML', async () => {
  mockApi({ listDiningTables: [{ ...DINING_TABLE, label: '<b>Bar</b>' }] });
  const { adapters } = await openSection('Tables');

  await pressButton('Print all');

  expect(adapters.printHtml).toHaveBeenCalledWith(expect.stringContaining('<h1>&#60;b&#62;Bar&#60;/b&#62;</h1>'));
});

it('starts a new range after the highest table number', async () => {
  await openSection('Tables');
  await pressButton('Add tables');

  await fillField('Last number', '12');
  await pressButton('Add');

  expect(getRequests('createDiningTableRange')[0].body).toEqual({ firstNumber: 5, lastNumber: 12 });
});

it('shows a refused label under its field', async () => {
  mockApi({ createDiningTable: createRefusal(409, 'DINING_TABLE_LABEL_IN_USE') });
  await openSection('Tables');
  await pressButton('Add tables');
  await selectRadio('By name');

  await fillField('Table name', '4');
  await pressButton('Add');

  expect(await screen.findByText('Another table already has this name')).toBeOnTheScreen();
});

it("shows a table's QR without Edit table to staff without staff.manage", async () => {
  await openSection('Tables', { permissions: ['orders.manage'] });

  await pressButton('Table 4');

  expect(await screen.findByRole('img', { name: 'Table 4 QR' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit table' })).toBeNull();
});

it('keeps the display link when its replacement is cancelled', async () => {
  await openSection('Number display');

  await pressButton('Replace link');
  await pressButton('Cancel');

  expect(getRequests('replaceDisplayToken')).toEqual([]);
});
