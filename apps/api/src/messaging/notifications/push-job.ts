import * as z from 'zod';
import type { JobDefinition } from '#platform/jobs/jobs.service';

export const SEND_PUSHES_JOB: JobDefinition<unknown> = {
  name: 'send_pending_pushes',
  payloadSchema: z.unknown(),
};
