import { z } from 'zod';

export const MAX_PAGE_SIZE = 100;
const DEFAULT_PAGE_SIZE = 50;

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime();
export const emptyResponseSchema = z.undefined().describe('No content');

function createRangeSchema(limit: number) {
  const error = ({ input }: { input: unknown }) =>
    `must be between -${limit} and ${limit}, received ${String(input)}`;
  return z.number().min(-limit, { error }).max(limit, { error });
}

export const latitudeSchema = createRangeSchema(90);
export const longitudeSchema = createRangeSchema(180);
export const pointSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type Point = z.infer<typeof pointSchema>;

/** Parses a query parameter as a number. Unlike `z.coerce`, it does not read '' as 0. */
function createQueryNumberSchema(schema: z.ZodNumber) {
  return z.string().trim().min(1).transform(Number).pipe(schema);
}

export const pointQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lon: createQueryNumberSchema(longitudeSchema),
});

/** Trimmed user text. PostgreSQL cannot store NUL. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !text.includes('\0'), 'must not contain NUL');
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** The query of a list that is ranked by distance when it has a point. */
export const pageNearPointQuerySchema = pageQuerySchema
  .extend(pointQuerySchema.partial().shape)
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    path: ['lat'],
    error: 'must be sent together with lon',
  });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
