const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

function normalizeText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_MARK_PATTERN, '').toLowerCase();
}

/** Returns the items whose name contains every word of `searchText`, ignoring case and diacritics. */
export function searchItems<Item extends { name: string }>(items: Item[], searchText: string): Item[] {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  return items.filter((item) => words.every((word) => normalizeText(item.name).includes(word)));
}
