import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;
/** Matches the end of "ana@example.com" and of "ana@example.xn--p1ai". */
const TOP_LEVEL_DOMAIN = /\.[a-z][a-z\d-]+$/;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime({ offset: true });
/** Zod's default pattern refuses valid addresses such as r&d@example.com. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email({ pattern: z.regexes.html5Email }))
  .regex(TOP_LEVEL_DOMAIN, 'Expected a top-level domain, such as .com');
export const emptyResponse = { 204: z.undefined() };

export const pageQuerySchema = z.object({
  /** The `nextCursor` of the previous page. */
  cursor: z.string().optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export function hasProperties(changes: object): boolean {
  return Object.keys(changes).length > 0;
}
