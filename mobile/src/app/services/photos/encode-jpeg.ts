import { getStoredPhotoSize, PHOTO_JPEG_QUALITY } from '@pinecap/mobile/shared/platform';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

/**
 * Writes a resized JPEG to the cache and returns its URI. The native decoders read HEIC and apply
 * the EXIF orientation, and the encoders write pixels only, which drops the GPS position.
 */
export async function encodeJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    resized = await context.resize(getStoredPhotoSize(original)).renderAsync();
    const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
    return jpeg.uri;
  } finally {
    // A decoded 48-megapixel photo holds 190 MB, too much to leave to the garbage collector.
    resized?.release();
    original?.release();
    context.release();
  }
}
