import { z } from 'zod';
import { idSchema, timestampSchema } from './common.ts';
import { edibilitySchema } from './species.ts';

export const DAILY_ANALYSIS_LIMIT = 40;
/** A result below this confidence shows the banner and is never tagged `edible`. */
export const MIN_RELIABLE_CONFIDENCE = 60;
export const MAX_CONFIDENCE = 99;
/** The largest number of photos of one specimen that an analysis combines. */
export const MAX_SPECIMEN_PHOTOS = 3;
export const MAX_CANDIDATES = 5;

const confidenceSchema = z.number().int().min(0).max(MAX_CONFIDENCE);

const failureReasonSchema = z.enum([
  'no_mushroom',
  'identifier_unavailable',
  'timeout',
  'internal_error',
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

const analysisLookalikeSchema = z.object({
  scientific: z.string(),
  common: z.string(),
  edibility: edibilitySchema,
  dangerous: z.boolean(),
  difference: z.string().nullable().describe('How to tell it from the match, if catalogued'),
  isRunnerUp: z.boolean().describe('The photo could also show this dangerous species'),
});
export type AnalysisLookalike = z.infer<typeof analysisLookalikeSchema>;

const candidateSchema = z.object({
  scientific: z.string(),
  common: z.string(),
  confidence: confidenceSchema,
  dangerous: z.boolean(),
});

export const analysisSchema = z.object({
  id: idSchema,
  status: z.enum(['pending', 'done', 'failed']),
  failureReason: failureReasonSchema.nullable(),
  speciesCommon: z.string().nullable(),
  speciesScientific: z.string().nullable(),
  confidence: confidenceSchema.nullable(),
  edibility: edibilitySchema.nullable(),
  edibilityWithheldReason: z
    .enum(['low_confidence', 'dangerous_runner_up'])
    .nullable()
    .describe('Why a match that the catalog lists as edible is tagged unknown'),
  edibilityNote: z.string().nullable().describe('A caution shown beside the tag'),
  lookalikes: z.array(analysisLookalikeSchema).describe('Deadly first, then toxic, then the rest'),
  candidates: z.array(candidateSchema).describe('The best five, the match first'),
  photoId: idSchema,
  photoUrl: z.string().describe('A path on this server; add ?size=thumbnail for a small copy'),
  photoCount: z.number().int().describe('The number of photos that the result combines'),
  previousAnalysisId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type Analysis = z.infer<typeof analysisSchema>;

export const quotaSchema = z.object({
  limit: z.number().int(),
  remaining: z.number().int(),
  resetsAt: timestampSchema,
});
export type Quota = z.infer<typeof quotaSchema>;

export const createAnalysisQuerySchema = z.object({ previousAnalysisId: idSchema.optional() });

export const createAnalysisHeadersSchema = z.looseObject({
  'idempotency-key': z.string().min(1).max(255).optional(),
});
