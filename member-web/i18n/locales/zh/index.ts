import { account, accountErrors } from './account';
import { checkout, checkoutErrors } from './checkout';
import { common, commonErrors } from './common';
import { coupons, couponsErrors } from './coupons';
import { display } from './display';
import { errorPage } from './errorPage';
import { inbox } from './inbox';
import { menu } from './menu';
import { orderStatus, orderStatusErrors } from './orderStatus';
import { reservations, reservationsErrors } from './reservations';

export const zh = {
  account,
  checkout,
  common,
  coupons,
  display,
  errorPage,
  inbox,
  menu,
  orderStatus,
  reservations,
  errors: {
    ...accountErrors,
    ...checkoutErrors,
    ...commonErrors,
    ...couponsErrors,
    ...orderStatusErrors,
    ...reservationsErrors,
  },
};
