import * as z from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './common';
import { POST_SORTS } from './notices';

export const MAX_VIDEO_BYTE_COUNT = 2 * 1024 ** 3;
export const MAX_VIDEO_TITLE_LENGTH = 100;
export const VIDEO_TOO_LARGE_REASON = 'This video is larger than 2 GB. Trim it and try again.';

export const VIDEO_STATES = ['processing', 'ready', 'failed'] as const;
export type VideoState = (typeof VIDEO_STATES)[number];

export const videoSchema = z
  .object({
    id: idSchema,
    communityId: idSchema,
    title: z.string(),
    playbackId: z.string(),
    state: z.enum(VIDEO_STATES),
    failureReason: z.string().nullable(),
    durationS: z.int().nullable(),
    posterUrl: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Video' });
export type Video = z.infer<typeof videoSchema>;

export const playableVideoSchema = videoSchema
  .extend({
    playbackUrl: z.string().describe('Signed path of the HLS master playlist'),
    aspectRatio: z.number().describe('Width divided by height'),
  })
  .meta({ id: 'PlayableVideo' });
export type PlayableVideo = z.infer<typeof playableVideoSchema>;

export const uploadVideoSchema = z.object({
  title: createRequiredTextSchema(MAX_VIDEO_TITLE_LENGTH, 'Enter a title'),
  /** A repeated requestId returns the video that it created first. */
  requestId: idSchema.optional(),
});
export type UploadVideoInput = z.infer<typeof uploadVideoSchema>;

export const videoUploadQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(MAX_VIDEO_TITLE_LENGTH).optional(),
  sort: z.enum(POST_SORTS).default('newest'),
});
export type VideoUploadQuery = z.infer<typeof videoUploadQuerySchema>;

export function createVideoFileSchema<VideoFile extends { byteCount: number }>(): z.ZodType<
  VideoFile,
  VideoFile
> {
  return z
    .custom<VideoFile>(Boolean, 'Choose a video to upload')
    .refine((file) => file.byteCount <= MAX_VIDEO_BYTE_COUNT, VIDEO_TOO_LARGE_REASON);
}
