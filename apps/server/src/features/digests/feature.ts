import { SECOND_MS } from '../../clock.ts';
import type { Feature } from '../../feature.ts';
import { sendDueDigests } from './sendDueDigests.ts';

export const digestsFeature: Feature = {
  schedules: [{ name: 'send_due_digests', intervalMs: 10 * SECOND_MS, runSchedule: sendDueDigests }],
};
