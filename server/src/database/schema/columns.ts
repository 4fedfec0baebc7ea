import { customType } from 'drizzle-orm/pg-core';

/** An integer amount in the currency's minor unit, or a number of points. */
export const amount = customType<{ data: number; driverData: string }>({
  dataType: () => 'bigint',
  fromDriver: Number,
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Timestamps have no database default: every time comes from the injected clock. */
export const WITH_TIME_ZONE = { withTimezone: true } as const;
