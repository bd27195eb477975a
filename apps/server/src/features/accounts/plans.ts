import { sql, type RawBuilder } from 'kysely';
import type { User } from '../../database/tables/accounts.ts';
import { ApiError } from '../../http/apiError.ts';

export function hasPremium(user: Pick<User, 'plan' | 'planExpiresAt'>, now: Date): boolean {
  return user.plan === 'premium' && (user.planExpiresAt === null || user.planExpiresAt > now);
}

/** `hasPremium` as a condition on `users`, which also excludes deleted accounts. */
export function buildPremiumCondition(now: Date): RawBuilder<boolean> {
  return sql`(
    users.plan = 'premium' AND (users.plan_expires_at IS NULL OR users.plan_expires_at > ${now})
      AND users.deletion_requested_at IS NULL
  )`;
}

export function assertPremium(user: User, now: Date): void {
  if (!hasPremium(user, now)) {
    throw new ApiError('premium_required', 'This action requires the premium plan');
  }
}
