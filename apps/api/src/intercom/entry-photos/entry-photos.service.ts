import type { Page, PageQuery } from '@foyer/contracts/common';
import type { EntryPhoto, EntryPhotoQuery, PhotoRecall } from '@foyer/contracts/entry-photos';
import { HttpStatus, Injectable } from '@nestjs/common';
import { subMinutes } from 'date-fns/subMinutes';
import { AuditService } from '#identity/audit-events/audit.service';
import { PhotosService } from '#photos/photos.service';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { createPage } from '#platform/database/pagination';
import { ApiError, createNotFoundError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import * as repository from './entry-photos.repository';

/** For this long after a recall, its later pages are part of it. */
const PAGING_WINDOW_MINUTES = 15;

@Injectable()
export class EntryPhotosService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly photos: PhotosService,
    private readonly audit: AuditService,
  ) {}

  async recallEntryPhotos(
    manager: MemberPrincipal,
    query: EntryPhotoQuery,
  ): Promise<Page<EntryPhoto>> {
    const isKnownKiosk = await repository.hasKiosk(
      this.database,
      manager.communityId,
      query.kioskId,
    );
    if (!isKnownKiosk) throw createNotFoundError('kiosk');

    const now = this.clock.getNow();
    const recall = {
      communityId: manager.communityId,
      userId: manager.userId,
      kioskId: query.kioskId,
      rangeStart: new Date(query.from),
      rangeEnd: new Date(query.to),
      recalledAt: now,
    };
    // Any caller can construct a cursor, so only the log can show that a request continues a recall.
    const isContinuation =
      Boolean(query.cursor) &&
      (await repository.hasEqualRecall(
        this.database,
        recall,
        subMinutes(now, PAGING_WINDOW_MINUTES),
      ));
    if (!isContinuation) await this.recordRecall(manager, recall);

    const rows = await repository.selectVisitPage(this.database, recall, query);
    return createPage(rows, {
      limit: query.limit,
      getSortKey: (row) => [row.startedAt, row.id],
      toItem: (row) => this.toEntryPhoto(row),
    });
  }

  async recallVisitPhoto(manager: MemberPrincipal, visitId: string): Promise<EntryPhoto> {
    const { communityId, userId } = manager;
    const now = this.clock.getNow();
    const visit = await repository.findVisit(this.database, { communityId, visitId }, now);
    if (!visit) {
      throw new ApiError(HttpStatus.NOT_FOUND, {
        code: 'not_found',
        reason: 'This photo is no longer kept',
      });
    }
    await this.recordRecall(manager, {
      communityId,
      userId,
      kioskId: visit.kioskId,
      rangeStart: visit.startedAt,
      rangeEnd: visit.startedAt,
      recalledAt: now,
    });
    return this.toEntryPhoto(visit);
  }

  async listRecalls(communityId: string, query: PageQuery): Promise<Page<PhotoRecall>> {
    return createPage(await repository.selectRecallPage(this.database, communityId, query), {
      limit: query.limit,
      getSortKey: (row) => [row.recalledAt, row.id],
      toItem: ({ rangeStart, rangeEnd, recalledAt, ...row }) => ({
        from: rangeStart.toISOString(),
        to: rangeEnd.toISOString(),
        recalledAt: recalledAt.toISOString(),
        ...row,
      }),
    });
  }

  private recordRecall(manager: MemberPrincipal, recall: repository.NewRecall): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      await repository.insertRecall(transaction, recall);
      await this.audit.recordEvent(transaction, manager, {
        action: 'entry_photos.recalled',
        subject: { id: recall.kioskId, name: 'Entry photos' },
        after: { from: recall.rangeStart, to: recall.rangeEnd },
      });
    });
  }

  private toEntryPhoto({ photoId, startedAt, ...visit }: repository.RecalledVisit): EntryPhoto {
    const photo = photoId ? this.photos.signPhoto(photoId) : null;
    return {
      photoUrl: photo?.url ?? null,
      thumbnailUrl: photo?.thumbnailUrl ?? null,
      startedAt: startedAt.toISOString(),
      ...visit,
    };
  }
}
