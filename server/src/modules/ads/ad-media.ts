import type { AdPlacement } from '@pinecap/contracts/ads';
import sharp from 'sharp';
import { OperatorError } from '../../lib/operator-error.ts';

export const MAX_MEDIA_BYTES = 10 * 1024 * 1024;
const MAX_VIDEO_SECONDS = 30;

const IMAGE_SIZES = {
  banner: { width: 192, height: 192, fit: 'cover' },
  app_open: { width: 1080, height: 1920, fit: 'inside', withoutEnlargement: true },
} as const;

export function getMediaKey(adId: string): string {
  return `ads/${adId}`;
}

export function getContentType(placement: AdPlacement): string {
  return placement === 'video' ? 'video/mp4' : 'image/webp';
}

/** Returns the bytes to store: the checked video, or the image at the size of its placement. */
export async function prepareMedia(placement: AdPlacement, bytes: Buffer): Promise<Buffer> {
  if (bytes.length > MAX_MEDIA_BYTES) {
    throw new OperatorError(
      `the file must be at most ${MAX_MEDIA_BYTES} bytes, has ${bytes.length}`,
    );
  }
  if (placement === 'video') {
    validateVideo(bytes);
    return bytes;
  }
  try {
    return await sharp(bytes).autoOrient().resize(IMAGE_SIZES[placement]).webp().toBuffer();
  } catch (cause) {
    throw new OperatorError(`placement ${placement} needs a JPEG, PNG or WebP image`, { cause });
  }
}

function validateVideo(bytes: Buffer): void {
  const boxes = readMp4Boxes(bytes);
  const movieHeader = readMp4Boxes(boxes.get('moov')).get('mvhd');
  if (!boxes.has('ftyp') || !boxes.has('mdat') || !movieHeader || movieHeader.length < 32) {
    throw new OperatorError('placement video needs a complete MP4 file');
  }
  const boxTypes = [...boxes.keys()];
  if (boxTypes.indexOf('mdat') < boxTypes.indexOf('moov')) {
    throw new OperatorError(
      'the moov box must precede mdat, so that playback starts at once; use ffmpeg -movflags +faststart',
    );
  }
  const seconds = Math.round(readDurationSeconds(movieHeader));
  if (!(seconds >= 1 && seconds <= MAX_VIDEO_SECONDS)) {
    throw new OperatorError(`the video must last 1 to ${MAX_VIDEO_SECONDS} s, lasts ${seconds} s`);
  }
}

/** Returns the payloads of consecutive MP4 boxes by type. A header is a size and a 4-letter type. */
function readMp4Boxes(bytes: Buffer = Buffer.alloc(0)): Map<string, Buffer> {
  const headerSize = 8;
  const payloadsByType = new Map<string, Buffer>();
  let rest = bytes;
  while (rest.length >= headerSize) {
    // Size 1 announces a 64-bit size after the header. Size 0 extends to the end of the file.
    const hasLargeSize = rest.readUInt32BE(0) === 1 && rest.length >= 16;
    const size = hasLargeSize
      ? Number(rest.readBigUInt64BE(8))
      : rest.readUInt32BE(0) || rest.length;
    if (size < headerSize || size > rest.length) break;
    payloadsByType.set(rest.toString('latin1', 4, headerSize), rest.subarray(headerSize, size));
    rest = rest.subarray(size);
  }
  return payloadsByType;
}

/** Divides the duration by the timescale. Their offsets depend on the version of the box. */
function readDurationSeconds(movieHeader: Buffer): number {
  return movieHeader[0] === 1
    ? Number(movieHeader.readBigUInt64BE(24)) / movieHeader.readUInt32BE(20)
    : movieHeader.readUInt32BE(16) / movieHeader.readUInt32BE(12);
}
