export interface ProviderResponse {
  status: number;
  /** Undefined when the body is empty or not JSON, like the HTML error page of a gateway. */
  body: unknown;
}

export function parseJsonBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** `timeoutMs` covers the whole exchange, including the body. */
export async function fetchJson(
  url: string,
  timeoutMs: number,
  init: RequestInit = {},
): Promise<ProviderResponse> {
  const response = await fetch(url, { ...init, signal: AbortSignal.timeout(timeoutMs) });
  return { status: response.status, body: parseJsonBody(await response.text()) };
}
