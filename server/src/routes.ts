import type { Route } from './http/defineRoute.js';
import { authRoutes } from './modules/auth/auth.routes.js';
import { checkoutRoutes } from './modules/checkout/checkout.routes.js';
import { memberAccountRoutes } from './modules/memberAccount/memberAccount.routes.js';
import { membersRoutes } from './modules/members/members.routes.js';
import { menuRoutes } from './modules/menu/menu.routes.js';
import { memberOrdersRoutes } from './modules/orders/memberOrders.routes.js';
import { ordersRoutes } from './modules/orders/orders.routes.js';
import { storesRoutes } from './modules/stores/stores.routes.js';

export const routes: Route[] = [
  ...authRoutes,
  ...checkoutRoutes,
  ...memberAccountRoutes,
  ...membersRoutes,
  ...menuRoutes,
  ...memberOrdersRoutes,
  ...ordersRoutes,
  ...storesRoutes,
];
