import { z } from 'zod';

export const PAGE_SIZE = 50;

export const pageQuerySchema = z.object({ offset: z.coerce.number().int().min(0).max(10_000_000).default(0) });

export interface Page<Entry> {
  entries: Entry[];
  /** The `offset` of the next page, or null on the last page. */
  nextOffset: number | null;
}

export function createPageSchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Page<Entry>> {
  return z.object({ entries: z.array(entrySchema), nextOffset: z.int().nullable() });
}

/** `entries` come from a query limited to PAGE_SIZE + 1 rows; the extra row shows that another page exists. */
export function toPage<Entry>(entries: Entry[], offset: number): Page<Entry> {
  return { entries: entries.slice(0, PAGE_SIZE), nextOffset: entries.length > PAGE_SIZE ? offset + PAGE_SIZE : null };
}
