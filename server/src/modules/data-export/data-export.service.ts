import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { ServerModule } from '../../server-module.ts';
import type { PhotosService } from '../photos/index.ts';

export class DataExportService {
  constructor(
    private readonly modules: ServerModule[],
    private readonly photos: PhotosService,
  ) {}

  /** Returns a ZIP stream of `data.json` and `photos/<id>.jpg`, which reads one photo at a time. */
  async createArchive(accountId: string): Promise<Readable> {
    const data = {};
    for (const module of this.modules)
      Object.assign(data, await module.exportAccountData?.(accountId));
    const photoIds = await this.photos.listReferencedPhotoIds(accountId);

    const archive = new ZipFile();
    const output = archive.outputStream as Readable;
    archive.addBuffer(Buffer.from(JSON.stringify(data, null, 2)), 'data.json');
    for (const photoId of photoIds) {
      archive.addReadStreamLazy(`photos/${photoId}.jpg`, { compress: false }, (provideStream) => {
        this.photos.readPhoto(photoId, 'full').then(
          (jpeg) => provideStream(null, Readable.from(jpeg)),
          (error: Error) => output.destroy(error),
        );
      });
    }
    archive.end();
    return output;
  }
}
