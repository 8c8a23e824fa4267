import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { PhotoStore } from '../../modules/photos/photo-store.ts';

export class FilesystemPhotoStore implements PhotoStore {
  constructor(private readonly rootDirectory: string) {}

  async putObject(key: string, bytes: Buffer): Promise<void> {
    const path = join(this.rootDirectory, key);
    const temporaryPath = `${path}.${randomUUID()}.tmp`;
    await mkdir(dirname(path), { recursive: true });
    try {
      await writeFile(temporaryPath, bytes, { flush: true });
      await rename(temporaryPath, path);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }

  async getObject(key: string): Promise<Buffer | undefined> {
    try {
      return await readFile(join(this.rootDirectory, key));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
      throw error;
    }
  }

  deleteObject(key: string): Promise<void> {
    return rm(join(this.rootDirectory, key), { force: true });
  }
}
