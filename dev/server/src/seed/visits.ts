import { randomUUID } from 'node:crypto';
import { KioskDevicesService } from '@foyer/api/access/kiosks/kiosk-devices.service';
import { KiosksService } from '@foyer/api/access/kiosks/kiosks.service';
import { MembershipsService } from '@foyer/api/identity/memberships/memberships.service';
import { PinAlertsService } from '@foyer/api/intercom/pin-entries/pin-alerts.service';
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
import { recordAttempt } from './access-events';
import type { SeedContext, SeededResident } from './seed-context';
import { drawVisitorPicture } from './visitor-pictures';

const VISIT_INTERVAL_MINUTES = 163;
const WRONG_PIN_COUNT = 5;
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
  door: Door;
  /** Answers the call, if anybody does. */
  host: SeededResident;
  residents: SeededResident[];
}

async function storeVisitorPhoto(
  { app, community }: SeedContext,
  kiosk: Kiosk,
  pictureIndex: number,
  takenAt: Date,
): Promise<string> {
  const hour = toWallClock(takenAt, community.timezone).getHours();
  const picture = await drawVisitorPicture(pictureIndex, hour < 7 || hour >= 19);
  const expiresAt = addDays(takenAt, ENTRY_PHOTO_RETENTION_DAYS);
  return app.get(PhotosService).storePhoto(kiosk.id, picture, expiresAt);
}

async function insertPastVisit(
  context: SeedContext,
  { index, kiosk, door, host, residents }: PastVisit,
): Promise<void> {
  const { app, clock, community } = context;
  const { orm } = app.get(Database);
  const { callState, openedDoor, state } = OUTCOMES[index % OUTCOMES.length] ?? ADMITTED_CALL;
  const visitId = randomUUID();
  const startedAt = subMinutes(clock.getNow(), 20 + index * VISIT_INTERVAL_MINUTES);
  const endedAt = addSeconds(startedAt, 30);

  await orm.insert(visits).values({
    id: visitId,
    communityId: community.id,
    kioskId: kiosk.id,
    unitId: host.unitId,
    photoId: await storeVisitorPhoto(context, kiosk, index, startedAt),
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
  if (openedDoor) {
    const actor = { ...host, visitId };
    await recordAttempt(app, host, door, endedAt, { method: 'kiosk', actor });
  }
}

/** Enough guesses, a minute apart, to alert the managers. */
async function seedWrongPins(context: SeedContext, kiosk: Kiosk): Promise<void> {
  const { app, clock, community } = context;
  const source = { communityId: community.id, kioskId: kiosk.id };
  for (let minutesAgo = WRONG_PIN_COUNT; minutesAgo > 0; minutesAgo--) {
    const startedAt = subMinutes(clock.getNow(), minutesAgo);
    await app
      .get(Database)
      .orm.insert(visits)
      .values({
        ...source,
        photoId: await storeVisitorPhoto(context, kiosk, WRONG_PIN_COUNT, startedAt),
        callState: 'pin',
        isWrongPin: true,
        hasRung: false,
        startedAt,
        expiresAt: startedAt,
        endedAt: startedAt,
      });
    await app.get(PinAlertsService).reportGuess({ ...source, kioskName: kiosk.name });
  }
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
    [...residents, ...residents, ...residents].map((host, index) =>
      insertPastVisit(context, {
        index,
        kiosk: index % 4 === 3 ? garageKiosk : entranceKiosk,
        door: index % 4 === 3 ? doors.garage : doors.mainEntrance,
        host,
        residents: residents.filter(({ unitId }) => unitId === host.unitId),
      }),
    ),
  );
  await seedWrongPins(context, garageKiosk);
}
