import { join } from 'node:path';
import { z } from 'zod';
import type { PhotoStore } from '../../modules/photos/photo-store.ts';
import { type Environment, parseEnvironment } from '../../settings.ts';
import { FilesystemPhotoStore } from './filesystem-photo-store.ts';

const s3SettingsSchema = z.object({
  S3_ENDPOINT: z.url(),
  S3_BUCKET: z.string(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

/** Uses S3 when `S3_ENDPOINT` or `S3_BUCKET` is set, and `dataDirectory` otherwise. */
export async function createPhotoStore(
  environment: Environment,
  dataDirectory: string,
): Promise<PhotoStore> {
  if (!environment.S3_ENDPOINT && !environment.S3_BUCKET) {
    return new FilesystemPhotoStore(join(dataDirectory, 'media'));
  }
  const values = parseEnvironment(s3SettingsSchema, environment);
  // The AWS SDK is large, so only deployments that use it load it.
  const { S3PhotoStore } = await import('./s3-photo-store.ts');
  return new S3PhotoStore({
    endpoint: values.S3_ENDPOINT,
    bucket: values.S3_BUCKET,
    region: values.S3_REGION,
    credentials: {
      accessKeyId: values.S3_ACCESS_KEY_ID,
      secretAccessKey: values.S3_SECRET_ACCESS_KEY,
    },
  });
}
