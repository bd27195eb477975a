import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { idParamsSchema, idSchema, timestampSchema } from './primitives.ts';

export const MAX_IMPORT_MEGABYTES = 500;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_RECORD_COUNT = 100_000;
export const MAX_ZIP_ENTRY_COUNT = 50_000;
export const MAX_ZIP_EXPANDED_GIGABYTES = 2;

export const IMPORT_SOURCES = ['pocket', 'instapaper', 'raindrop', 'bookmarks', 'whatsapp'] as const;
const importSourceSchema = z.enum(IMPORT_SOURCES);
export type ImportSource = z.infer<typeof importSourceSchema>;

const importErrorCodeSchema = z.enum([
  'unknown_format',
  'no_records',
  'spreadsheet_file',
  'unsupported_encoding',
  'ambiguous_date',
  'file_corrupt',
  'zip_encrypted',
  'zip_too_large',
  'too_many_records',
  'import_failed',
]);
export type ImportErrorCode = z.infer<typeof importErrorCodeSchema>;

export const SKIP_REASONS = [
  'duplicate',
  'invalid_url',
  'malformed_record',
  'note_too_long',
  'file_missing',
  'file_too_large',
  'system_message',
  'over_limit',
] as const;
const skipReasonSchema = z.enum(SKIP_REASONS);
export type SkipReason = z.infer<typeof skipReasonSchema>;

const importJobSchema = z.object({
  id: idSchema,
  /** The requested source, until the file's content has shown the actual one. */
  source: importSourceSchema,
  fileName: z.string().nullable(),
  status: z.enum(['uploaded', 'running', 'done', 'failed']),
  errorCode: importErrorCodeSchema.nullable(),
  /** The records in the file. Once the job is done, it is `imported + skipped + overLimit`. */
  total: z.int(),
  imported: z.int(),
  /** Duplicate and invalid records. */
  skipped: z.int(),
  /** Valid records that exceed the free plan's item limit. */
  overLimit: z.int(),
  createdAt: timestampSchema,
});
export type ImportJob = z.infer<typeof importJobSchema>;

const importDetailSchema = importJobSchema.extend({
  skipCounts: z.array(z.object({ reason: skipReasonSchema, recordCount: z.int() })),
});
export type ImportDetail = z.infer<typeof importDetailSchema>;

const newImportSchema = z.object({ source: importSourceSchema, fileName: z.string().max(255).optional() });
export type NewImport = z.infer<typeof newImportSchema>;

const skippedRecordSchema = z.object({
  /** The record's position in the file, from 0. */
  recordIndex: z.int(),
  reason: skipReasonSchema,
  title: z.string(),
  /** As the file has it, so it can be invalid. A long one is shortened. */
  url: z.string().nullable(),
  createdAt: timestampSchema,
});
export type SkippedRecord = z.infer<typeof skippedRecordSchema>;

const skippedRecordQuerySchema = z.object({
  reason: skipReasonSchema.optional(),
  cursor: z.coerce.number<number>().int().min(0).max(MAX_IMPORT_RECORD_COUNT).default(0),
});
export type SkippedRecordQuery = z.infer<typeof skippedRecordQuerySchema>;

const skippedRecordPageSchema = z.object({ records: z.array(skippedRecordSchema), nextCursor: z.int().nullable() });
export type SkippedRecordPage = z.infer<typeof skippedRecordPageSchema>;

export const createImportEndpoint = {
  method: 'POST',
  url: '/api/v1/imports',
  schema: {
    summary: 'Start an import. The body is the file, as application/octet-stream',
    querystring: newImportSchema,
    response: { 200: importJobSchema },
  },
} as const satisfies Endpoint;

export const listImportsEndpoint = {
  method: 'GET',
  url: '/api/v1/imports',
  schema: {
    summary: 'List the latest imports, newest first',
    response: { 200: z.object({ imports: z.array(importJobSchema) }) },
  },
} as const satisfies Endpoint;

export const getImportEndpoint = {
  method: 'GET',
  url: '/api/v1/imports/:id',
  schema: { summary: "Read an import's progress", params: idParamsSchema, response: { 200: importDetailSchema } },
} as const satisfies Endpoint;

export const listSkippedRecordsEndpoint = {
  method: 'GET',
  url: '/api/v1/imports/:id/skipped-records',
  schema: {
    summary: 'List the records that were not imported, in file order',
    params: idParamsSchema,
    querystring: skippedRecordQuerySchema,
    response: { 200: skippedRecordPageSchema },
  },
} as const satisfies Endpoint;
