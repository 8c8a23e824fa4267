import type { MapService } from '@pinecap/mobile/shared/platform';
import type { AxiosInstance } from 'axios';

export function createBrowserMapService(_api: AxiosInstance): MapService {
  return {};
}
