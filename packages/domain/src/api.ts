import { z } from 'zod';
import { DAY_MS } from './durations';
import { id } from './input/fields';

export const MAX_PAGE_SIZE = 500;
/** Body sizes count after inflation. */
export const MAX_BODY_BYTES = 2 ** 20;
export const MAX_SYNC_BYTES = 8 * 2 ** 20;
export const MAX_PHOTO_BYTES = 10 * 2 ** 20;
export const MAX_PHOTO_PIXELS = 50_000_000;
/** How long a deletion can be undone. */
export const KEEP_DELETED_MS = 30 * DAY_MS;

export const apiErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  /** With `clock_ahead`, so that the phone can stamp again. */
  serverTime: z.string().optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
  cursor: z.string().max(200).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

/** The `params` of a route that ends in, or passes through, `/:id`. */
export const idParamsSchema = z.object({ id });
