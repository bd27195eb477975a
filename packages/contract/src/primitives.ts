import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime({ offset: true });
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const emptyResponse = { 204: z.undefined() };

export const pageQuerySchema = z.object({
  /** The `nextCursor` of the previous page. */
  cursor: z.string().optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export function hasProperties(changes: object): boolean {
  return Object.keys(changes).length > 0;
}
