import { EventCheckInsService } from '@foyer/api/resident-services/event-check-ins/event-check-ins.service';
import { NoticeFanOutService } from '@foyer/api/resident-services/notices/notice-fan-out.service';
import { NoticesService } from '@foyer/api/resident-services/notices/notices.service';
import { startOfHour } from 'date-fns/startOfHour';
import { subDays } from 'date-fns/subDays';
import type { SeedContext } from './seed-context';

export async function seedEventCheckIn({
  app,
  clock,
  members,
  addShortcut,
}: SeedContext): Promise<void> {
  const now = clock.getNow();
  clock.setTime(subDays(now, 4));
  const event = await app.get(NoticesService).createNotice(members.manager, {
    kind: 'event',
    title: 'Book swap in the lobby',
    body: 'Bring a book that you’ve finished and take home one that you haven’t.',
    startsAt: startOfHour(now).toISOString(),
  });
  await app.get(NoticeFanOutService).sendUnsentNotices();
  const { code } = await app.get(EventCheckInsService).getCheckInCode(members.manager, event.id);
  addShortcut({
    label: 'Check-in QR content',
    description: `Paste into the preview’s scanner for “${event.title}”, which starts at seeding`,
    code,
  });
}
