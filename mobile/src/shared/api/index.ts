export {
  createApiClient,
  fetchAllPages,
  getErrorCode,
  isTransientError,
  UPLOAD_TIMEOUT_MS,
} from './api-client';
export {
  createQueryClient,
  loadQueryClient,
  persistedQueryOptions,
  useIsOnline,
} from './query-client';
export { watchReachability } from './reachability';
