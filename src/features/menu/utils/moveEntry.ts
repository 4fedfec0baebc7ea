/** Returns a copy of `entries` with the entry `entryId` at `index`. */
export function moveEntry<Entry extends { id: string }>(entries: Entry[], entryId: string, index: number): Entry[] {
  const movedEntries = entries.filter(({ id }) => id === entryId);
  const otherEntries = entries.filter(({ id }) => id !== entryId);
  return [...otherEntries.slice(0, index), ...movedEntries, ...otherEntries.slice(index)];
}
