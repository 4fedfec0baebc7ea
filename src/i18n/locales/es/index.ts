import { alerts } from './alerts';
import { audit } from './audit';
import { auth, authErrors } from './auth';
import { common, commonErrors } from './common';
import { kitchen } from './kitchen';
import { members, membersErrors } from './members';
import { menu, menuErrors } from './menu';
import { more } from './more';
import { orders, ordersErrors } from './orders';
import { staff, staffErrors } from './staff';
import { store, storeErrors } from './store';
import { storeQr, storeQrErrors } from './storeQr';
import { sync } from './sync';

export const es = {
  alerts,
  audit,
  auth,
  common,
  kitchen,
  members,
  menu,
  more,
  orders,
  staff,
  store,
  storeQr,
  sync,
  errors: {
    ...authErrors,
    ...commonErrors,
    ...membersErrors,
    ...menuErrors,
    ...ordersErrors,
    ...staffErrors,
    ...storeErrors,
    ...storeQrErrors,
  },
};
