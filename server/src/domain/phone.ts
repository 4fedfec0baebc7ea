import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { DomainError } from './errors/DomainError.js';
import type { Permission } from './permissions.js';

/** Returns the E.164 form of `text`, or null unless it is a number of a possible length. */
export function parsePhone(text: string, countryCode: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, isSupportedCountry(countryCode) ? countryCode : undefined);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

export function normalizePhone(text: string, countryCode: string): string {
  const phone = parsePhone(text, countryCode);
  if (phone === null) {
    // The value stays out of the message because phone numbers are personal data.
    throw new DomainError('PHONE_INVALID', `phone is not a possible number for countryCode ${countryCode}`);
  }
  return phone;
}

/** Masks all but the last 4 digits unless `permissions` includes members.view. */
export function getVisiblePhone(phone: string, permissions: readonly Permission[]): string {
  return permissions.includes('members.view') ? phone : `•••• ${phone.slice(-4)}`;
}
