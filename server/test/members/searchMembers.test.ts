import { describe, expect, it } from 'vitest';
import { members } from '../../src/database/schema/index.js';
import { createItem, createStore, generatePhone, registerMember } from '../support/factories.js';
import { createMemberStore, topUpBalance } from '../support/memberFactories.js';
import { buildOrderInput } from '../support/orderFactories.js';
import { clock, database } from '../support/testServer.js';

async function searchNames(staffClient, text) {
  const { entries } = await staffClient.callOperation('searchMembers', { query: { text } });
  return entries.map((member) => member.name);
}

function insertImportedMembers(store, memberCount) {
  const values = {
    storeId: store.id,
    name: 'Imported',
    notificationsEnabled: false,
    source: 'import',
    registeredAt: clock.now(),
    registeredBusinessDate: '2027-02-01',
  };
  return database
    .insert(members)
    .values(Array.from({ length: memberCount }, () => ({ ...values, phone: generatePhone() })));
}

describe('searchMembers', () => {
  it.each([
    '555-0143',
    '0143',
    '014',
    '(202) 555-0143',
    '+1 202-555-0143',
    '011 1 202 555 0143',
    '０１４３',
    'mara',
    'QUILL mar',
  ])('finds the member by "%s"', async (text) => {
    const { ownerClient, store } = await createMemberStore();
    await registerMember(store, { phone: '202 555 1437', name: 'Teo Varn' });

    expect(await searchNames(ownerClient, text)).toEqual(['Mara Quill']);
  });

  it.each(['07700 900', '07700 900123', '0044 7700'])('finds a GB number by "%s"', async (text) => {
    const { ownerClient, store } = await createStore({ countryCode: 'GB' });
    await registerMember(store, { phone: '07700 900123' });

    expect(await searchNames(ownerClient, text)).toEqual(['Mara Quill']);
  });

  it.each([
    ['zoe', 'Zoë Lind'],
    ['JOSÉ', 'Jose Mora'],
    ['伟', '林伟'],
  ])('finds by "%s" the name %s', async (text, name) => {
    const { ownerClient, store } = await createMemberStore();
    await registerMember(store, { name });

    expect(await searchNames(ownerClient, text)).toEqual([name]);
  });

  it.each(['%', '_', '\\', '+'])('matches "%s" literally', async (text) => {
    const { ownerClient } = await createMemberStore();

    expect(await searchNames(ownerClient, text)).toEqual([]);
  });

  it("omits another store's members", async () => {
    await createMemberStore();
    const { ownerClient } = await createStore();

    expect(await searchNames(ownerClient, '0143')).toEqual([]);
  });

  it('lists a member with a visit before newer members without one', async () => {
    const { ownerClient, store, memberClient } = await createMemberStore();
    await memberClient.callOperation('createOrder', { body: buildOrderInput(await createItem(ownerClient)) });
    clock.setTime('2027-02-01T18:00:00Z');
    await registerMember(store, { name: 'Teo Varn' });

    expect(await searchNames(ownerClient, '')).toEqual(['Mara Quill', 'Teo Varn']);
  });

  it('lists the latest visit first for a fragment that more than 5000 members share', async () => {
    const { ownerClient, store } = await createStore();
    await insertImportedMembers(store, 5000);
    const { memberClient } = await registerMember(store);
    await memberClient.callOperation('createOrder', { body: buildOrderInput(await createItem(ownerClient)) });

    expect((await searchNames(ownerClient, '303555'))[0]).toBe('Mara Quill');
  });

  it.each(['', '303555'])('returns each of 60 members once across the pages of "%s"', async (text) => {
    const { ownerClient, store } = await createStore();
    await insertImportedMembers(store, 60);

    const firstPage = await ownerClient.callOperation('searchMembers', { query: { text } });
    const secondPage = await ownerClient.callOperation('searchMembers', {
      query: { text, offset: firstPage.nextOffset },
    });

    expect(new Set([...firstPage.entries, ...secondPage.entries].map(({ id }) => id)).size).toBe(60);
  });
});

describe('getMemberTotals', () => {
  it('counts as new the members who registered since Monday and were not imported', async () => {
    clock.setTime('2027-01-31T23:30:00-05:00');
    const { ownerClient, store } = await createMemberStore();
    clock.setTime('2027-02-03T12:00:00-05:00');
    await registerMember(store);
    await insertImportedMembers(store, 2);

    expect(await ownerClient.callOperation('getMemberTotals')).toMatchObject({ memberCount: 4, newMemberCount: 1 });
  });

  it('sums the balances', async () => {
    const fixture = await createMemberStore();
    await topUpBalance(fixture);

    expect((await fixture.ownerClient.callOperation('getMemberTotals')).balanceTotal).toBe(11_000);
  });
});
