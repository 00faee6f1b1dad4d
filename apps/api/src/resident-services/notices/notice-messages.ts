import { type CodedMessage, renderMessage } from '@foyer/contracts/messages';
import { createScheduleMessages } from '@foyer/contracts/notice-text';
import { createFullDateTimeMessage } from '@foyer/contracts/time-format';
import type { I18n } from '@lingui/core';
import type { NotificationMessages } from '#messaging/notifications/notification-text';
import type { NoticeRow } from './notices.tables';

export interface NoticeText {
  title: string;
  body: string;
}

/** The post in full, for a reader who may not have the app. */
export function describePost(notice: NoticeRow, timeZone: string, i18n: I18n): NoticeText {
  const lines = createScheduleMessages(notice, timeZone).map((line) => renderMessage(i18n, line));
  const paragraphs = [lines.join('\n'), notice.body];
  return { title: notice.title, body: paragraphs.filter(Boolean).join('\n\n') };
}

function appendLine(lines: CodedMessage, line: CodedMessage): CodedMessage {
  return /* i18n */ {
    id: 'post_rescheduled.lines',
    message: '{lines}\n{line}',
    values: { lines, line },
  };
}

export function describeScheduleChange(notice: NoticeRow, timeZone: string): NotificationMessages {
  return {
    title: /* i18n */ {
      id: 'post_rescheduled.title',
      message: 'New time or place: {title}',
      values: { title: notice.title },
    },
    body: notice.startsAt
      ? createScheduleMessages(notice, timeZone).reduce(appendLine)
      : /* i18n */ { id: 'post_rescheduled.undated_body', message: 'It no longer has a date.' },
  };
}

export function describeCancellation(
  { title, startsAt }: NoticeRow,
  timeZone: string,
): NotificationMessages {
  if (!startsAt) throw new RangeError('startsAt of a cancelled post must be set, got null');
  return {
    title: /* i18n */ {
      id: 'post_cancelled.title',
      message: 'Cancelled: {title}',
      values: { title },
    },
    body: /* i18n */ {
      id: 'post_cancelled.body',
      message: 'This was planned for {startsAt}.',
      values: { startsAt: createFullDateTimeMessage(startsAt, timeZone) },
    },
  };
}
