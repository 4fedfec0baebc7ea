import { getAllTimezones, getTimezone } from 'countries-and-timezones';

const resolvedTimeZones = new Map<string, string>();

function isTimeZoneSupported(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Prefers an alias of `timeZone` to a zone that has the same standard and daylight saving offsets. */
function findFallbackTimeZone(timeZone: string): string {
  const zone = getTimezone(timeZone);
  const allZones = Object.values(getAllTimezones({ deprecated: true }));
  const candidates = [
    ...allZones.filter(({ name, aliasOf }) => (aliasOf ?? name) === (zone?.aliasOf ?? timeZone)),
    ...allZones.filter(({ utcOffset, dstOffset }) => utcOffset === zone?.utcOffset && dstOffset === zone.dstOffset),
  ];
  return candidates.find(({ name }) => isTimeZoneSupported(name))?.name ?? timeZone;
}

/**
 * Returns a name for `timeZone` that Intl accepts. Hermes reads the operating system's zone list, which may hold
 * Asia/Calcutta but not Asia/Kolkata, or Europe/Kiev but not Europe/Kyiv, and throws for any other name.
 */
export function resolveTimeZone(timeZone: string): string {
  const resolvedTimeZone =
    resolvedTimeZones.get(timeZone) ?? (isTimeZoneSupported(timeZone) ? timeZone : findFallbackTimeZone(timeZone));
  resolvedTimeZones.set(timeZone, resolvedTimeZone);
  return resolvedTimeZone;
}
