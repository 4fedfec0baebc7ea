import { expect, it } from 'vitest';
import { createStaff, createStore } from '../support/factories.js';
import { createMemberCode, createMemberStore } from '../support/memberFactories.js';
import { clock } from '../support/testServer.js';

it('masks the phone without members.view', async () => {
  const { store } = await createMemberStore();
  const { staffClient } = await createStaff(store, ['orders.manage']);

  const member = await staffClient.callOperation('lookUpMember', { body: { phone: '202 555 0143' } });

  expect(member).toMatchObject({ name: 'Mara Quill', phone: '•••• 0143' });
});

it.each([
  ['0143', 'PHONE_INVALID'],
  ['202 555 0199', 'NOT_FOUND'],
])('refuses phone %s with %s', async (phone, code) => {
  const { ownerClient } = await createMemberStore();

  expect((await ownerClient.sendRequest('lookUpMember', { body: { phone } })).body.code).toBe(code);
});

it('accepts a code in lower case with a space', async () => {
  const { ownerClient, memberClient } = await createMemberStore();
  const memberCode = (await createMemberCode(memberClient)).toLowerCase().replace(/^.{4}/, '$& ');

  expect((await ownerClient.callOperation('lookUpMember', { body: { memberCode } })).name).toBe('Mara Quill');
});

it('refuses a code after 10 minutes', async () => {
  const { ownerClient, memberClient } = await createMemberStore();
  const memberCode = await createMemberCode(memberClient);
  clock.setTime('2027-02-01T17:10:00Z');

  expect((await ownerClient.sendRequest('lookUpMember', { body: { memberCode } })).body.code).toBe(
    'MEMBER_CODE_INVALID',
  );
});

it("refuses another store's code", async () => {
  const memberCode = await createMemberCode((await createMemberStore()).memberClient);
  const { ownerClient } = await createStore();

  expect((await ownerClient.sendRequest('lookUpMember', { body: { memberCode } })).body.code).toBe(
    'MEMBER_CODE_INVALID',
  );
});
