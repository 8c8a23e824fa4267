import { idSchema, type Page, timestampSchema } from '@pinecap/contracts/common';
import { z } from 'zod';
import { ApiError } from './api-error.ts';

/** The sort key of a list that is ordered by `(createdAt, id)`. */
export const timeCursorSchema = z.object({
  createdAt: timestampSchema.transform((timestamp) => new Date(timestamp)),
  id: idSchema,
});
export type TimeCursor = z.infer<typeof timeCursorSchema>;

export function getTimeCursor({ createdAt, id }: { createdAt: Date | string; id: string }) {
  return { createdAt, id };
}

export function decodeCursor<Key>(
  cursor: string | undefined,
  schema: z.ZodType<Key>,
): Key | undefined {
  if (cursor === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('validation_failed', 'cursor: must be a nextCursor returned by this route');
  }
}

/** Builds a page from a query that selected up to `limit + 1` rows. */
export function createPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => unknown,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url'),
  };
}
