import { expect, it } from 'vitest';
import { readAllTables } from '../support/databaseRows.js';
import { createStore, registerMember } from '../support/factories.js';
import { createMemberStore, MEMBER_PHONE, spendBalance, topUpBalance } from '../support/memberFactories.js';

const file = Buffer.from('Name,Phone,Points,Balance\nM. Quill,202 555 0143,312,12.00');
const NO_CHANGES = { addedCount: 0, updatedCount: 0, balance: 0, points: 0 };

async function createImportedStore() {
  const { ownerClient, store } = await createStore();
  await ownerClient.callOperation('importMembers', { file });
  const [member] = (await ownerClient.callOperation('searchMembers')).entries;
  return { ownerClient, store, member, params: { memberId: member.id } };
}

async function spendAndDelete(fixture, balance = 1200) {
  await spendBalance(fixture, balance);
  await fixture.ownerClient.callOperation('deleteMember', { params: fixture.params });
}

function changePhone({ ownerClient, params }) {
  return ownerClient.callOperation('updateMember', { params, body: { phone: '2025550199' } });
}

async function exportMembers({ ownerClient }) {
  return Buffer.from((await ownerClient.sendRequest('exportMembers')).text);
}

it.each([
  ['was deleted', spendAndDelete],
  ['changed phone', changePhone],
])('does not add an imported member again who %s', async (_description, releasePhone) => {
  const fixture = await createImportedStore();
  await releasePhone(fixture);

  expect(await fixture.ownerClient.callOperation('importMembers', { file })).toEqual(NO_CHANGES);
});

it.each([
  ['was deleted', (fixture) => spendAndDelete(fixture, 11_000)],
  ['changed phone', changePhone],
])('does not add an exported member again who %s', async (_description, releasePhone) => {
  const fixture = await createMemberStore();
  await topUpBalance(fixture);
  const exportedFile = await exportMembers(fixture);
  await releasePhone(fixture);

  expect(await fixture.ownerClient.callOperation('importMembers', { file: exportedFile })).toEqual(NO_CHANGES);
});

it('does not add a deleted member again whose name differed from the file', async () => {
  const fixture = await createMemberStore();
  await fixture.ownerClient.callOperation('importMembers', { file });
  await spendAndDelete(fixture);

  expect(await fixture.ownerClient.callOperation('importMembers', { file })).toEqual(NO_CHANGES);
});

it('does not credit a deleted member who has registered again', async () => {
  const fixture = await createImportedStore();
  await spendAndDelete(fixture);
  await registerMember(fixture.store, { phone: MEMBER_PHONE });

  expect(await fixture.ownerClient.callOperation('importMembers', { file })).toEqual(NO_CHANGES);
});

it('lists a former member in the preview, whatever the case and punctuation of the name', async () => {
  const fixture = await createImportedStore();
  await changePhone(fixture);

  const preview = await fixture.ownerClient.callOperation('previewMemberImport', {
    file: Buffer.from('Name,Phone\nM QUILL,2025550143'),
  });

  expect(preview).toMatchObject({
    skippedRowCount: 1,
    issueGroups: [{ reason: 'former_member', rows: [{ rowNumber: 2, value: 'M QUILL' }] }],
  });
});

it("adds another person who has a former member's phone", async () => {
  const fixture = await createImportedStore();
  await changePhone(fixture);

  const result = await fixture.ownerClient.callOperation('importMembers', {
    file: Buffer.from('Name,Phone\nTeo Varn,2025550143'),
  });

  expect(result.addedCount).toBe(1);
});

it('credits the balance column that an earlier import left unmapped', async () => {
  const { ownerClient } = await createStore();
  await ownerClient.callOperation('importMembers', { file, query: { name: 0, phone: 1, points: 2 } });

  const result = await ownerClient.callOperation('importMembers', { file });

  expect(result).toEqual({ addedCount: 0, updatedCount: 1, balance: 1200, points: 0 });
});

it("stores neither a deleted member's phone nor name", async () => {
  const { ownerClient } = await createStore();
  await ownerClient.callOperation('importMembers', { file: Buffer.from('Name,Phone\nIlse Varga,2025550166') });
  const [member] = (await ownerClient.callOperation('searchMembers')).entries;

  await ownerClient.callOperation('deleteMember', { params: { memberId: member.id } });

  expect(JSON.stringify(await readAllTables())).not.toMatch(/2025550166|Ilse Varga/);
});
