import { eq } from 'drizzle-orm';
import type { AppContext } from '../../src/context.js';
import { stores } from '../../src/database/schema/index.js';
import { DAY_MS } from '../../src/domain/calendar.js';
import { FakeClock, FakeEmailSender } from '../fakes.js';
import type { DemoContext } from './demoContext.js';
import { seedBalances } from './seedBalances.js';
import { seedDiningTables } from './seedDiningTables.js';
import { seedLedger } from './seedLedger.js';
import { seedMarketing } from './seedMarketing.js';
import { seedMembers } from './seedMembers.js';
import { seedMenu } from './seedMenu.js';
import { loadOrderingStore, seedPastOrders, seedRecentOrders } from './seedOrders.js';
import { seedReservations } from './seedReservations.js';
import { seedStaff } from './seedStaff.js';
import { seedStore } from './seedStore.js';
import { DEMO_STORE_SLUG } from './testLogins.js';

const STORE_AGE_DAYS = 60;

/** Seeds once per database. */
export async function seedDemoStore(appContext: AppContext): Promise<void> {
  if ((await appContext.database.$count(stores, eq(stores.slug, DEMO_STORE_SLUG))) > 0) {
    return;
  }
  const context: DemoContext = {
    ...appContext,
    clock: new FakeClock(),
    emailSender: new FakeEmailSender(),
    pushSender: null,
    seededAt: appContext.clock.now(),
  };
  context.clock.setTime(context.seededAt.getTime() - STORE_AGE_DAYS * DAY_MS);
  const owner = await seedStore(context);
  const demoStore = { owner, items: await seedMenu(context, owner), members: await seedMembers(context) };
  await seedStaff(context, demoStore);
  await seedDiningTables(context, demoStore);
  await seedBalances(context, demoStore);
  await seedMarketing(context, demoStore);
  const orderingStore = await loadOrderingStore(context, demoStore);
  await seedPastOrders(context, orderingStore);
  await seedReservations(context, demoStore);
  await seedLedger(context, demoStore);
  // The audit log lists entries in the sequence of their insertion, so the latest ones are seeded last.
  await seedRecentOrders(context, orderingStore);
}
