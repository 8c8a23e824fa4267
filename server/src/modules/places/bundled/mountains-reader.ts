import { readFile } from 'node:fs/promises';
import { pointQuerySchema } from '@pinecap/contracts/common';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import type { PlaceRecord } from '../place-record.ts';
import { MOUNTAINS_PATH } from './bundled-files.ts';

const mountainRowSchema = pointQuerySchema.extend({
  name: z.string().min(1),
  countryCode: z.string().length(2),
  region: z.string().transform((region) => region || undefined),
  elevationMeters: z.coerce.number().int().positive(),
  alternateNames: z.string().transform((names) => names.split('|').filter(Boolean)),
});

export async function readMountains(): Promise<PlaceRecord[]> {
  const rows = parse(await readFile(MOUNTAINS_PATH), { columns: true });
  return rows.map((row) => ({
    ...mountainRowSchema.parse(row),
    kind: 'mountain',
    isWellKnown: true,
  }));
}
