import { CURRENT_TIME } from './builders';

export function buildMemberDetail(overrides = {}) {
  return {
    id: 'member-1',
    name: 'Mara Quill',
    phone: '+12025550143',
    points: 312,
    balance: 6200,
    bonusBalance: 1000,
    lastVisitAt: CURRENT_TIME,
    birthday: null,
    notificationsEnabled: true,
    source: 'self',
    registeredAt: '2026-03-10T17:00:00.000Z',
    hasToppedUp: true,
    hasMemberPin: false,
    verifiedDeviceCount: 1,
    ...overrides,
  };
}

export function buildPage(entries = [], nextOffset = null) {
  return { entries, nextOffset };
}
