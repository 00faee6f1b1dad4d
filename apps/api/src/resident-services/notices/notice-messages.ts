import { listScheduleLines } from '@foyer/contracts/notice-text';
import { formatFullDateTime } from '@foyer/contracts/time-format';
import type { NoticeRow } from './notices.tables';

export interface NoticeText {
  title: string;
  body: string;
}

/** The post in full, for a reader who may not have the app. */
export function describePost(notice: NoticeRow, timeZone: string): NoticeText {
  const paragraphs = [listScheduleLines(notice, timeZone).join('\n'), notice.body];
  return { title: notice.title, body: paragraphs.filter(Boolean).join('\n\n') };
}

export function describeScheduleChange(notice: NoticeRow, timeZone: string): NoticeText {
  return {
    title: `New time or place: ${notice.title}`,
    body: notice.startsAt
      ? listScheduleLines(notice, timeZone).join('\n')
      : 'It no longer has a date.',
  };
}

export function describeCancellation({ title, startsAt }: NoticeRow, timeZone: string): NoticeText {
  if (!startsAt) throw new RangeError('startsAt of a cancelled post must be set, got null');
  return {
    title: `Cancelled: ${title}`,
    body: `This was planned for ${formatFullDateTime(startsAt, timeZone)}.`,
  };
}
