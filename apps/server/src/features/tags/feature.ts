import {
  deleteTagEndpoint,
  listTagsEndpoint,
  mergeTagEndpoint,
  previewTagMergeEndpoint,
  renameTagEndpoint,
} from '@save-search/contract';
import type { Feature } from '../../feature.ts';
import { createJobHandler } from '../../jobs/jobs.ts';
import { deleteTag, renameTag } from './editTag.ts';
import { mergeTag, previewTagMerge } from './mergeTag.ts';
import { reindexBatch, reindexItemsJob } from './reindexItems.ts';
import { listTags } from './tagQueries.ts';

export const tagsFeature: Feature = {
  registerRoutes(app, services) {
    app.route({ ...listTagsEndpoint, handler: async ({ user }) => ({ tags: await listTags(services, user) }) });
    app.route({
      ...renameTagEndpoint,
      handler: ({ user, params, body }) => renameTag(services, user, params.id, body.name),
    });
    app.route({
      ...previewTagMergeEndpoint,
      handler: ({ user, params, query }) => previewTagMerge(services, user, params.id, query.targetTagId),
    });
    app.route({ ...mergeTagEndpoint, handler: ({ user, params, body }) => mergeTag(services, user, params.id, body) });
    app.route({ ...deleteTagEndpoint, handler: ({ user, params }) => deleteTag(services, user, params.id) });
  },
  jobHandlers: [createJobHandler(reindexItemsJob, reindexBatch)],
};
