import type { Feature } from '../../feature.ts';
import { createJobHandler } from '../../jobs/jobs.ts';
import { analyzeEditedItemJob } from '../items/itemJobs.ts';
import { analyzeEditedItem } from './tagItem.ts';

export const taggingFeature: Feature = { jobHandlers: [createJobHandler(analyzeEditedItemJob, analyzeEditedItem)] };
