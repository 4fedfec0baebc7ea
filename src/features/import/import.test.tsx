import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { pressButton, selectRadio } from '@/src/test/interactions';
import { createRefusal, getRequests, mockApi, NETWORK_FAILURE } from '@/src/test/mockApi';
import { renderApp } from '@/src/test/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ASSET = { uri: 'file:///members.csv', name: 'members.csv', mimeType: 'text/csv', size: 100 };
const TOTALS = { addedCount: 2, updatedCount: 0, balance: 9850, points: 312 };
const LAYOUT = {
  sheetNames: [''],
  sheetIndex: 0,
  rowCount: 3,
  columns: [{ header: 'Mobile', sampleValues: ['202 555 0143'] }],
  fields: [{ field: 'phone', isRequired: true }],
  mapping: { phone: 0 },
};

function buildPreview(overrides = {}) {
  return { ...TOTALS, layout: LAYOUT, skippedRowCount: 1, issueGroups: [], sampleMembers: [], ...overrides };
}

function mockIssue(reason, field, value, rowCount = 1) {
  const issueGroups = [{ reason, field, rowCount, rows: [{ rowNumber: 4, value }] }];
  mockApi({ previewMemberImport: buildPreview({ issueGroups }) });
}

async function openPreview() {
  await renderApp('/import/members');
  await pressButton('Choose file');
  await pressButton('Continue');
}

beforeEach(() => {
  getDocumentAsync.mockResolvedValue({ assets: [ASSET] });
  mockApi({ previewMemberImport: buildPreview(), importMembers: TOTALS });
});

it('shows the total of balances before anything is imported', async () => {
  await openPreview();

  expect(screen.getByText('$98.50')).toBeOnTheScreen();
  expect(getRequests('importMembers')).toEqual([]);
});

it('shows the result after confirmation', async () => {
  await openPreview();

  await pressButton('Import 2 members');

  expect(screen.getByText('Import complete')).toBeOnTheScreen();
});

it('repeats the count of skipped rows in the result', async () => {
  await openPreview();

  await pressButton('Import 2 members');

  expect(screen.getByText('Rows skipped')).toBeOnTheScreen();
});

it('names the filled columns that no field uses', async () => {
  const columns = [...LAYOUT.columns, { header: 'Prepaid', sampleValues: ['12'] }, { header: 'Fax', sampleValues: [] }];
  mockApi({ previewMemberImport: buildPreview({ layout: { ...LAYOUT, columns } }) });
  await renderApp('/import/members');

  await pressButton('Choose file');

  expect(screen.getByText("Columns that won't be imported")).toBeOnTheScreen();
  expect(screen.getByText('Prepaid')).toBeOnTheScreen();
});

it('reads a corrected file from a preview with skipped rows', async () => {
  mockIssue('phone_invalid', 'phone', '555');
  await openPreview();
  getDocumentAsync.mockResolvedValue({ assets: [{ ...ASSET, name: 'corrected.csv' }] });

  await pressButton('Choose another file');

  expect(screen.getByText('corrected.csv · 3 rows')).toBeOnTheScreen();
});

it('lists a skipped row with its number, value and remedy', async () => {
  mockIssue('phone_scientific', 'phone', '1.38E+10');

  await openPreview();

  expect(screen.getByText('Row 4')).toBeOnTheScreen();
  expect(screen.getByText('1.38E+10')).toBeOnTheScreen();
  expect(screen.getByText(/Format the column as Text/)).toBeOnTheScreen();
});

it('counts the skipped rows that the server does not list', async () => {
  mockIssue('phone_invalid', 'phone', '555', 1201);

  await openPreview();

  expect(screen.getByText('1,201 rows')).toBeOnTheScreen();
  expect(screen.getByText('And 1,200 more rows')).toBeOnTheScreen();
});

it('imports with the dateOrder chosen for ambiguous dates', async () => {
  mockIssue('date_ambiguous', 'birthday', '01/02/1990');
  await openPreview();

  await selectRadio(/Day first/);
  await pressButton('Import 2 members');

  expect(getRequests('importMembers')).toMatchObject([{ query: { dateOrder: 'day_first' } }]);
});

it('disables Continue while a required field has no column', async () => {
  mockApi({ previewMemberImport: buildPreview({ layout: { ...LAYOUT, mapping: {} } }) });
  await renderApp('/import/members');

  await pressButton('Choose file');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('refuses a file over 10 MB without uploading it', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ ...ASSET, size: 10_485_761 }] });
  await renderApp('/import/members');

  await pressButton('Choose file');

  expect(screen.getByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(getRequests('previewMemberImport')).toEqual([]);
});

it('names the remedy for a file that is not UTF-8', async () => {
  mockApi({ previewMenuImport: createRefusal(422, 'IMPORT_NOT_UTF8') });
  await renderApp('/import/menu');

  await pressButton('Choose file');

  expect(screen.getByText(/save it as “CSV UTF-8”/)).toBeOnTheScreen();
});

it('retries an unanswered import with the same Idempotency-Key', async () => {
  mockApi({ importMembers: jest.fn().mockReturnValueOnce(NETWORK_FAILURE).mockReturnValue(TOTALS) });
  await openPreview();

  await pressButton('Import 2 members');
  await pressButton('Import 2 members');

  const [firstRequest, secondRequest] = getRequests('importMembers');
  expect(secondRequest.headers['Idempotency-Key']).toBe(firstRequest.headers['Idempotency-Key']);
});

it('returns from the preview to the columns on Back', async () => {
  await openPreview();

  await pressButton('Back');

  expect(screen.getByText('Check the columns')).toBeOnTheScreen();
});

it.each(['/import/members', '/import/menu'])('denies %s to a role with members.view only', async (path) => {
  await renderApp(path, { permissions: ['members.view'] });

  expect(await screen.findByText("Your role can't open this")).toBeOnTheScreen();
});
