import { expect, it } from 'vitest';
import { isTransitionAllowed } from './orderStatus.js';

it.each([
  ['pickup', 'pending', 'accepted'],
  ['pickup', 'ready', 'completed'],
  ['pickup', 'accepted', 'rejected'],
  ['delivery', 'ready', 'out_for_delivery'],
  ['dine_in', 'completed', 'written_off'],
])('allows a %s order to go from %s to %s', (mode, fromStatus, toStatus) => {
  expect(isTransitionAllowed(mode, fromStatus, toStatus)).toBe(true);
});

it.each([
  ['pickup', 'pending', 'ready'],
  ['pickup', 'ready', 'out_for_delivery'],
  ['pickup', 'ready', 'cancelled'],
  ['pickup', 'cancelled', 'pending'],
  ['delivery', 'ready', 'completed'],
])('does not allow a %s order to go from %s to %s', (mode, fromStatus, toStatus) => {
  expect(isTransitionAllowed(mode, fromStatus, toStatus)).toBe(false);
});
