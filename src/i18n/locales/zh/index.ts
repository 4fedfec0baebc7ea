import { auth, authErrors } from './auth';
import { common, commonErrors } from './common';
import { orders, ordersErrors } from './orders';

export const zh = {
  auth,
  common,
  orders,
  errors: {
    ...authErrors,
    ...commonErrors,
    ...ordersErrors,
  },
};
