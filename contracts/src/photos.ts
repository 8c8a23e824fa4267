import { z } from 'zod';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 50_000_000;
export const PHOTO_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const photoQuerySchema = z.object({ size: z.enum(PHOTO_SIZES).default('full') });
