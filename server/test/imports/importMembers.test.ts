import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { listAuditEntries } from '../support/databaseRows.js';
import { createStore } from '../support/factories.js';
import { getReport } from '../support/ledgerFactories.js';
import {
  createMemberStore,
  MEMBER_PIN,
  setMemberPin,
  signInSecondDevice,
  topUpBalance,
} from '../support/memberFactories.js';
import { database } from '../support/testServer.js';
import { buildWorkbook } from '../support/workbooks.js';

const file = Buffer.from('Name,Phone,Points,Balance\nM. Quill,202 555 0143,312,12.00\nTeo Varn,202 555 0177,0,86.50');

async function findMember(ownerClient, text = '0143') {
  const { entries } = await ownerClient.callOperation('searchMembers', { query: { text } });
  return ownerClient.callOperation('getMember', { params: { memberId: entries[0].id } });
}

async function createImportedStore() {
  const fixture = await createStore();
  await fixture.ownerClient.callOperation('importMembers', { file, idempotencyKey: 'key-1' });
  return fixture;
}

it('previews the totals without adding members', async () => {
  const { ownerClient } = await createStore();

  const preview = await ownerClient.callOperation('previewMemberImport', { file });

  expect(preview).toMatchObject({ addedCount: 2, balance: 9850, points: 312, skippedRowCount: 0 });
  expect((await ownerClient.callOperation('searchMembers')).entries).toEqual([]);
});

it('adds members with their amounts and with notifications disabled', async () => {
  const { ownerClient } = await createImportedStore();

  expect(await findMember(ownerClient)).toMatchObject({ points: 312, balance: 1200, notificationsEnabled: false });
});

it('audits addedCount and balance', async () => {
  const { store } = await createImportedStore();

  expect(await listAuditEntries(store.id)).toMatchObject([
    { action: 'store.membersImported', newValues: { addedCount: 2, balance: 9850 } },
  ]);
});

it('reports opening balances as held money, without revenue or new members', async () => {
  const { ownerClient } = await createImportedStore();

  expect(await getReport(ownerClient)).toMatchObject({
    totals: { revenue: 0, newMemberCount: 0 },
    balances: { closing: 9850 },
  });
});

it('changes nothing when the file is imported again', async () => {
  const { ownerClient } = await createImportedStore();

  const result = await ownerClient.callOperation('importMembers', { file });

  expect(result).toEqual({ addedCount: 0, updatedCount: 0, balance: 0, points: 0 });
  expect(await findMember(ownerClient)).toMatchObject({ points: 312, balance: 1200 });
});

it('returns the original totals for a repeated Idempotency-Key', async () => {
  const { ownerClient } = await createImportedStore();

  const result = await ownerClient.callOperation('importMembers', { file, idempotencyKey: 'key-1' });

  expect(result).toEqual({ addedCount: 2, updatedCount: 0, balance: 9850, points: 312 });
});

it('credits an existing member once under concurrent imports, and keeps their name', async () => {
  const { ownerClient } = await createMemberStore();

  await Promise.all([1, 2].map(() => ownerClient.callOperation('importMembers', { file })));

  expect(await findMember(ownerClient)).toMatchObject({ name: 'Mara Quill', points: 312, balance: 1200 });
});

it('gives points but no balance to a member with balance history', async () => {
  const fixture = await createMemberStore();
  await topUpBalance(fixture);

  await fixture.ownerClient.callOperation('importMembers', { file });

  expect(await findMember(fixture.ownerClient)).toMatchObject({ points: 312, balance: 11_000 });
});

it('lists a skipped opening balance in the preview', async () => {
  const fixture = await createMemberStore();
  await topUpBalance(fixture);

  const { issueGroups } = await fixture.ownerClient.callOperation('previewMemberImport', { file });

  expect(issueGroups).toEqual([
    { reason: 'history_exists', field: 'balance', rowCount: 1, rows: [{ rowNumber: 2, value: 'M. Quill' }] },
  ]);
});

it('signs out the devices of a member who receives an opening balance', async () => {
  const { ownerClient, memberClient } = await createMemberStore();

  await ownerClient.callOperation('importMembers', { file });

  expect((await memberClient.sendRequest('getMemberAccount')).status).toBe(401);
});

it('clears the memberPin of a member who receives an opening balance', async () => {
  const { ownerClient, memberClient, store } = await createMemberStore();
  await setMemberPin(memberClient);

  await ownerClient.callOperation('importMembers', { file });

  const secondDevice = await signInSecondDevice(store);
  expect((await secondDevice.sendRequest('verifyDeviceByPin', { body: { memberPin: MEMBER_PIN } })).status).toBe(422);
});

it('keeps the devices of a member who receives points only', async () => {
  const { ownerClient, memberClient } = await createMemberStore();

  await ownerClient.callOperation('importMembers', { file, query: { phone: 1, points: 2 } });

  expect((await memberClient.callOperation('getMemberAccount')).points).toBe(312);
});

it('adds no member when the database rejects the last of 1,501 rows', async () => {
  const { ownerClient } = await createStore();
  await database.execute(sql`alter table members add check (name <> 'Rejected')`);
  const rows = Array.from({ length: 1500 }, (_, index) => `Teo,${4_152_000_000 + index}`);

  const response = await ownerClient.sendRequest('importMembers', {
    file: Buffer.from(['Name,Phone', ...rows, 'Rejected,2025550143'].join('\n')),
  });

  expect(response.status).toBe(500);
  expect((await ownerClient.callOperation('searchMembers')).entries).toEqual([]);
});

const SPARSE_SHEET = `<worksheet><sheetData>${'<row><c r="XFD1"><v>1</v></c></row>'.repeat(1000)}</sheetData></worksheet>`;

it.each([
  ['more than 10 MB', () => Buffer.alloc(10_485_761), { code: 'PAYLOAD_TOO_LARGE' }],
  ['100,001 rows', () => `Name,Phone\n${'Teo,1\n'.repeat(100_001)}`, { code: 'IMPORT_TOO_MANY_ROWS' }],
  [
    '40 MB when unpacked',
    () => buildWorkbook({}, { 'padding.xml': ' '.repeat(40e6) }),
    { code: 'IMPORT_CONTENT_TOO_LARGE' },
  ],
  [
    '16 million empty cells',
    () => buildWorkbook({ Members: [] }, { 'xl/worksheets/sheet1.xml': SPARSE_SHEET }),
    { code: 'IMPORT_CONTENT_TOO_LARGE' },
  ],
  [
    'a truncated workbook',
    () => buildWorkbook({ Members: [['Phone']] }).subarray(0, 300),
    { code: 'IMPORT_WORKBOOK_INVALID' },
  ],
  ['Latin-1 text', () => Buffer.from('Name,Phone\nZoë,2025550143', 'latin1'), { code: 'IMPORT_NOT_UTF8' }],
  ['a header only', () => 'Name,Phone', { code: 'IMPORT_FILE_EMPTY' }],
  [
    'an unclosed quote',
    () => 'Name,Phone\n"Teo,1\nLin,2',
    { code: 'IMPORT_QUOTES_INVALID', details: { rowNumber: 2 } },
  ],
])('refuses a file with %s', async (_description, buildContent, expectedError) => {
  const { ownerClient } = await createStore();

  const response = await ownerClient.sendRequest('previewMemberImport', { file: Buffer.from(buildContent()) });

  expect(response.body).toMatchObject(expectedError);
});
