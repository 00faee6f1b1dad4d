import { Readable } from 'node:stream';
import { formatTimestamp } from '@foyer/contracts/local-time';
import { describeVisitOutcome } from '@foyer/contracts/visit-outcome';
import { toWallClock } from '@foyer/contracts/wall-clock';
import { Injectable } from '@nestjs/common';
import { format } from 'date-fns/format';
import { AccessLogService } from '#access/access-events/access-log.service';
import { CSV_COLUMN_NAMES, toCsvRow } from '#access/access-events/access-log-csv';
import { AuditService } from '#identity/audit-events/audit.service';
import { selectCommunity } from '#identity/communities/communities.repository';
import { PhotosService } from '#photos/photos.service';
import { Clock } from '#platform/adapters/clock';
import { escapeUserText, generateCsvChunks, generatePages } from '#platform/csv/csv-export';
import { Database } from '#platform/database/database';
import type { ZipArchive, ZipEntry } from '#platform/files/zip-archive';
import type { MemberPrincipal } from '#platform/principals/principals';
import { insertRecall } from '../entry-photos/entry-photos.repository';
import { type HeldVisit, selectHeldNames, selectHeldVisits } from './held-records.repository';
import type { HoldWithDoor } from './incident-holds.repository';
import { IncidentHoldsService } from './incident-holds.service';

const VISIT_COLUMN_NAMES = ['Time', 'Kiosk', 'Building', 'Unit', 'Outcome', 'Photo'];

function formatFileTime(instant: Date, timeZone: string): string {
  return format(toWallClock(instant, timeZone), 'yyyy-MM-dd-HHmmss');
}

function getPhotoPath({ visit }: HeldVisit, timeZone: string): string {
  return `photos/${formatFileTime(visit.startedAt, timeZone)}-${visit.id.slice(0, 8)}.jpg`;
}

function toVisitRow(heldVisit: HeldVisit, timeZone: string): string[] {
  const { visit, kioskName, unit } = heldVisit;
  return [
    formatTimestamp(visit.startedAt, timeZone),
    escapeUserText(kioskName),
    escapeUserText(unit?.building ?? null),
    escapeUserText(unit?.label ?? null),
    describeVisitOutcome(visit),
    visit.photoId ? getPhotoPath(heldVisit, timeZone) : '',
  ];
}

function describeHold(hold: HoldWithDoor, timeZone: string): string {
  return [
    `Door: ${hold.doorName}`,
    `From: ${formatTimestamp(hold.rangeStart, timeZone)}`,
    `Until: ${formatTimestamp(hold.rangeEnd, timeZone)}`,
    `Reason: ${hold.reason}`,
  ].join('\r\n');
}

@Injectable()
export class HoldArchiveService {
  constructor(
    private readonly accessLog: AccessLogService,
    private readonly audit: AuditService,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly holds: IncidentHoldsService,
    private readonly photos: PhotosService,
  ) {}

  async createArchive(manager: MemberPrincipal, holdId: string): Promise<ZipArchive> {
    const hold = await this.holds.getHold(this.database, manager.communityId, holdId);
    const { timezone } = await selectCommunity(this.database, manager.communityId);
    const visits = await selectHeldVisits(this.database, holdId);
    await this.recordDownload(manager, hold, visits);
    return {
      fileName: `incident-${formatFileTime(hold.rangeStart, timezone)}.zip`,
      entries: this.generateEntries(hold, visits, timezone),
    };
  }

  /** Adds a recall for each kiosk whose visits are in the archive. */
  private recordDownload(
    manager: MemberPrincipal,
    hold: HoldWithDoor,
    visits: HeldVisit[],
  ): Promise<void> {
    const { communityId, rangeStart, rangeEnd } = hold;
    const recall = {
      communityId,
      userId: manager.userId,
      rangeStart,
      rangeEnd,
      recalledAt: this.clock.getNow(),
    };
    const photoCount = visits.filter(({ visit }) => visit.photoId).length;
    return this.database.runTransaction(async (transaction) => {
      for (const kioskId of new Set(visits.map(({ visit }) => visit.kioskId))) {
        await insertRecall(transaction, { ...recall, kioskId });
      }
      await this.audit.recordEvent(transaction, manager, {
        action: 'incident_hold.downloaded',
        subject: { id: hold.id, name: hold.doorName },
        after: { from: rangeStart, to: rangeEnd, photoCount },
      });
    });
  }

  private async *generateEntries(
    hold: HoldWithDoor,
    visits: HeldVisit[],
    timeZone: string,
  ): AsyncGenerator<ZipEntry> {
    const visitChunks = generateCsvChunks(VISIT_COLUMN_NAMES, [visits], (visit) =>
      toVisitRow(visit, timeZone),
    );
    yield { path: 'hold.txt', stream: Readable.from(describeHold(hold, timeZone)) };
    yield {
      path: 'access-log.csv',
      stream: Readable.from(this.generateEventChunks(hold, timeZone)),
    };
    yield { path: 'visits.csv', stream: Readable.from(visitChunks) };
    for (const heldVisit of visits) {
      const { photoId } = heldVisit.visit;
      const file = photoId && (await this.photos.readPhoto(photoId));
      if (file) yield { path: getPhotoPath(heldVisit, timeZone), stream: file.stream };
    }
  }

  private async *generateEventChunks(hold: HoldWithDoor, timeZone: string): AsyncGenerator<string> {
    const { communityId, doorId } = hold;
    const filter = { doorId, from: hold.rangeStart.toISOString(), to: hold.rangeEnd.toISOString() };
    const heldNames = await selectHeldNames(this.database, communityId);
    yield* generateCsvChunks(
      CSV_COLUMN_NAMES,
      generatePages((query) => this.accessLog.listEntries(communityId, { ...filter, ...query })),
      (entry) =>
        toCsvRow({ ...entry, userName: heldNames.get(entry.id) ?? entry.userName }, timeZone),
    );
  }
}
