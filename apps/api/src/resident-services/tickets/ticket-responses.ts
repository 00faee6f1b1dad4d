import { formatCommonAreaName } from '@foyer/contracts/ticket-labels';
import type { Ticket } from '@foyer/contracts/tickets';
import type { PhotosService } from '#photos/photos.service';
import type { TicketViewRow } from './tickets.repository';

export function toTicket(row: TicketViewRow, photos: PhotosService): Ticket {
  return {
    ...row,
    unit: row.unit ?? { building: formatCommonAreaName(row.location), label: '' },
    photoUrls: row.photoIds.map((photoId) => photos.signPhoto(photoId).url),
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}
