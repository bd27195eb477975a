import { z } from 'zod';

const errorCodeSchema = z.enum([
  'invalid_request',
  'unauthorized',
  'invalid_sign_in',
  'forbidden',
  'account_deleted',
  'premium_required',
  'item_limit_reached',
  'not_found',
  'conflict',
  'file_too_large',
  'note_too_long',
  'rate_limited',
  'internal_error',
  'service_unavailable',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorResponseSchema = z.object({
  error: z.object({
    code: errorCodeSchema,
    message: z.string(),
    /** Set for `rate_limited`. */
    retryAfterSeconds: z.number().optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
