import type { User } from '../../database/tables/accounts.ts';
import { ApiError } from '../../http/apiError.ts';

export function hasPremium(user: Pick<User, 'plan' | 'planExpiresAt'>, now: Date): boolean {
  return user.plan === 'premium' && (user.planExpiresAt === null || user.planExpiresAt > now);
}

export function assertPremium(user: User, now: Date): void {
  if (!hasPremium(user, now)) {
    throw new ApiError('premium_required', 'This action requires the premium plan');
  }
}
