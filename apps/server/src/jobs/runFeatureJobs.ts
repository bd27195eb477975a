import { features } from '../features/index.ts';
import type { Services } from '../services.ts';
import { exhaustedJobsSchedule } from './exhaustedJobs.ts';
import { runSchedules } from './schedules.ts';
import { runWorkers } from './workers.ts';

/** Runs every feature's jobs and schedules. Resolves after `signal` aborts, once the jobs in progress have finished. */
export async function runFeatureJobs(services: Services, signal: AbortSignal): Promise<void> {
  const jobHandlers = features.flatMap((feature) => feature.jobHandlers ?? []);
  const schedules = [exhaustedJobsSchedule, ...features.flatMap((feature) => feature.schedules ?? [])];
  await Promise.all([runWorkers(services, jobHandlers, signal), runSchedules(services, schedules, signal)]);
}
