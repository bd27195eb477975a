import { setMaxListeners } from 'node:events';
import type { Services } from '../services.ts';
import { waitUnlessAborted } from './delay.ts';

/** Periodic work. Every worker process runs it, so it must claim its rows atomically. It reads `services.clock`. */
export interface Schedule {
  name: string;
  intervalMs: number;
  runSchedule(services: Services): Promise<void>;
}

async function repeatSchedule(services: Services, schedule: Schedule, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    try {
      await schedule.runSchedule(services);
    } catch (error) {
      services.logger.error({ error, schedule: schedule.name }, 'Schedule failed');
    }
    await waitUnlessAborted(schedule.intervalMs, signal);
  }
}

/** Resolves after `signal` aborts. */
export async function runSchedules(services: Services, schedules: Schedule[], signal: AbortSignal): Promise<void> {
  // Each schedule listens to `signal`, and Node warns of a leak above ten listeners.
  setMaxListeners(0, signal);
  await Promise.all(schedules.map((schedule) => repeatSchedule(services, schedule, signal)));
}
