import type { StaffCaller } from '../../src/http/callers.js';
import { updateStore } from '../../src/modules/stores/stores.repository.js';
import { createStore } from '../../src/modules/stores/stores.service.js';
import { createIdempotencyScope, signInDemoStaff, signInDemoUser, type DemoContext } from './demoContext.js';
import { DEMO_STORE_SLUG, TEST_LOGINS } from './testLogins.js';

/** Creates a store that is open at every hour, and returns its owner. */
export async function seedStore(context: DemoContext): Promise<StaffCaller> {
  const store = await createStore(
    context,
    await signInDemoUser(context, TEST_LOGINS.Owner),
    {
      ownerName: 'Sam Okoro',
      name: 'Harborne Noodle Bar',
      address: '48 Harborne Street',
      phone: '202 555 0100',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      countryCode: 'US',
      currencyCode: 'USD',
      openingHours: [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, startTime: '00:00', endTime: '00:00' })),
      businessDayStartTime: '00:00',
      coordinates: { latitude: -31.92, longitude: 115.8055 },
      radiusKm: 3,
    },
    createIdempotencyScope(),
  );
  await updateStore(context.database, store.id, {
    slug: DEMO_STORE_SLUG,
    deliveryFee: 300,
    minOrderSubtotal: 1500,
    seatCapacity: 40,
  });
  return signInDemoStaff(context, TEST_LOGINS.Owner);
}
