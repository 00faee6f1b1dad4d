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

/** The `id` of the caller's upload, or null for no picture. A form holds '' during the upload. */
export const pictureIdSchema = z
  .uuid('Wait until the picture has uploaded')
  .toLowerCase()
  .nullable();

/** The response fields of a post, coupon or reward. */
export const pictureFieldsSchema = z.object({
  pictureId: idSchema.nullable(),
  picture: photoSchema.nullable(),
});
