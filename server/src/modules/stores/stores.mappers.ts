import type { AppContext } from '../../context.js';
import type { StoreRow } from '../../database/schema/index.js';
import { getBusinessDate } from '../../domain/calendar.js';
import { getAvailability } from '../../domain/openingHours.js';
import type { PublicStore, Store } from './stores.schemas.js';

export function toPublicStore(store: StoreRow, now: Date): PublicStore {
  return {
    slug: store.slug,
    name: store.name,
    address: store.address,
    phone: store.phone,
    coordinates: store.coordinates,
    timeZone: store.timeZone,
    countryCode: store.countryCode,
    currencyCode: store.currencyCode,
    currencyDigits: store.currencyDigits,
    openingHours: store.openingHours,
    modes: store.modes,
    radiusKm: store.radiusKm,
    deliveryFee: store.deliveryFee,
    minOrderSubtotal: store.minOrderSubtotal,
    preparationMinutes: store.preparationMinutes,
    availability: getAvailability(store, now),
  };
}

export function toStore(context: AppContext, store: StoreRow): Store {
  const now = context.clock.now();
  return {
    ...toPublicStore(store, now),
    id: store.id,
    memberPageUrl: `${context.configuration.publicUrl}/s/${store.slug}`,
    businessDate: getBusinessDate(now, store),
    businessDayStartTime: store.businessDayStartTime,
    closedDates: store.closedDates,
    seatCapacity: store.seatCapacity,
    autoAccept: store.autoAccept,
    voiceEnabled: store.voiceEnabled,
    voiceRepeatCount: store.voiceRepeatCount,
  };
}
