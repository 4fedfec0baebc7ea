export const DEMO_STORE_SLUG = 'demo';

export const TEST_LOGINS = {
  Owner: 'owner@dishbell.test',
  Cashier: 'cashier@dishbell.test',
  Kitchen: 'kitchen@dishbell.test',
  Rider: 'rider@dishbell.test',
};
