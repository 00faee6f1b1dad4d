import { join } from 'node:path';
import { Inject, Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import type { Logger } from 'pino';
import { Database } from '#platform/database/database';
import { JobsService } from '#platform/jobs/jobs.service';
import { LOGGER } from '#platform/logging/logger';
import { InvalidVideoError } from './ffmpeg/invalid-video-error';
import { type TranscodeResult, transcodeVideo } from './ffmpeg/transcode-video';
import { runWithTranscodeLock } from './transcode-lock';
import { VideoFilesService } from './video-files.service';
import { TRANSCODE_VIDEOS_JOB } from './video-jobs';
import * as repository from './videos.repository';
import { VideosService } from './videos.service';
import type { VideoRow } from './videos.tables';

const MAX_ATTEMPT_COUNT = 3;
const ATTEMPTS_EXHAUSTED: TranscodeResult = {
  state: 'failed',
  failureReason: 'Processing didn’t finish. Upload the video again.',
};

/**
 * The rows in state "processing" are the queue, and jobs only start work on it. The schedule
 * resumes that work within a minute of a crash, a restart or a transient error.
 */
@Injectable()
export class TranscodingService implements OnModuleInit, OnModuleDestroy {
  private readonly shutdown = new AbortController();

  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly videos: VideosService,
    private readonly videoFiles: VideoFilesService,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(TRANSCODE_VIDEOS_JOB, () => this.processQueue());
    this.jobs.registerSchedule('resume_video_transcodes', '* * * * *', () => this.processQueue());
  }

  /** Nest calls it before JobsService waits for the running jobs. */
  onModuleDestroy(): void {
    this.shutdown.abort();
  }

  private async processQueue(): Promise<void> {
    try {
      // This check runs after each unlock, so it sees an upload whose own job found the lock taken.
      while (await repository.findNextProcessingVideo(this.database)) {
        const hasRun = await runWithTranscodeLock(this.database.pool, (lockSignal) =>
          this.processNextVideo(AbortSignal.any([lockSignal, this.shutdown.signal])),
        );
        if (!hasRun) return;
      }
    } catch (error) {
      if (!this.shutdown.signal.aborted) this.logger.error({ error }, 'Transcode attempt failed');
    }
  }

  private async processNextVideo(signal: AbortSignal): Promise<void> {
    const video = await repository.findNextProcessingVideo(this.database);
    if (!video) return;
    const result =
      video.attemptCount < MAX_ATTEMPT_COUNT
        ? await this.runAttempt(video, signal)
        : ATTEMPTS_EXHAUSTED;
    await this.videos.saveTranscodeResult(video, result);
  }

  /** An attempt is counted before it starts, so that a crash counts. A shutdown does not. */
  private async runAttempt(video: VideoRow, signal: AbortSignal): Promise<TranscodeResult> {
    const { id, playbackId, attemptCount } = video;
    await repository.updateProcessingVideo(this.database, id, { attemptCount: attemptCount + 1 });
    try {
      return await this.transcodeStoredSource(playbackId, signal);
    } catch (error) {
      if (error instanceof InvalidVideoError) {
        this.logger.warn({ videoId: id, error }, 'Video is not valid');
        return { state: 'failed', failureReason: error.reason };
      }
      if (this.shutdown.signal.aborted) {
        await repository.updateProcessingVideo(this.database, id, { attemptCount });
      }
      // The attempt may have stored output after a manager deleted the video.
      await this.videoFiles.enqueueCleanup(this.database, playbackId);
      throw error;
    }
  }

  private async transcodeStoredSource(
    playbackId: string,
    signal: AbortSignal,
  ): Promise<TranscodeResult> {
    const directory = await this.videoFiles.createTemporaryDirectory(playbackId);
    const sourcePath = join(directory, 'source');
    const outputDirectory = join(directory, 'output');
    try {
      await this.videoFiles.downloadSource(playbackId, sourcePath, signal);
      const result = await transcodeVideo(sourcePath, outputDirectory, signal);
      await this.videoFiles.storeOutput(playbackId, outputDirectory, signal);
      return result;
    } finally {
      await this.videoFiles.deleteTemporaryFiles(playbackId);
    }
  }
}
