import * as z from 'zod';
import { idSchema } from './common';

export const MAX_PHOTO_MEGABYTES = 15;
export const MAX_PHOTO_MEGAPIXELS = 100;
/** The longer side of a stored photo, in pixels. */
export const STORED_PHOTO_SIZE = 2048;

/** Both URLs are signed paths, relative to the API's origin. */
export const photoSchema = z
  .object({ id: idSchema, url: z.string(), thumbnailUrl: z.string() })
  .meta({ id: 'Photo' });
export type Photo = z.infer<typeof photoSchema>;
