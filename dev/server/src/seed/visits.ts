import { randomUUID } from 'node:crypto';
import { KioskDevicesService } from '@foyer/api/access/kiosks/kiosk-devices.service';
import { KiosksService } from '@foyer/api/access/kiosks/kiosks.service';
import { MembershipsService } from '@foyer/api/identity/memberships/memberships.service';
import { visitRecipients, visits } from '@foyer/api/intercom/visits/visits.tables';
import { PhotosService } from '@foyer/api/photos/photos.service';
import { Database } from '@foyer/api/platform/database/database';
import type { Door } from '@foyer/contracts/doors';
import type { Kiosk } from '@foyer/contracts/kiosks';
import { normalizeOneTimeCode } from '@foyer/contracts/one-time-codes';
import { ENTRY_PHOTO_RETENTION_DAYS } from '@foyer/contracts/visits';
import { toWallClock } from '@foyer/contracts/wall-clock';
import { addDays } from 'date-fns/addDays';
import { addSeconds } from 'date-fns/addSeconds';
import { subMinutes } from 'date-fns/subMinutes';
import type { SeedContext, SeededResident } from './seed-context';
import { drawVisitorPicture } from './visitor-pictures';

const VISIT_INTERVAL_MINUTES = 163;
const ADMITTED_CALL = { callState: 'answered', openedDoor: true, state: 'called' } as const;
const OUTCOMES = [
  ADMITTED_CALL,
  ADMITTED_CALL,
  { callState: 'missed', openedDoor: false, state: 'called' },
  ADMITTED_CALL,
  { callState: 'declined', openedDoor: false, state: 'declined' },
  { callState: 'answered', openedDoor: false, state: 'called' },
  { callState: 'dnd_skipped', openedDoor: false, state: 'skipped' },
] as const;

async function createPairedKiosk(
  { app, members, addShortcut }: SeedContext,
  door: Door,
  { isKeypadOnly = false } = {},
): Promise<Kiosk> {
  const kiosks = app.get(KiosksService);
  const kiosk = await kiosks.createKiosk(members.manager, {
    doorId: door.id,
    name: door.name,
    isKeypadOnly,
    afterHoursPhone: '(510) 555-0199',
  });
  const { pairingCode } = await kiosks.createPairingCode(members.manager, kiosk.id);
  // The link carries the token, because a pairing code works once and for an hour.
  const { token } = await app
    .get(KioskDevicesService)
    .pairDevice(normalizeOneTimeCode(pairingCode), '127.0.0.1');
  addShortcut({
    label: `Kiosk: ${door.name}`,
    description: isKeypadOnly
      ? 'Keypad only: it takes PINs, and has no directory'
      : 'Call Alder 204 to ring Ana and Marco in the preview, or by a link in the inbox',
    path: `/kiosk#token=${token}`,
  });
  return kiosk;
}

interface PastVisit {
  /** Counts visits back from now, and selects the outcome and the picture. */
  index: number;
  kiosk: Kiosk;
  unitId: string;
  residents: SeededResident[];
}

async function insertPastVisit(
  { app, clock, community }: SeedContext,
  { index, kiosk, unitId, residents }: PastVisit,
): Promise<void> {
  const { orm } = app.get(Database);
  const { callState, openedDoor, state } = OUTCOMES[index % OUTCOMES.length] ?? ADMITTED_CALL;
  const visitId = randomUUID();
  const startedAt = subMinutes(clock.getNow(), 20 + index * VISIT_INTERVAL_MINUTES);
  const endedAt = addSeconds(startedAt, 30);
  const hour = toWallClock(startedAt, community.timezone).getHours();
  const picture = await drawVisitorPicture(index, hour < 7 || hour >= 19);
  const photoId = await app
    .get(PhotosService)
    .storePhoto(kiosk.id, picture, addDays(startedAt, ENTRY_PHOTO_RETENTION_DAYS));

  await orm.insert(visits).values({
    id: visitId,
    communityId: community.id,
    kioskId: kiosk.id,
    unitId,
    photoId,
    callState,
    hasRung: state !== 'skipped',
    openedDoor,
    startedAt,
    expiresAt: endedAt,
    endedAt,
  });
  await orm.insert(visitRecipients).values(
    residents.map(({ membershipId }) => ({
      visitId,
      membershipId,
      state,
      isDismissed: true,
      startedAt,
    })),
  );
}

/** Three paired kiosks, and three visits per resident over the last four days. */
export async function seedVisits(context: SeedContext): Promise<void> {
  const { app, doors, members } = context;
  const entranceKiosk = await createPairedKiosk(context, doors.mainEntrance);
  const garageKiosk = await createPairedKiosk(context, doors.garage);
  await createPairedKiosk(context, doors.packageRoom, { isKeypadOnly: true });
  const residents = [members.ana, members.priya, ...members.neighbors, members.marco];

  // The last three keep the default, so the directory also shows units without a name.
  for (const resident of residents.slice(0, -3))
    await app.get(MembershipsService).updateSettings(resident, { listedInDirectory: true });

  await Promise.all(
    [...residents, ...residents, ...residents].map(({ unitId }, index) =>
      insertPastVisit(context, {
        index,
        kiosk: index % 4 === 3 ? garageKiosk : entranceKiosk,
        unitId,
        residents: residents.filter((resident) => resident.unitId === unitId),
      }),
    ),
  );
}
