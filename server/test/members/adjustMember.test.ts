import { describe, expect, it } from 'vitest';
import { listAuditEntries } from '../support/databaseRows.js';
import { createMemberStore } from '../support/memberFactories.js';

describe.each([
  ['adjustMemberPoints', 'points', 'listPointTransactions'],
  ['adjustMemberBalance', 'balance', 'listBalanceTransactions'],
])('%s', (operationId, field, listOperationId) => {
  async function createAdjustedMember() {
    const fixture = await createMemberStore();
    await fixture.ownerClient.callOperation(operationId, {
      params: fixture.params,
      body: { amount: 5000, reason: 'Paper card' },
    });
    return fixture;
  }

  it('lists the change with its reason and staff member', async () => {
    const { ownerClient, params } = await createAdjustedMember();

    expect((await ownerClient.callOperation(listOperationId, { params })).entries).toMatchObject([
      { kind: 'adjustment', amount: 5000, reason: 'Paper card', staffName: 'Sam Okoro' },
    ]);
  });

  it('audits the old and the new value', async () => {
    const { member } = await createAdjustedMember();

    expect(await listAuditEntries(member.id)).toMatchObject([
      { oldValues: { [field]: 0 }, newValues: { [field]: 5000 } },
    ]);
  });

  it('accepts one of two concurrent deductions of 3000 from 5000', async () => {
    const { ownerClient, params } = await createAdjustedMember();
    const request = { params, body: { amount: -3000, reason: 'Mistake' } };

    const responses = await Promise.all([
      ownerClient.sendRequest(operationId, request),
      ownerClient.sendRequest(operationId, request),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it.each([
    { amount: 100, reason: ' ' },
    { amount: 0, reason: 'Mistake' },
  ])('refuses %j', async (body) => {
    const { ownerClient, params } = await createMemberStore();

    expect((await ownerClient.sendRequest(operationId, { params, body })).body.code).toBe('VALIDATION_FAILED');
  });
});
