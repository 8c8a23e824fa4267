import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ServerModule } from '../../server-module.ts';
import { PhotosService } from '../photos/index.ts';
import { registerDataExportRoutes } from './data-export.routes.ts';
import { DataExportService } from './data-export.service.ts';

/** Exports what each of `modules` holds about an account. */
export function createDataExportModule(
  dependencies: CoreDependencies,
  modules: ServerModule[],
): ServerModule {
  const dataExport = new DataExportService(modules, new PhotosService(dependencies));
  return {
    registerRoutes: (api) => registerDataExportRoutes(api, dataExport, dependencies.rateLimiter),
  };
}
