import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { TimeCursor } from '../lib/pagination.ts';

/** Matches the rows that follow `cursor` in a list that is ordered newest first. */
export function createCursorCondition(
  timeColumn: string,
  idColumn: string,
  cursor: TimeCursor | undefined,
): RawBuilder<SqlBool> {
  if (!cursor) return sql`true`;
  return sql`(${sql.ref(timeColumn)}, ${sql.ref(idColumn)}) < (${cursor.createdAt}, ${cursor.id})`;
}
