import { Readable } from 'node:stream';
import { EXPORT_MIME_TYPES, exportLibraryRoute, type ExportFormat } from '@save-search/contract';
import contentDisposition from 'content-disposition';
import { DateTime } from 'luxon';
import type { User } from '../../database/tables/accounts.ts';
import type { Feature } from '../../feature.ts';
import type { Services } from '../../services.ts';
import { generateCsv } from './csvExport.ts';
import { generateJson } from './jsonExport.ts';
import { generateZip } from './zipExport.ts';

const GENERATORS = { json: generateJson, csv: generateCsv, zip: generateZip };

function getExportFileName({ clock }: Services, user: User, format: ExportFormat): string {
  return `save-search-${DateTime.fromJSDate(clock.getNow(), { zone: user.timezone }).toISODate()}.${format}`;
}

export const exportsFeature: Feature = {
  registerRoutes(app, services) {
    app.route({
      ...exportLibraryRoute,
      handler: ({ user, query: { format } }, reply) =>
        reply
          .type(EXPORT_MIME_TYPES[format])
          .header('content-disposition', contentDisposition(getExportFileName(services, user, format)))
          .header('cache-control', 'no-store')
          .send(Readable.from(GENERATORS[format](services, user.id), { objectMode: false })),
    });
  },
};
