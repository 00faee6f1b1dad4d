import { setMaxListeners } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addAbortSignal, type Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { Database, type Executor } from '#platform/database/database';
import { FilesService } from '#platform/files/files.service';
import { SignedUrlsService } from '#platform/files/signed-urls.service';
import { MAX_REQUEST_DURATION_MS } from '#platform/http/body-timeout';
import { JobsService } from '#platform/jobs/jobs.service';
import { MASTER_PLAYLIST_NAME, POSTER_NAME } from './ffmpeg/output-arguments';
import { CLEAN_UP_VIDEO_FILES_JOB } from './video-jobs';
import * as repository from './videos.repository';

/** Longer than the longest video, because every segment is fetched with the playlist's signature. */
const SIGNED_URL_LIFETIME_SECONDS = 4 * 3600;

const getVideoPrefix = (playbackId: string): string => `videos/${playbackId}`;
const getSourceKey = (playbackId: string): string => `${getVideoPrefix(playbackId)}/source`;
const getOutputPrefix = (playbackId: string): string => `${getVideoPrefix(playbackId)}/hls`;
const getTemporaryRoot = (playbackId: string): string =>
  join(tmpdir(), `foyer-transcode-${playbackId}`);

/** A video's files: the uploaded source, the transcoder's temporary files and the HLS output. */
@Injectable()
export class VideoFilesService implements OnModuleInit, OnModuleDestroy {
  private readonly shutdown = new AbortController();

  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly files: FilesService,
    private readonly signedUrls: SignedUrlsService,
  ) {}

  onModuleInit(): void {
    setMaxListeners(0, this.shutdown.signal);
    this.jobs.registerHandler(CLEAN_UP_VIDEO_FILES_JOB, ({ playbackId }) =>
      this.deleteUnusedFiles(playbackId),
    );
  }

  /** The HTTP server would otherwise wait for every upload in progress. */
  onModuleDestroy(): void {
    this.shutdown.abort();
  }

  signPlaybackUrl(playbackId: string): string {
    return `${this.signOutputPrefix(playbackId)}/${MASTER_PLAYLIST_NAME}`;
  }

  signPosterUrl(playbackId: string): string {
    return `${this.signOutputPrefix(playbackId)}/${POSTER_NAME}`;
  }

  async storeSource(playbackId: string, content: Readable): Promise<void> {
    // This job covers a process that is killed before the video's row is inserted.
    await this.enqueueCleanup(this.database, playbackId, 2 * MAX_REQUEST_DURATION_MS);
    try {
      addAbortSignal(this.shutdown.signal, content);
      await this.files.writeFile(getSourceKey(playbackId), content);
    } catch (error) {
      await this.files.deletePrefix(getVideoPrefix(playbackId));
      throw error;
    }
  }

  async downloadSource(playbackId: string, path: string, signal: AbortSignal): Promise<void> {
    const content = await this.files.readFile(getSourceKey(playbackId));
    if (!content) throw new Error(`Storage has no source file for playbackId ${playbackId}`);
    await pipeline(content.stream, createWriteStream(path), { signal });
  }

  async storeOutput(playbackId: string, directory: string, signal: AbortSignal): Promise<void> {
    for (const fileName of await readdir(directory)) {
      const content = await readFile(join(directory, fileName), { signal });
      await this.files.writeFile(`${getOutputPrefix(playbackId)}/${fileName}`, content);
    }
  }

  /** Each attempt gets a new path, so an FFmpeg that outlived a killed API fails at its next segment. */
  async createTemporaryDirectory(playbackId: string): Promise<string> {
    await this.deleteTemporaryFiles(playbackId);
    await mkdir(getTemporaryRoot(playbackId), { mode: 0o700 });
    return mkdtemp(join(getTemporaryRoot(playbackId), 'attempt-'));
  }

  deleteTemporaryFiles(playbackId: string): Promise<void> {
    return rm(getTemporaryRoot(playbackId), { recursive: true, force: true, maxRetries: 3 });
  }

  /** The job deletes whichever files the video's state no longer needs when it runs. */
  enqueueCleanup(executor: Executor, playbackId: string, delayMs = 0): Promise<void> {
    return this.jobs.enqueueJob(executor, CLEAN_UP_VIDEO_FILES_JOB, { playbackId }, { delayMs });
  }

  private async deleteUnusedFiles(playbackId: string): Promise<void> {
    const state = await repository.findVideoState(this.database, playbackId);
    if (state === 'processing') return;
    await this.deleteTemporaryFiles(playbackId);
    if (state === 'ready') await this.files.deleteFile(getSourceKey(playbackId));
    else await this.files.deletePrefix(getVideoPrefix(playbackId));
  }

  private signOutputPrefix(playbackId: string): string {
    return this.signedUrls.signPath(getOutputPrefix(playbackId), SIGNED_URL_LIFETIME_SECONDS);
  }
}
