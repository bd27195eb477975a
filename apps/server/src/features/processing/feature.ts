import { getArchiveEndpoint, getWordBoxesEndpoint } from '@save-search/contract';
import { HOUR_MS } from '../../clock.ts';
import type { Feature } from '../../feature.ts';
import { createJobHandler } from '../../jobs/jobs.ts';
import { expandImportedBatchJob, processImportedJob, processMediaJob, processTextJob } from '../items/itemJobs.ts';
import { expandImportedBatch } from './importedBatches.ts';
import { deleteExpiredHostSchedules, processDeferredJob, processImportedItem } from './importedItems.ts';
import { getArchive, getWordBoxes } from './storedResults.ts';
import { processItem } from './processItem.ts';

export const processingFeature: Feature = {
  registerRoutes(app, services) {
    app.route({ ...getWordBoxesEndpoint, handler: ({ user, params }) => getWordBoxes(services, user, params.id) });
    app.route({ ...getArchiveEndpoint, handler: ({ user, params }) => getArchive(services, user, params.id) });
  },
  jobHandlers: [
    createJobHandler(processTextJob, processItem),
    createJobHandler(processMediaJob, processItem),
    createJobHandler(expandImportedBatchJob, expandImportedBatch),
    createJobHandler(processImportedJob, processImportedItem),
    createJobHandler(processDeferredJob, processImportedItem),
  ],
  schedules: [{ name: 'delete_expired_host_schedules', intervalMs: HOUR_MS, runSchedule: deleteExpiredHostSchedules }],
};
