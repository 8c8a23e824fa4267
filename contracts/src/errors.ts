import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_photo: 400,
  invalid_purchase: 400,
  own_friend_code: 400,
  unauthorized: 401,
  not_found: 404,
  no_data: 404,
  friend_code_not_found: 404,
  recovery_code_not_found: 404,
  conflict: 409,
  limit_reached: 409,
  spot_deleted: 410,
  photo_too_large: 413,
  payload_too_large: 413,
  quota_exceeded: 429,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
  message: z.string(),
});
