import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';
import { itemSummarySchema, TEXT_FIELDS } from './itemModel.ts';
import { itemFiltersSchema } from './items.ts';
import { MAX_QUERY_LENGTH } from './limits.ts';

export const SEARCH_PAGE_SIZE = 20;

/** The keywords and filters that a plain-language query states. */
const parsedQuerySchema = itemFiltersSchema.omit({ source: true }).extend({ text: z.string() });
export type ParsedQuery = z.infer<typeof parsedQuerySchema>;

/** `date` stands for both `dateFrom` and `dateTo`. */
const parsedFilterNameSchema = z.enum(['type', 'tag', 'date']);
export type ParsedFilterName = z.infer<typeof parsedFilterNameSchema>;

/** UTF-16 offsets. `end` is exclusive. */
const textRangeSchema = z.object({ start: z.int(), end: z.int() });
export type TextRange = z.infer<typeof textRangeSchema>;

const snippetSchema = z.object({
  field: z.enum(['note', ...TEXT_FIELDS, 'place', 'fileName', 'tags', 'url']),
  /** One line of plain text, with "…" where the field continues. */
  text: z.string(),
  ranges: z.array(textRangeSchema),
});
export type Snippet = z.infer<typeof snippetSchema>;

const searchResultSchema = z.object({
  item: itemSummarySchema,
  titleRanges: z.array(textRangeSchema),
  /** Null if no displayed field besides the title has a match. */
  snippet: snippetSchema.nullable(),
  /** Normalized words, for `findWordRanges` to highlight in the item's full text. */
  matchedWords: z.array(z.string()),
});
export type SearchResult = z.infer<typeof searchResultSchema>;

/** A filter parameter replaces the parsed filter of the same kind. */
const searchCriteriaSchema = itemFiltersSchema.extend({
  q: z.string().max(MAX_QUERY_LENGTH),
  /** The parsed filters whose chips the user removed. The parameter is repeated for each one. */
  ignoredFilters: z.union([parsedFilterNameSchema, z.array(parsedFilterNameSchema)]).optional(),
});
export type SearchCriteria = z.infer<typeof searchCriteriaSchema>;

const searchRequestSchema = searchCriteriaSchema.extend({
  offset: z.coerce.number<number>().int().min(0).optional(),
  /** `SEARCH_PAGE_SIZE` by default. */
  limit: z.coerce.number<number>().int().min(1).max(100).optional(),
});
export type SearchRequest = z.infer<typeof searchRequestSchema>;

const searchPageSchema = z.object({
  results: z.array(searchResultSchema),
  /** Has only the parsed filters that were applied, and so none after the fallback to plain keywords. */
  parsedQuery: parsedQuerySchema,
  total: z.int(),
  nextOffset: z.int().nullable(),
});
export type SearchPage = z.infer<typeof searchPageSchema>;

export const searchEndpoint = {
  method: 'GET',
  url: '/api/v1/search',
  schema: {
    summary: 'Search by keywords or in plain language, best match first',
    querystring: searchRequestSchema,
    response: { 200: searchPageSchema },
  },
} as const satisfies Endpoint;

export const searchRelatedEndpoint = {
  method: 'GET',
  url: '/api/v1/search/related',
  schema: {
    summary: 'List the items that match a query by meaning and are not among its search results',
    querystring: searchCriteriaSchema,
    response: { 200: z.object({ items: z.array(itemSummarySchema) }) },
  },
} as const satisfies Endpoint;
