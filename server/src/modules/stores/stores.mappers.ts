import type { AppContext } from '../../context.js';
import type { StoreRow } from '../../database/schema/index.js';
import type { AuditValues } from '../../domain/audit.js';
import { getBusinessDate } from '../../domain/calendar.js';
import { getAvailability } from '../../domain/openingHours.js';
import type { DisplayLink, PublicStore, Store, StoreChanges } from './stores.schemas.js';

export function getMemberPageUrl(context: AppContext, store: StoreRow): string {
  return `${context.configuration.publicUrl}/s/${store.slug}`;
}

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
    memberPageUrl: getMemberPageUrl(context, store),
    businessDate: getBusinessDate(now, store),
    businessDayStartTime: store.businessDayStartTime,
    closedDates: store.closedDates,
    seatCapacity: store.seatCapacity,
    autoAccept: store.autoAccept,
    voiceEnabled: store.voiceEnabled,
    voiceRepeatCount: store.voiceRepeatCount,
  };
}

export function toDisplayLink(context: AppContext, store: StoreRow): DisplayLink {
  return { url: `${getMemberPageUrl(context, store)}/display/${store.displayToken}` };
}

/** Every editable field as a flat value. An opening interval is `<weekday> <startTime>-<endTime>`. */
export function toAuditValues(store: StoreRow): Record<keyof StoreChanges, AuditValues[string]> {
  return {
    name: store.name,
    address: store.address,
    phone: store.phone,
    timeZone: store.timeZone,
    countryCode: store.countryCode,
    currencyCode: store.currencyCode,
    openingHours: store.openingHours
      .map(({ weekday, startTime, endTime }) => `${weekday} ${startTime}-${endTime}`)
      .sort(),
    businessDayStartTime: store.businessDayStartTime,
    closedDates: store.closedDates,
    coordinates: store.coordinates && `${store.coordinates.latitude}, ${store.coordinates.longitude}`,
    radiusKm: store.radiusKm,
    modes: store.modes,
    deliveryFee: store.deliveryFee,
    minOrderSubtotal: store.minOrderSubtotal,
    preparationMinutes: store.preparationMinutes,
    seatCapacity: store.seatCapacity,
    autoAccept: store.autoAccept,
    voiceEnabled: store.voiceEnabled,
    voiceRepeatCount: store.voiceRepeatCount,
  };
}
