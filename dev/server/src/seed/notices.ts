import { NoticeFanOutService } from '@foyer/api/resident-services/notices/notice-fan-out.service';
import { NoticesService } from '@foyer/api/resident-services/notices/notices.service';
import type { CreateNoticeInput } from '@foyer/contracts/notices';
import { fromWallClock, toWallClock } from '@foyer/contracts/wall-clock';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subHours } from 'date-fns/subHours';
import type { SeedContext } from './seed-context';

interface SeededNotice extends Pick<CreateNoticeInput, 'kind' | 'title' | 'body'> {
  ageHours: number;
  start?: { dayOffset: number; hour: number };
}

const NOTICES: SeededNotice[] = [
  {
    kind: 'general',
    title: 'New recycling bins in the garage',
    body: 'Glass, paper and cans now have their own bins next to the bike racks. Please flatten boxes so that everyone’s fit.',
    ageHours: 140,
  },
  {
    kind: 'event',
    title: 'Courtyard potluck',
    body: 'Bring a dish and meet your neighbors. We’ll set out tables, plates and lemonade.\n\nIf it rains, we’ll move to the Alder lobby.',
    ageHours: 75,
    start: { dayOffset: 6, hour: 17 },
  },
  {
    kind: 'event',
    title: 'Rooftop yoga',
    body: 'A gentle hour for all levels. Bring a mat, or borrow one of ours.',
    ageHours: 50,
    start: { dayOffset: 3, hour: 8 },
  },
  {
    kind: 'general',
    title: 'The package room is now open all night',
    body: 'Pick up deliveries at any hour: tap Package room on Home to get in. Parcels are held for seven days.',
    ageHours: 27,
  },
  {
    kind: 'maintenance',
    title: 'Water off in Alder for three hours',
    body: 'We’re replacing the main valve, so Alder will have no water until about noon. Birch is not affected.\n\nFill a jug the night before, and let the tap run for a minute afterwards.',
    ageHours: 2,
    start: { dayOffset: 2, hour: 9 },
  },
];

export async function seedNotices({ app, clock, community, members }: SeedContext): Promise<void> {
  const now = clock.getNow();
  const today = startOfDay(toWallClock(now, community.timezone));
  for (const { ageHours, start, ...content } of NOTICES) {
    const wallClock = start && setHours(addDays(today, start.dayOffset), start.hour);
    const startsAt = wallClock && fromWallClock(wallClock, community.timezone).toISOString();
    clock.setTime(subHours(now, ageHours));
    await app.get(NoticesService).createNotice(members.manager, { ...content, startsAt });
    await app.get(NoticeFanOutService).sendUnsentNotices();
  }
}
