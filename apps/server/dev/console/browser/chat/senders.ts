import type { DemoUser } from '../../../demo/demoTypes.ts';
import { PLAN_NAMES } from '../labels.ts';

/** A sender that belongs to no account until it sends a link code. */
export const UNLINKED_PHONE = '15550001003';

export function listSenders(accounts: DemoUser[]): { label: string; phone: string }[] {
  return [
    ...accounts.map((account) => ({ label: PLAN_NAMES[account.plan], phone: account.messengerPhone })),
    { label: 'New number', phone: UNLINKED_PHONE },
  ];
}
