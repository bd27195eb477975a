import { SECOND_MS } from '../clock.ts';
import { consumeRateLimit, findRateLimitExpiry, type RateLimit } from '../database/rateLimits.ts';
import type { Services } from '../services.ts';
import { ApiError } from './apiError.ts';

export interface RequestRateLimit extends RateLimit {
  /** Follows `maxCount` in the error message: "invitations a day". */
  unit: string;
}

/** Counts one use by `subject`. Throws `rate_limited`, with the rest of the window, if that exceeds `limit`. */
export async function assertRateLimit(
  { database, clock }: Services,
  limit: RequestRateLimit,
  subject: string,
): Promise<void> {
  const now = clock.getNow();
  if (await consumeRateLimit(database, limit, subject, now)) {
    return;
  }
  const expiresAt = (await findRateLimitExpiry(database, limit, subject)) ?? now;
  const retryAfterSeconds = Math.ceil((expiresAt.getTime() - now.getTime()) / SECOND_MS);
  throw new ApiError('rate_limited', `${subject} reached the limit of ${limit.maxCount} ${limit.unit}`, {
    retryAfterSeconds,
  });
}
