import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ServerModule } from '../../server-module.ts';
import { createPhotoCleanup } from './photo-cleanup.ts';
import { registerPhotosRoutes } from './photos.routes.ts';
import { PhotosService } from './photos.service.ts';

export { enqueueOwnerlessPhotoCleanup } from './photo-cleanup.ts';
export { PhotosService };

export function createPhotosModule(dependencies: CoreDependencies): ServerModule {
  const photos = new PhotosService(dependencies);
  return {
    ...createPhotoCleanup(dependencies),
    registerRoutes: (api) => registerPhotosRoutes(api, photos),
  };
}
