import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import type { CountedPage, Page, PageQuery } from '@foyer/contracts/common';
import { type PostSort } from '@foyer/contracts/notices';
import {
  type PlayableVideo,
  type UploadVideoInput,
  VIDEO_STATES,
  type Video,
  type VideoUploadQuery,
} from '@foyer/contracts/videos';
import { Injectable } from '@nestjs/common';
import { AuditService } from '#identity/audit-events/audit.service';
import { lockMembership } from '#identity/locks';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { addTotalCount, createPage } from '#platform/database/pagination';
import { createNotFoundError, createUnavailableError } from '#platform/errors/api-error';
import { JobsService } from '#platform/jobs/jobs.service';
import type { MemberPrincipal } from '#platform/principals/principals';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { UserSockets } from '#platform/realtime/user-sockets';
import { isFfmpegInstalled } from './ffmpeg/run-ffmpeg';
import type { TranscodeResult } from './ffmpeg/transcode-video';
import { VideoFilesService } from './video-files.service';
import { TRANSCODE_VIDEOS_JOB } from './video-jobs';
import * as repository from './videos.repository';
import type { VideoRow } from './videos.tables';

const UPLOADS_PER_COMMUNITY: RateLimit = {
  name: 'video_uploads_per_community',
  maxAttempts: 60,
  windowSeconds: 3600,
};

@Injectable()
export class VideosService {
  private hasFoundFfmpeg = false;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly rateLimits: RateLimitsService,
    private readonly userSockets: UserSockets,
    private readonly notifications: NotificationsService,
    private readonly videoFiles: VideoFilesService,
    private readonly audit: AuditService,
  ) {}

  async listVideos(
    filter: repository.VideoFilter,
    query: PageQuery,
    sort: PostSort = 'newest',
  ): Promise<Page<Video>> {
    const order = repository.VIDEO_ORDERS[sort];
    const rows = await repository.selectVideoPage(this.database, filter, query, order);
    return createPage(rows, {
      limit: query.limit,
      getSortKey: order.getSortKey,
      toItem: (row) => this.toVideo(row),
    });
  }

  async listUploads(communityId: string, query: VideoUploadQuery): Promise<CountedPage<Video>> {
    const filter = { communityId, states: VIDEO_STATES, search: query.search };
    const page = await this.listVideos(filter, query, query.sort);
    return addTotalCount(page, query, () => repository.countVideos(this.database, filter));
  }

  async getPlayableVideo(communityId: string, videoId: string): Promise<PlayableVideo> {
    const row = await repository.findVideo(this.database, communityId, videoId);
    if (row?.state !== 'ready' || row.aspectRatio === null) throw createNotFoundError('video');
    return {
      ...this.toVideo(row),
      aspectRatio: row.aspectRatio,
      playbackUrl: this.videoFiles.signPlaybackUrl(row.playbackId),
    };
  }

  async uploadVideo(
    manager: MemberPrincipal,
    { title, requestId }: UploadVideoInput,
    content: Readable,
  ): Promise<Video> {
    const { communityId } = manager;
    await this.rateLimits.consumeAttempt(UPLOADS_PER_COMMUNITY, communityId);
    // The check starts two processes, so it is repeated only until it succeeds.
    this.hasFoundFfmpeg ||= await isFfmpegInstalled();
    if (!this.hasFoundFfmpeg) {
      throw createUnavailableError(
        'ffmpeg_missing',
        'Videos can’t be uploaded until FFmpeg is installed on the Foyer server',
      );
    }
    const playbackId = randomUUID();
    await this.videoFiles.storeSource(playbackId, content);
    return this.database.runTransaction(async (transaction) => {
      await lockMembership(transaction, manager);
      const row = await repository.insertVideo(transaction, {
        communityId,
        requestId: requestId ?? null,
        title,
        playbackId,
        createdAt: this.clock.getNow(),
      });
      const isRepeatedRequest = row.playbackId !== playbackId;
      if (isRepeatedRequest) {
        await this.videoFiles.enqueueCleanup(transaction, playbackId);
        return this.toVideo(row);
      }
      await this.jobs.enqueueJob(transaction, TRANSCODE_VIDEOS_JOB, {});
      await this.audit.recordEvent(transaction, manager, {
        action: 'video.uploaded',
        subject: { id: row.id, name: title },
      });
      this.emitUpdateOnCommit(transaction, communityId);
      return this.toVideo(row);
    });
  }

  /** Files are cleaned up even if a manager has deleted the video during its transcode. */
  async saveTranscodeResult(video: VideoRow, result: TranscodeResult): Promise<void> {
    const { id, communityId, playbackId, title } = video;
    await this.database.runTransaction(async (transaction) => {
      const wasUpdated = await repository.updateProcessingVideo(transaction, id, result);
      if (wasUpdated && result.state === 'ready') {
        await this.notifications.notifyMembers(
          transaction,
          { communityId, role: 'resident' },
          {
            type: 'video',
            title: /* i18n */ { id: 'video.title', message: 'New video' },
            body: title,
            subject: { kind: 'video', id },
          },
        );
      }
      await this.videoFiles.enqueueCleanup(transaction, playbackId);
      this.emitUpdateOnCommit(transaction, communityId);
    });
  }

  async deleteVideo(manager: MemberPrincipal, videoId: string): Promise<void> {
    const { communityId } = manager;
    await this.database.runTransaction(async (transaction) => {
      const row = await repository.deleteVideo(transaction, communityId, videoId);
      if (!row) throw createNotFoundError('video');
      await this.audit.recordEvent(transaction, manager, {
        action: 'video.deleted',
        subject: { id: videoId, name: row.title },
      });
      await this.notifications.deleteNotifications(transaction, videoId);
      await this.videoFiles.enqueueCleanup(transaction, row.playbackId);
      this.emitUpdateOnCommit(transaction, communityId);
    });
  }

  private emitUpdateOnCommit(transaction: Transaction, communityId: string): void {
    transaction.onCommit(() =>
      this.userSockets.emitToCommunity(communityId, 'videos:update', { communityId }),
    );
  }

  private toVideo(row: VideoRow): Video {
    return {
      id: row.id,
      communityId: row.communityId,
      title: row.title,
      playbackId: row.playbackId,
      state: row.state,
      failureReason: row.failureReason,
      durationS: row.durationS,
      createdAt: row.createdAt.toISOString(),
      posterUrl: row.state === 'ready' ? this.videoFiles.signPosterUrl(row.playbackId) : null,
    };
  }
}
