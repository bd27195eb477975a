import { z } from 'zod';

export const EXPORT_FORMATS = ['json', 'csv', 'zip'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_MIME_TYPES: Record<ExportFormat, string> = {
  json: 'application/json',
  csv: 'text/csv',
  zip: 'application/zip',
};

/** The response is a file of unknown length, so clients download it instead of calling it as an `Endpoint`. */
export const exportLibraryRoute = {
  method: 'GET',
  url: '/api/v1/export',
  schema: {
    summary: 'Download the library as JSON, as CSV, or as a ZIP file with media and archives',
    querystring: z.object({ format: z.enum(EXPORT_FORMATS).default('json') }),
  },
} as const;
