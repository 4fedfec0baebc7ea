import { AsYouType, isSupportedCountry, parseDigits, parseIncompletePhoneNumber } from 'libphonenumber-js';

/**
 * Returns the substrings of an E.164 number that `text` can stand for, or none if `text` is a name.
 * Leading digits may be a dialling prefix, which E.164 omits: in GB, "07700" gives "07700" and "+447700".
 */
export function listPhoneFragments(text: string, countryCode: string): string[] {
  const digits = parseDigits(text);
  if (digits === '' || /\p{Letter}/u.test(text)) {
    return [];
  }
  const parser = new AsYouType(isSupportedCountry(countryCode) ? countryCode : undefined);
  parser.input(parseIncompletePhoneNumber(text));
  const internationalFragment = parser.getNumber()?.number;
  return !internationalFragment || internationalFragment.includes(digits) ? [digits] : [digits, internationalFragment];
}
