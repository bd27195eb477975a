import type { App } from './http/types.ts';
import type { JobHandler } from './jobs/jobs.ts';
import type { Schedule } from './jobs/schedules.ts';
import type { Services } from './services.ts';

/** What a directory of `features/` contributes to the API and worker processes. */
export interface Feature {
  registerRoutes?: (app: App, services: Services) => void;
  jobHandlers?: JobHandler[];
  schedules?: Schedule[];
}
