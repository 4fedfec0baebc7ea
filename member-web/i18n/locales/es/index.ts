import { checkout, checkoutErrors } from './checkout';
import { common, commonErrors } from './common';
import { display } from './display';
import { errorPage } from './errorPage';
import { menu } from './menu';
import { orderStatus, orderStatusErrors } from './orderStatus';

export const es = {
  checkout,
  common,
  display,
  errorPage,
  menu,
  orderStatus,
  errors: {
    ...checkoutErrors,
    ...commonErrors,
    ...orderStatusErrors,
  },
};
