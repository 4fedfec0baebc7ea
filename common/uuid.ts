export const UUID_RANDOM_BYTE_COUNT = 15;

/** Formats random bytes as a version 4 UUID. `crypto.randomUUID` is unavailable in a browser over plain HTTP. */
export function formatUuid(randomBytes: Uint8Array): string {
  const hex = Array.from(randomBytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18)}`;
}
