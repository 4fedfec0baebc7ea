import { expect, it } from 'vitest';
import { buildFulfilment, checkLines, findCheckoutIssue, findModeIssue, findTimeIssue } from './checkoutRules';

const SLOT = '2027-02-02T16:00:00.000Z';
const line = { itemId: 'soup', name: 'Soup', choiceIds: ['large'], quantity: 1, note: '' };
const sizeGroup = { minSelections: 1, maxSelections: 1, choices: [{ id: 'large', soldOut: false }] };
const item = { id: 'soup', soldOut: false, optionGroups: [sizeGroup] };
const checkout = {
  scheduledFor: SLOT,
  deliveryAddress: '12 Lake Road',
  deliveryCoordinates: { latitude: 1, longitude: 2 },
  deliveryInstructions: '',
  deliveryPhone: ' ',
  diningTableScan: { token: 'table-token' },
};

function createStorefront(state) {
  return { modes: ['pickup', 'dine_in'], availability: { state }, orderSlots: [SLOT] };
}

it('flags a line whose item was deleted', () => {
  expect(checkLines([line], [])[0].issue).toBe('removed');
});

it('flags a line whose choice is sold out', () => {
  const optionGroups = [{ ...sizeGroup, choices: [{ id: 'large', soldOut: true }] }];

  expect(checkLines([line], [{ ...item, optionGroups }])[0].issue).toBe('optionsChanged');
});

it('flags a line whose item gained a required option group', () => {
  expect(checkLines([{ ...line, choiceIds: [] }], [item])[0].issue).toBe('optionsChanged');
});

it('refuses a mode that the store has turned off', () => {
  expect(findModeIssue(createStorefront('open'), 'delivery', {})).toBe('modeUnavailable');
});

it('refuses dine_in while the store is closed', () => {
  expect(findModeIssue(createStorefront('closed'), 'dine_in', { token: 'table-token' })).toBe('dineInClosed');
});

it('accepts a listed slot while the store is paused', () => {
  expect(findTimeIssue(createStorefront('paused'), SLOT)).toBeNull();
});

it('refuses a stored slot that is no longer listed', () => {
  expect(findTimeIssue(createStorefront('open'), '2027-02-01T16:00:00.000Z')).toBe('slotUnavailable');
});

it("ignores the previous delivery quote's isOutsideArea for a pickup", () => {
  const issue = findCheckoutIssue({
    storefront: createStorefront('open'),
    mode: 'pickup',
    scheduledFor: null,
    checkedLines: [],
    quote: { delivery: { isOutsideArea: true } },
  });

  expect(issue).toBeNull();
});

it('omits the stored address and table from a pickup', () => {
  expect(buildFulfilment('pickup', checkout)).toEqual({ mode: 'pickup', scheduledFor: SLOT });
});

it('omits scheduledFor from a dine_in order', () => {
  expect(buildFulfilment('dine_in', checkout)).toEqual({ mode: 'dine_in', diningTableToken: 'table-token' });
});

it('omits blank optional fields from a delivery', () => {
  expect(buildFulfilment('delivery', checkout).delivery).toEqual({
    address: '12 Lake Road',
    coordinates: { latitude: 1, longitude: 2 },
  });
});
