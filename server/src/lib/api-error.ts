import type { ErrorCode } from '@pinecap/contracts/errors';

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly options: { retryAfterSeconds?: number; cause?: unknown } = {},
  ) {
    super(message, { cause: options.cause });
  }
}

/** A resource that the caller may not see gets the same response as one that does not exist. */
export function requireFound<Value>(value: Value | undefined | null, resourceName: string): Value {
  if (value === undefined || value === null)
    throw new ApiError('not_found', `${resourceName} not found`);
  return value;
}
