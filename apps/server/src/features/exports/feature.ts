import { Readable } from 'node:stream';
import { EXPORT_MIME_TYPES, exportLibraryRoute } from '@save-search/contract';
import type { Feature } from '../../feature.ts';
import { sendDownload } from '../../http/sendDownload.ts';
import { getLocalDate } from '../../localDates.ts';
import { generateCsv } from './csvExport.ts';
import { generateJson } from './jsonExport.ts';
import { generateZip } from './zipExport.ts';

const GENERATORS = { json: generateJson, csv: generateCsv, zip: generateZip };

export const exportsFeature: Feature = {
  registerRoutes(app, services) {
    app.route({
      ...exportLibraryRoute,
      handler: ({ user, query: { format } }, reply) =>
        sendDownload(reply, {
          fileName: `save-search-${getLocalDate(services.clock.getNow(), user.timezone)}.${format}`,
          mimeType: EXPORT_MIME_TYPES[format],
          content: Readable.from(GENERATORS[format](services, user.id), { objectMode: false }),
        }),
    });
  },
};
