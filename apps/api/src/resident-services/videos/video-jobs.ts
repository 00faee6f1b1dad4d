import * as z from 'zod';
import type { JobDefinition } from '#platform/jobs/jobs.service';

export const TRANSCODE_VIDEOS_JOB: JobDefinition<object> = {
  name: 'transcode_videos',
  payloadSchema: z.object({}),
};

export const CLEAN_UP_VIDEO_FILES_JOB: JobDefinition<{ playbackId: string }> = {
  name: 'clean_up_video_files',
  payloadSchema: z.object({ playbackId: z.uuid() }),
};
