import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** The sum of `expression` over the rows that match `condition`, or 0 if none does. */
export function sumWhere(expression: SQLWrapper, condition: SQL = sql`true`): SQL<number> {
  return sql`coalesce(sum(${expression}) filter (where ${condition}), 0)`.mapWith(Number);
}

export function countWhere(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}
