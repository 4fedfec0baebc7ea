import { auth, authErrors } from './auth';
import { common, commonErrors } from './common';
import { orders, ordersErrors } from './orders';

export const en = {
  auth,
  common,
  orders,
  errors: {
    ...authErrors,
    ...commonErrors,
    ...ordersErrors,
  },
};
