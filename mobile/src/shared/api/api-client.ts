import { MAX_PAGE_SIZE, type Page } from '@pinecap/contracts/common';
import { type ErrorCode, errorResponseSchema } from '@pinecap/contracts/errors';
import axios, { type AxiosInstance, isAxiosError } from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;
export const UPLOAD_TIMEOUT_MS = 120_000;

export function createApiClient(baseUrl: string): AxiosInstance {
  return axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
}

/** `network` means that no response arrived. `unexpected` is any error that is not from our API. */
export function getErrorCode(error: unknown): ErrorCode | 'network' | 'unexpected' {
  if (!isAxiosError(error)) return 'unexpected';
  if (!error.response) return 'network';
  return errorResponseSchema.safeParse(error.response.data).data?.code ?? 'unexpected';
}

/** True when the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return isAxiosError(error) && (error.response === undefined || error.response.status >= 500);
}

export async function fetchAllPages<Item>(
  api: AxiosInstance,
  path: string,
  signal?: AbortSignal,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const params: object = { cursor, limit: MAX_PAGE_SIZE };
    const { data: page } = await api.get<Page<Item>>(path, { params, signal });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}
