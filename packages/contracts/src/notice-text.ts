import { i18n } from './i18n';
import { formatList } from './list-format';
import { type CodedMessage, renderMessage } from './messages';
import { isUpcomingEvent, type Notice, type NoticeKind } from './notices';
import { createFullDateTimeMessage } from './time-format';
import type { Instant } from './wall-clock';

export const NOTICE_KIND_LABELS: Record<NoticeKind, string> = {
  general: /* i18n */ 'General',
  maintenance: /* i18n */ 'Maintenance',
  event: /* i18n */ 'Event',
};

const KIND_ORDER: NoticeKind[] = ['general', 'maintenance', 'event'];
export const NOTICE_KIND_OPTIONS = KIND_ORDER.map((value) => ({
  value,
  label: NOTICE_KIND_LABELS[value],
}));

export const URGENT_HINT =
  'It can’t be muted. It also goes by email or text, even to residents who haven’t joined.';
export const EDIT_HINT = 'Residents are notified again only if the time or place changes.';

export function getAudienceHint(buildingNames: string[]): string {
  return buildingNames.length === 0
    ? 'It goes to everyone, unless you choose buildings.'
    : 'Residents of other buildings won’t see it.';
}

export const CANCELLATION_PROMPT = {
  title: 'Mark this as cancelled?',
  message: 'Residents are told. The post stays visible, and can no longer be edited.',
};

export function getDeletionPrompt(notice: Notice): { title: string; message: string } {
  return {
    title: 'Delete this post?',
    message: isUpcomingEvent(notice, new Date())
      ? 'It disappears from Community, and residents are told that it’s cancelled.'
      : 'It disappears from Community.',
  };
}

export function describeAudience({ isCommunityWide, buildings }: Notice): string {
  if (isCommunityWide) return i18n.t('Everyone');
  return formatList(buildings) || i18n.t('A building that was removed');
}

export interface NoticeSchedule {
  startsAt: Instant | null;
  endsAt: Instant | null;
  location: string;
}

/** For text that may be read on a later day, such as an email or a door slip. */
export function createScheduleMessages(
  { startsAt, endsAt, location }: NoticeSchedule,
  timeZone: string,
): CodedMessage[] {
  const lines: CodedMessage[] = [];
  if (startsAt) {
    const values = { startsAt: createFullDateTimeMessage(startsAt, timeZone) };
    lines.push(/* i18n */ { id: 'post_schedule.start', message: 'Starts: {startsAt}', values });
  }
  if (endsAt) {
    const values = { endsAt: createFullDateTimeMessage(endsAt, timeZone) };
    lines.push(/* i18n */ { id: 'post_schedule.end', message: 'Ends: {endsAt}', values });
  }
  if (location) {
    const values = { location };
    lines.push(/* i18n */ { id: 'post_schedule.location', message: 'Place: {location}', values });
  }
  return lines;
}

export function listScheduleLines(schedule: NoticeSchedule, timeZone: string): string[] {
  return createScheduleMessages(schedule, timeZone).map((line) => renderMessage(i18n, line));
}
