import type { AdProvider } from '@pinecap/mobile/shared/platform';
import type { AxiosInstance } from 'axios';

export function createAdProvider(_api: AxiosInstance): AdProvider {
  return {};
}
