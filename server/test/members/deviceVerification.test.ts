import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { members } from '../../src/database/schema/index.js';
import { listAuditEntries } from '../support/databaseRows.js';
import { createClient, createStore, registerMember } from '../support/factories.js';
import {
  createMemberCode,
  createMemberStore,
  MEMBER_PIN,
  setMemberPin,
  signInSecondDevice,
} from '../support/memberFactories.js';
import { database } from '../support/testServer.js';

/** The member has a memberPin, a verified `memberClient` and an unverified `secondClient`. */
async function createTwoDevices() {
  const fixture = await createMemberStore();
  await setMemberPin(fixture.memberClient);
  return { ...fixture, secondClient: await signInSecondDevice(fixture.store) };
}

function submitMemberPin(memberClient, memberPin) {
  return memberClient.sendRequest('verifyDeviceByPin', { body: { memberPin } });
}

function submitFiveIncorrectMemberPins(memberClient) {
  return Promise.all(Array.from({ length: 5 }, () => submitMemberPin(memberClient, '000000')));
}

async function verifyByStaff({ ownerClient, params }, memberClient) {
  return ownerClient.sendRequest('verifyMemberDevice', {
    params,
    body: { memberCode: await createMemberCode(memberClient) },
  });
}

describe('signing in', () => {
  it('treats three spellings of a phone as one member', async () => {
    const { ownerClient, store } = await createStore();

    await Promise.all(
      ['(202) 555-0143', '202 555 0143', '+1 202-555-0143'].map((phone) => registerMember(store, { phone })),
    );

    expect((await ownerClient.callOperation('searchMembers')).entries).toMatchObject([{ phone: '+12025550143' }]);
  });

  it('refuses a registration without consent', async () => {
    const { store } = await createStore();

    const response = await createClient().sendRequest('registerMember', {
      params: { storeSlug: store.slug },
      body: { phone: '202 555 0143', name: 'Mara Quill', consent: false },
    });

    expect(response.body.details.issues).toMatchObject([{ path: 'body.consent' }]);
  });

  it('verifies the device that creates the member', async () => {
    const { memberClient } = await createMemberStore();

    expect((await memberClient.callOperation('getMemberAccount')).isVerified).toBe(true);
  });

  it('overwrites neither the name nor the consent of a known phone', async () => {
    const { store, memberClient } = await createMemberStore();
    await memberClient.callOperation('updateMemberAccount', { body: { notificationsEnabled: false } });

    await signInSecondDevice(store);

    expect(await memberClient.callOperation('getMemberAccount')).toMatchObject({
      name: 'Mara Quill',
      notificationsEnabled: false,
    });
  });

  it('refuses the token of a device that has signed out', async () => {
    const { memberClient } = await createMemberStore();

    await memberClient.callOperation('signOutMember');

    expect((await memberClient.sendRequest('getMemberAccount')).status).toBe(401);
  });
});

describe('verification by memberPin', () => {
  it('shows the stored name after the correct memberPin', async () => {
    const { secondClient } = await createTwoDevices();

    await submitMemberPin(secondClient, MEMBER_PIN);

    expect(await secondClient.callOperation('getMemberAccount')).toMatchObject({
      isVerified: true,
      name: 'Mara Quill',
    });
  });

  it('refuses an incorrect memberPin', async () => {
    const { secondClient } = await createTwoDevices();

    expect((await submitMemberPin(secondClient, '000000')).body.code).toBe('MEMBER_PIN_INVALID');
  });

  it('refuses any memberPin while none is set', async () => {
    const secondClient = await signInSecondDevice((await createMemberStore()).store);

    expect((await submitMemberPin(secondClient, MEMBER_PIN)).body.code).toBe('MEMBER_PIN_INVALID');
  });

  it('refuses the correct memberPin on a new device after 5 failed attempts on another', async () => {
    const { store, secondClient } = await createTwoDevices();
    await submitFiveIncorrectMemberPins(secondClient);

    expect((await submitMemberPin(await signInSecondDevice(store), MEMBER_PIN)).body.code).toBe('RATE_LIMITED');
  });

  it('allows attempts again once the member sets a new memberPin', async () => {
    const { memberClient, secondClient } = await createTwoDevices();
    await submitFiveIncorrectMemberPins(secondClient);

    await setMemberPin(memberClient, '902714');

    expect((await submitMemberPin(secondClient, '902714')).status).toBe(204);
  });

  it('stores different hashes for two members with the same memberPin', async () => {
    const { store } = await createTwoDevices();
    await setMemberPin((await registerMember(store)).memberClient);

    const hashes = await database
      .selectDistinct({ hash: members.memberPinHash })
      .from(members)
      .where(eq(members.storeId, store.id));

    expect(hashes).toHaveLength(2);
  });
});

describe('verification by staff', () => {
  it('verifies the device that shows the code', async () => {
    const fixture = await createTwoDevices();

    await verifyByStaff(fixture, fixture.secondClient);

    expect((await fixture.secondClient.callOperation('getMemberAccount')).isVerified).toBe(true);
  });

  it('clears the memberPin', async () => {
    const fixture = await createTwoDevices();

    await verifyByStaff(fixture, fixture.secondClient);

    expect((await fixture.secondClient.callOperation('getMemberAccount')).hasMemberPin).toBe(false);
  });

  it('signs the other devices out', async () => {
    const fixture = await createTwoDevices();

    await verifyByStaff(fixture, fixture.secondClient);

    expect((await fixture.memberClient.sendRequest('getMemberAccount')).status).toBe(401);
  });

  it('is audited', async () => {
    const fixture = await createTwoDevices();

    await verifyByStaff(fixture, fixture.secondClient);

    expect(await listAuditEntries(fixture.member.id)).toMatchObject([{ action: 'member.deviceVerified' }]);
  });

  it("refuses another member's code", async () => {
    const fixture = await createMemberStore();
    const { memberClient } = await registerMember(fixture.store);

    expect((await verifyByStaff(fixture, memberClient)).body.code).toBe('MEMBER_CODE_INVALID');
  });

  it('leaves no memberPin when a device sets one while it is being signed out', async () => {
    const fixture = await createTwoDevices();

    await Promise.all([
      fixture.memberClient.sendRequest('setMemberPin', { body: { memberPin: '902714' } }),
      verifyByStaff(fixture, fixture.secondClient),
    ]);

    expect((await fixture.secondClient.callOperation('getMemberAccount')).hasMemberPin).toBe(false);
  });
});
