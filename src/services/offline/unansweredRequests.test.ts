import { reuseUnansweredKeys } from './unansweredRequests';

const UNANSWERED = { error: { code: 'UNREACHABLE', status: null } };
const TOP_UP = { method: 'POST', url: '/members/member-1/top-ups', body: { amount: 5000 } };

async function getSecondRequestKey({
  firstResult = UNANSWERED,
  firstRequest = TOP_UP,
  secondRequest = firstRequest,
  delayMs = 0,
} = {}) {
  jest.useFakeTimers();
  const mockSendRequest = jest.fn().mockResolvedValue(firstResult);
  const sendRequest = reuseUnansweredKeys(mockSendRequest);
  await sendRequest({ ...firstRequest, headers: { 'Idempotency-Key': 'key-1' } });
  jest.advanceTimersByTime(delayMs);
  await sendRequest({ ...secondRequest, headers: { 'Idempotency-Key': 'key-2' } });
  return mockSendRequest.mock.lastCall[0].headers['Idempotency-Key'];
}

it('reuses the key of an equal request that was not answered', async () => {
  expect(await getSecondRequestKey()).toBe('key-1');
});

it.each([
  ['the first request succeeded', { firstResult: { data: {} } }],
  ['the first request was refused', { firstResult: { error: { code: 'NOT_FOUND', status: 404 } } }],
  ['the body differs', { secondRequest: { ...TOP_UP, body: { amount: 6000 } } }],
  ['30 minutes have passed', { delayMs: 30 * 60_000 }],
  ['the request is a manual order', { firstRequest: { ...TOP_UP, url: '/orders' } }],
])('keeps the new key when %s', async (_description, options) => {
  expect(await getSecondRequestKey(options)).toBe('key-2');
});
