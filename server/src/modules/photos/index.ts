import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ServerModule } from '../../server-module.ts';
import { registerPhotosRoutes } from './photos.routes.ts';
import { PhotosService } from './photos.service.ts';

export { normalizePhoto } from './normalize-photo.ts';
export { PhotosService };

export function createPhotosModule(dependencies: CoreDependencies): ServerModule {
  const photos = new PhotosService(dependencies);
  return { registerRoutes: (api) => registerPhotosRoutes(api, photos) };
}
