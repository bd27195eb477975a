import {
  createImportEndpoint,
  getImportEndpoint,
  listImportsEndpoint,
  listSkippedRecordsEndpoint,
} from '@save-search/contract';
import type { Feature } from '../../feature.ts';
import { createJobHandler } from '../../jobs/jobs.ts';
import { createImport } from './createImport.ts';
import { getImport, listImports, listSkippedRecords } from './importQueries.ts';
import { importStepJob, runImportStep } from './runImport.ts';

export const importsFeature: Feature = {
  registerRoutes(app, services) {
    // No parser reads the body, whatever its declared type: `createImport` streams it.
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', (_request, _body, done) => done(null));

    app.route({ ...createImportEndpoint, handler: ({ user, query, raw }) => createImport(services, user, query, raw) });
    app.route({ ...listImportsEndpoint, handler: ({ user }) => listImports(services, user) });
    app.route({ ...getImportEndpoint, handler: ({ user, params }) => getImport(services, user, params.id) });
    app.route({
      ...listSkippedRecordsEndpoint,
      handler: ({ user, params, query }) => listSkippedRecords(services, user, params.id, query),
    });
  },
  jobHandlers: [createJobHandler(importStepJob, runImportStep)],
};
