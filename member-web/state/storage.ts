/** The page's address is /s/<storeSlug>/... */
export const storeSlug = location.pathname.split('/')[2] ?? '';

/** A member belongs to one store, so every stored value is kept per store. */
export function getStorageKey(name: string): string {
  return `dishbell.member.${storeSlug}.${name}`;
}

// A browser that blocks site data throws on any access. The page then works until it is reloaded.

export function readStoredValue<Value>(name: string): Value | null {
  try {
    return JSON.parse(localStorage.getItem(getStorageKey(name)) ?? 'null');
  } catch {
    return null;
  }
}

export function writeStoredValue(name: string, value: unknown): void {
  try {
    localStorage.setItem(getStorageKey(name), JSON.stringify(value));
  } catch (error) {
    console.warn(`localStorage did not store "${name}"`, error);
  }
}
