import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { tagNameSchema } from './itemModel.ts';
import { emptyResponse, hasProperties, idParamsSchema, idSchema, pageQuerySchema } from './primitives.ts';

export const MAX_MERCHANT_LENGTH = 200;
export const MONTHLY_SUMMARY_TIME = '09:00';

/** A value of `numeric(12, 2)`, such as `18.4` or `18.40`. */
const DECIMAL_AMOUNT = /^\d{1,10}(\.\d{1,2})?$/;
/** Example: `EUR`. */
const CURRENCY_CODE = /^[A-Z]{3}$/;
/** Example: `2026-06`. */
const MONTH = /^\d{4}-(0[1-9]|1[0-2])$/;
/** Spreadsheets have no earlier dates. */
export const MIN_RECEIPT_DATE = '1900-01-01';

const monthSchema = z.string().regex(MONTH, 'Expected YYYY-MM');
export const receiptDateSchema = z.iso
  .date()
  .refine((date) => date >= MIN_RECEIPT_DATE, `Expected a date from ${MIN_RECEIPT_DATE}`);

export const receiptCellsSchema = z.object({
  date: receiptDateSchema.nullable(),
  merchant: z.string().trim().min(1).max(MAX_MERCHANT_LENGTH).nullable(),
  amount: z
    .string()
    .regex(DECIMAL_AMOUNT, 'Expected a decimal with at most two fraction digits, such as "18.40"')
    .refine((amount) => Number(amount) > 0, 'Expected a positive amount')
    .nullable(),
  currency: z.string().trim().toUpperCase().regex(CURRENCY_CODE, 'Expected an ISO 4217 code, such as EUR'),
});
export type ReceiptCells = z.infer<typeof receiptCellsSchema>;
export const RECEIPT_CELL_NAMES = receiptCellsSchema.keyof().options;

const receiptRowSchema = receiptCellsSchema.extend({
  id: idSchema,
  tableId: idSchema,
  itemId: idSchema,
  /** The month of `date`, or without a date the month in which the item was saved. */
  month: monthSchema,
  confidence: z.number(),
  edited: z.boolean(),
  isFlagged: z.boolean(),
});
export type ReceiptRow = z.infer<typeof receiptRowSchema>;

const receiptRowQuerySchema = pageQuerySchema.extend({
  month: monthSchema.optional(),
  filter: z.literal('flagged').optional(),
});
export type ReceiptRowQuery = z.infer<typeof receiptRowQuerySchema>;

const receiptRowPageSchema = z.object({ rows: z.array(receiptRowSchema), nextCursor: z.string().nullable() });
export type ReceiptRowPage = z.infer<typeof receiptRowPageSchema>;

const receiptMonthSchema = z.object({
  month: monthSchema,
  rowCount: z.int(),
  /** One exact sum for each currency that has an amount. The currency with the most rows is first. */
  totals: z.array(z.object({ currency: z.string(), amount: z.string() })),
});
export type ReceiptMonth = z.infer<typeof receiptMonthSchema>;

const automationSchema = z.object({
  id: idSchema,
  kind: z.literal('receipt'),
  /** Both trigger fields are null once the tag is deleted. */
  triggerTagId: idSchema.nullable(),
  triggerTagName: z.string().nullable(),
  tableId: idSchema,
  monthlySummary: z.boolean(),
  rowCount: z.int(),
  flaggedRowCount: z.int(),
  /** Tagged photos and PDFs that have no row yet. */
  pendingItemCount: z.int(),
});
export type Automation = z.infer<typeof automationSchema>;

const automationListSchema = z.object({
  automations: z.array(automationSchema),
  /** The tag that the user's receipts get automatically. It may not exist yet. */
  suggestedTagName: z.string(),
});
export type AutomationList = z.infer<typeof automationListSchema>;

/** A name selects the tag with that name, which is created if it is missing. */
const triggerSchema = z.union(
  [z.object({ triggerTagId: idSchema }), z.object({ triggerTagName: tagNameSchema })],
  'Expected triggerTagId or triggerTagName',
);
export type AutomationTrigger = z.infer<typeof triggerSchema>;

export const listAutomationsEndpoint = {
  method: 'GET',
  url: '/api/v1/automations',
  schema: {
    summary: 'List automations by tag name',
    response: { 200: automationListSchema },
  },
} as const satisfies Endpoint;

export const createAutomationEndpoint = {
  method: 'POST',
  url: '/api/v1/automations',
  schema: {
    summary: 'Create the receipt table of a tag, or return the automation that the tag already has',
    body: z.object({ kind: z.literal('receipt') }).and(triggerSchema),
    response: { 200: automationSchema },
  },
} as const satisfies Endpoint;

export const updateAutomationEndpoint = {
  method: 'PATCH',
  url: '/api/v1/automations/:id',
  schema: {
    summary: 'Turn the monthly summary on or off',
    params: idParamsSchema,
    body: automationSchema.pick({ monthlySummary: true }),
    response: { 200: automationSchema },
  },
} as const satisfies Endpoint;

export const restoreTriggerEndpoint = {
  method: 'POST',
  url: '/api/v1/automations/:id/trigger',
  schema: {
    summary: 'Replace a deleted trigger tag, and give the new tag to the items of the table',
    params: idParamsSchema,
    body: triggerSchema,
    response: { 200: automationSchema },
  },
} as const satisfies Endpoint;

export const deleteAutomationEndpoint = {
  method: 'DELETE',
  url: '/api/v1/automations/:id',
  schema: { summary: 'Delete an automation and its table', params: idParamsSchema, response: emptyResponse },
} as const satisfies Endpoint;

export const listReceiptMonthsEndpoint = {
  method: 'GET',
  url: '/api/v1/automations/:id/months',
  schema: {
    summary: 'List the totals of a table by month and currency, newest first',
    params: idParamsSchema,
    response: { 200: z.object({ months: z.array(receiptMonthSchema) }) },
  },
} as const satisfies Endpoint;

export const listReceiptRowsEndpoint = {
  method: 'GET',
  url: '/api/v1/automations/:id/rows',
  schema: {
    summary: 'List the rows of a table, newest first',
    params: idParamsSchema,
    querystring: receiptRowQuerySchema,
    response: { 200: receiptRowPageSchema },
  },
} as const satisfies Endpoint;

export const editReceiptRowEndpoint = {
  method: 'PATCH',
  url: '/api/v1/receipt-rows/:id',
  schema: {
    summary: 'Set cells of a row, which extraction then never changes',
    params: idParamsSchema,
    body: receiptCellsSchema.partial().refine(hasProperties, 'Expected at least one cell'),
    response: { 200: receiptRowSchema },
  },
} as const satisfies Endpoint;

const tableFormatSchema = z.enum(['xlsx', 'csv']);
export type TableFormat = z.infer<typeof tableFormatSchema>;

export const TABLE_MIME_TYPES: Record<TableFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

/** The response is a file, so clients download it instead of calling it as an `Endpoint`. */
export const exportReceiptTableRoute = {
  method: 'GET',
  url: '/api/v1/automations/:id/export',
  schema: {
    summary: 'Download a table as XLSX or CSV',
    params: idParamsSchema,
    querystring: z.object({ format: tableFormatSchema }),
  },
} as const;
