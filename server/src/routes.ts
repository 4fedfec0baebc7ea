import type { Route } from './http/defineRoute.js';
import { announcementsRoutes } from './modules/announcements/announcements.routes.js';
import { auditRoutes } from './modules/audit/audit.routes.js';
import { authRoutes } from './modules/auth/auth.routes.js';
import { automationsRoutes } from './modules/automations/automations.routes.js';
import { checkoutRoutes } from './modules/checkout/checkout.routes.js';
import { couponsRoutes } from './modules/coupons/coupons.routes.js';
import { couponTemplatesRoutes } from './modules/coupons/couponTemplates.routes.js';
import { dayClosingsRoutes } from './modules/dayClosings/dayClosings.routes.js';
import { diningTablesRoutes } from './modules/diningTables/diningTables.routes.js';
import { displayRoutes } from './modules/display/display.routes.js';
import { exportsRoutes } from './modules/exports/exports.routes.js';
import { importsRoutes } from './modules/imports/imports.routes.js';
import { invitesRoutes } from './modules/invites/invites.routes.js';
import { ledgerRoutes } from './modules/ledger/ledger.routes.js';
import { memberAccountRoutes } from './modules/memberAccount/memberAccount.routes.js';
import { membersRoutes } from './modules/members/members.routes.js';
import { memberTransactionsRoutes } from './modules/members/memberTransactions.routes.js';
import { menuRoutes } from './modules/menu/menu.routes.js';
import { notificationsRoutes } from './modules/notifications/notifications.routes.js';
import { memberOrdersRoutes } from './modules/orders/memberOrders.routes.js';
import { ordersRoutes } from './modules/orders/orders.routes.js';
import { photosRoutes } from './modules/photos/photos.routes.js';
import { reportsRoutes } from './modules/reports/reports.routes.js';
import { memberReservationsRoutes } from './modules/reservations/memberReservations.routes.js';
import { reservationsRoutes } from './modules/reservations/reservations.routes.js';
import { rolesRoutes } from './modules/roles/roles.routes.js';
import { staffRoutes } from './modules/staff/staff.routes.js';
import { storesRoutes } from './modules/stores/stores.routes.js';

export const routes: Route[] = [
  ...announcementsRoutes,
  ...auditRoutes,
  ...authRoutes,
  ...automationsRoutes,
  ...checkoutRoutes,
  ...couponsRoutes,
  ...couponTemplatesRoutes,
  ...dayClosingsRoutes,
  ...diningTablesRoutes,
  ...displayRoutes,
  ...exportsRoutes,
  ...importsRoutes,
  ...invitesRoutes,
  ...ledgerRoutes,
  ...memberAccountRoutes,
  ...membersRoutes,
  ...memberTransactionsRoutes,
  ...menuRoutes,
  ...notificationsRoutes,
  ...memberOrdersRoutes,
  ...ordersRoutes,
  ...photosRoutes,
  ...reportsRoutes,
  ...memberReservationsRoutes,
  ...reservationsRoutes,
  ...rolesRoutes,
  ...staffRoutes,
  ...storesRoutes,
];
