import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ManifestPhoto } from '../../../lib/photo-manifest.ts';
import { startProgressBar } from '../../../lib/progress-bar.ts';
import type { EncoderSettings } from '../encoder/encoder-settings.ts';
import { getEncoderId } from '../encoder/encoder-spec.ts';
import { installEncoder } from '../encoder/install-encoder.ts';
import { loadPhotoEncoder, type PhotoEncoder } from '../encoder/photo-encoder.ts';
import type { Vector } from '../vectors.ts';

/** Returns `photos` with their embeddings. It skips an unreadable photo, with a warning. */
export async function embedPhotos(photos: ManifestPhoto[], settings: EncoderSettings) {
  const cacheDirectory = join(settings.dataDirectory, 'embeddings', getEncoderId(settings.spec));
  await mkdir(cacheDirectory, { recursive: true });
  const encoder = await loadPhotoEncoder(await installEncoder(settings), settings.threadCount);
  const bar = startProgressBar('Embedding photos', photos.length);
  const embeddedPhotos: (ManifestPhoto & { embedding: Vector })[] = [];
  try {
    for (const photo of photos) {
      const embedding = await getEmbedding(photo, encoder, cacheDirectory);
      if (embedding) embeddedPhotos.push({ ...photo, embedding });
      bar.increment();
    }
    return embeddedPhotos;
  } finally {
    bar.stop();
    await encoder.close();
  }
}

/** The cache is keyed by the photo's content, so it survives a rename and notices an edit. */
async function getEmbedding(
  photo: ManifestPhoto,
  encoder: PhotoEncoder,
  cacheDirectory: string,
): Promise<Vector | undefined> {
  const warnSkipped = (error: Error) => console.warn(`Skipped ${photo.file}: ${error.message}`);
  const bytes = await readFile(photo.absolutePath).catch(warnSkipped);
  if (!bytes) return undefined;

  const cachePath = join(cacheDirectory, `${createHash('sha256').update(bytes).digest('hex')}.f32`);
  if (existsSync(cachePath))
    return new Float32Array(new Uint8Array(await readFile(cachePath)).buffer);

  const embedding = await encoder.embedPhoto(bytes).catch(warnSkipped);
  if (!embedding) return undefined;
  await writeFile(`${cachePath}.partial`, embedding);
  await rename(`${cachePath}.partial`, cachePath);
  return embedding;
}
