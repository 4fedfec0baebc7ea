import { describe, expect, it } from 'vitest';
import { listAuditEntries } from '../support/databaseRows.js';
import { createStore, registerMember } from '../support/factories.js';
import { createMemberStore, setMemberPin, signInSecondDevice } from '../support/memberFactories.js';

const MEMBER_INPUT = { name: 'Mara Quill', phone: '(202) 555-0143', notificationsEnabled: false };

describe('createMember', () => {
  it('stores the phone as E.164 and the consent as given', async () => {
    const { ownerClient } = await createStore();

    expect(await ownerClient.callOperation('createMember', { body: MEMBER_INPUT })).toMatchObject({
      phone: '+12025550143',
      notificationsEnabled: false,
    });
  });

  it('refuses a phone in use', async () => {
    const { ownerClient } = await createMemberStore();

    expect((await ownerClient.sendRequest('createMember', { body: MEMBER_INPUT })).body.code).toBe('PHONE_IN_USE');
  });

  it('returns the same member for a repeated Idempotency-Key', async () => {
    const { ownerClient } = await createStore();
    const request = { body: MEMBER_INPUT, idempotencyKey: 'key-1' };
    const member = await ownerClient.callOperation('createMember', request);

    expect((await ownerClient.callOperation('createMember', request)).id).toBe(member.id);
  });

  it.each([
    ['02-29', 200],
    ['02-30', 400],
    ['1990-02-01', 400],
  ])('responds to birthday %s with %i', async (birthday, status) => {
    const { ownerClient } = await createStore();

    expect((await ownerClient.sendRequest('createMember', { body: { ...MEMBER_INPUT, birthday } })).status).toBe(
      status,
    );
  });

  it('leaves the first device that signs in unverified', async () => {
    const { ownerClient, store } = await createStore();
    await ownerClient.callOperation('createMember', { body: MEMBER_INPUT });

    const memberClient = await signInSecondDevice(store);

    expect((await memberClient.callOperation('getMemberAccount')).isVerified).toBe(false);
  });
});

describe('updateMember', () => {
  it('signs the devices out when the phone changes', async () => {
    const { ownerClient, memberClient, params } = await createMemberStore();

    await ownerClient.callOperation('updateMember', { params, body: { phone: '202 555 0177' } });

    expect((await memberClient.sendRequest('getMemberAccount')).status).toBe(401);
  });

  it('keeps the name, points and memberPin when the phone changes', async () => {
    const { ownerClient, memberClient, params } = await createMemberStore();
    await setMemberPin(memberClient);
    await ownerClient.callOperation('adjustMemberPoints', { params, body: { amount: 40, reason: 'Welcome' } });

    const member = await ownerClient.callOperation('updateMember', { params, body: { phone: '202 555 0177' } });

    expect(member).toMatchObject({ phone: '+12025550177', name: 'Mara Quill', points: 40, hasMemberPin: true });
  });

  it('keeps the devices when the same phone is spelled differently', async () => {
    const { ownerClient, memberClient, params } = await createMemberStore();

    await ownerClient.callOperation('updateMember', { params, body: MEMBER_INPUT });

    expect((await memberClient.sendRequest('getMemberAccount')).status).toBe(200);
  });

  it('refuses a phone in use', async () => {
    const { ownerClient, store, params } = await createMemberStore();
    await registerMember(store, { phone: '202 555 0177' });

    const response = await ownerClient.sendRequest('updateMember', { params, body: { phone: '202 555 0177' } });

    expect(response.body.code).toBe('PHONE_IN_USE');
  });

  it('audits only the changed fields, with the phone masked', async () => {
    const { ownerClient, member, params } = await createMemberStore();

    await ownerClient.callOperation('updateMember', { params, body: { name: 'Mara Quill', phone: '202 555 0177' } });

    expect((await listAuditEntries(member.id)).map((entry) => entry.newValues)).toEqual([{ phone: '•••• 0177' }]);
  });
});
