import { accounts, accountsErrors } from './accounts';
import { alerts } from './alerts';
import { audit } from './audit';
import { auth, authErrors } from './auth';
import { common, commonErrors } from './common';
import { dayClosing, dayClosingErrors } from './dayClosing';
import { exports } from './exports';
import { imports, importsErrors } from './imports';
import { kitchen } from './kitchen';
import { manualOrder, manualOrderErrors } from './manualOrder';
import { marketing, marketingErrors } from './marketing';
import { members, membersErrors } from './members';
import { menu, menuErrors } from './menu';
import { more } from './more';
import { orders, ordersErrors } from './orders';
import { period, periodErrors } from './period';
import { reports } from './reports';
import { reservations, reservationsErrors } from './reservations';
import { staff, staffErrors } from './staff';
import { store, storeErrors } from './store';
import { storeQr, storeQrErrors } from './storeQr';
import { sync } from './sync';

export const zh = {
  accounts,
  alerts,
  audit,
  auth,
  common,
  dayClosing,
  exports,
  imports,
  kitchen,
  manualOrder,
  marketing,
  members,
  menu,
  more,
  orders,
  period,
  reports,
  reservations,
  staff,
  store,
  storeQr,
  sync,
  errors: {
    ...accountsErrors,
    ...authErrors,
    ...commonErrors,
    ...dayClosingErrors,
    ...importsErrors,
    ...manualOrderErrors,
    ...marketingErrors,
    ...membersErrors,
    ...menuErrors,
    ...ordersErrors,
    ...periodErrors,
    ...reservationsErrors,
    ...staffErrors,
    ...storeErrors,
    ...storeQrErrors,
  },
};
