import { z } from 'zod';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime({ offset: true });
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const emptyResponse = { 204: z.undefined() };
