import type { EntryPhoto } from '@foyer/contracts/entry-photos';
import { formatDateTime } from '@foyer/contracts/time-format';
import { summarizeVisit } from '@foyer/contracts/visit-outcome';

/** The time on one line, then the unit and the outcome. */
export function describeVisit(photo: EntryPhoto, timeZone: string): string {
  const time = formatDateTime(photo.startedAt, timeZone);
  return `${time}\n${summarizeVisit(photo)}`;
}
