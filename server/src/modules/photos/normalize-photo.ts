import { MAX_PHOTO_PIXELS, type PhotoSize } from '@pinecap/contracts/photos';
import sharp from 'sharp';
import { ApiError } from '../../lib/api-error.ts';

export type NormalizedPhoto = Record<PhotoSize, Buffer>;

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_SIDE_BY_SIZE = { full: 1600, thumbnail: 720 };
const JPEG_QUALITY_BY_SIZE = { full: 90, thumbnail: 72 };

/** Validates an upload and re-encodes it as upright JPEGs without metadata. */
export async function normalizePhoto(upload: Buffer): Promise<NormalizedPhoto> {
  try {
    await validateHeader(upload);
    const full = await encodeJpeg(upload, 'full');
    return { full, thumbnail: await encodeJpeg(full, 'thumbnail') };
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(
      'invalid_photo',
      `body is not a complete JPEG, PNG or WebP image (${upload.length} bytes)`,
    );
  }
}

async function validateHeader(upload: Buffer): Promise<void> {
  const { format, width, height } = await sharp(upload, { limitInputPixels: false }).metadata();
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new ApiError('invalid_photo', `photo must be JPEG, PNG or WebP, received ${format}`);
  }
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      'photo_too_large',
      `photo must have at most ${MAX_PHOTO_PIXELS} pixels, received ${width}x${height}`,
    );
  }
}

function encodeJpeg(image: Buffer, size: PhotoSize): Promise<Buffer> {
  const maxSide = MAX_SIDE_BY_SIZE[size];
  // Some phone cameras write JPEGs that decode correctly with a warning.
  return sharp(image, { failOn: 'error' })
    .autoOrient()
    .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY_BY_SIZE[size] })
    .toBuffer();
}
