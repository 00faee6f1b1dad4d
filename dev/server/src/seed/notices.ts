import { PhotosService } from '@foyer/api/photos/photos.service';
import { NoticeFanOutService } from '@foyer/api/resident-services/notices/notice-fan-out.service';
import { NoticesService } from '@foyer/api/resident-services/notices/notices.service';
import type { CreateNoticeInput } from '@foyer/contracts/notices';
import { fromWallClock, toWallClock } from '@foyer/contracts/wall-clock';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subHours } from 'date-fns/subHours';
import sharp from 'sharp';
import { drawCourtyardSvg } from './courtyard-svg';
import type { SeedContext } from './seed-context';

interface SeededNotice extends CreateNoticeInput {
  ageHours: number;
  start?: { dayOffset: number; hour: number; durationHours: number };
  pictureSvg?: string;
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
    start: { dayOffset: 6, hour: 17, durationHours: 3 },
    location: 'Courtyard',
    pictureSvg: drawCourtyardSvg(),
  },
  {
    kind: 'event',
    title: 'Rooftop yoga',
    body: 'A gentle hour for all levels. Bring a mat, or borrow one of ours.',
    ageHours: 50,
    start: { dayOffset: 3, hour: 8, durationHours: 1 },
    location: 'Birch roof terrace',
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
    body: 'We’re replacing the main valve, so Alder will have no water until about noon.\n\nFill a jug the night before, and let the tap run for a minute afterwards.',
    ageHours: 2,
    start: { dayOffset: 2, hour: 9, durationHours: 3 },
    buildings: ['Alder'],
  },
];

export async function seedNotices({ app, clock, community, members }: SeedContext): Promise<void> {
  const now = clock.getNow();
  const today = startOfDay(toWallClock(now, community.timezone));
  for (const { ageHours, start, pictureSvg, ...input } of NOTICES) {
    clock.setTime(subHours(now, ageHours));
    if (start) {
      const wallClock = setHours(addDays(today, start.dayOffset), start.hour);
      const startsAt = fromWallClock(wallClock, community.timezone);
      input.startsAt = startsAt.toISOString();
      input.endsAt = addHours(startsAt, start.durationHours).toISOString();
    }
    if (pictureSvg) {
      const image = await sharp(Buffer.from(pictureSvg)).resize(1280).jpeg().toBuffer();
      input.pictureId = await app
        .get(PhotosService)
        .storePhoto(members.manager.membershipId, image);
    }
    await app.get(NoticesService).createNotice(members.manager, input);
    await app.get(NoticeFanOutService).sendUnsentNotices();
  }
}
