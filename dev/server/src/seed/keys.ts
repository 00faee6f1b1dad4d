import { randomUUID } from 'node:crypto';
import { createAccessEventRow } from '@foyer/api/access/access-events/access-event-row';
import { AccessEventsService } from '@foyer/api/access/access-events/access-events.service';
import { KeysService } from '@foyer/api/access/keys/keys.service';
import type { Door } from '@foyer/contracts/doors';
import { formatPin } from '@foyer/contracts/key-pin';
import type { SharedKey } from '@foyer/contracts/keys';
import { DOOR_OPEN_DURATION_MS } from '@foyer/contracts/unlock-timing';
import type { WeeklyHours } from '@foyer/contracts/weekly-hours';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { startOfHour } from 'date-fns/startOfHour';
import type { SeedContext } from './seed-context';

interface KeySeed {
  holderName: string;
  doors: Door[];
  /** Relative to the current hour. */
  startOffsetHours: number;
  durationHours: number;
  singleUse?: boolean;
  delivery?: boolean;
  weeklyHours?: WeeklyHours;
}

function createKey({ app, clock, members }: SeedContext, seed: KeySeed): Promise<SharedKey> {
  const startsAt = addHours(startOfHour(new Date()), seed.startOffsetHours);
  clock.setTime(min([startsAt, new Date()]));
  return app.get(KeysService).createKey(members.ana, {
    holderName: seed.holderName,
    doorIds: seed.doors.map((door) => door.id),
    startsAt: startsAt.toISOString(),
    endsAt: addHours(startsAt, seed.durationHours).toISOString(),
    singleUse: seed.singleUse ?? false,
    delivery: seed.delivery,
    weeklyHours: seed.weeklyHours,
  });
}

/** Records a confirmed opening of each of the key's doors, shortly after its start. */
async function recordOpenings({ app, clock, members }: SeedContext, key: SharedKey): Promise<void> {
  for (const [index, doorId] of key.doorIds.entries()) {
    const event = createAccessEventRow({
      requestId: randomUUID(),
      at: addMinutes(key.startsAt, 24 + 2 * index),
      door: { id: doorId, communityId: key.communityId, pulseDurationMs: DOOR_OPEN_DURATION_MS },
      method: 'key',
      actor: { keyId: key.id, membershipId: members.ana.membershipId, unitId: key.unitId },
      denial: null,
      controllerId: null,
      reportedStatus: 'pulsed',
    });
    clock.setTime(event.at);
    await app.get(AccessEventsService).recordSettledAttempt(event);
  }
}

function addKeyShortcut({ addShortcut }: SeedContext, label: string, key: SharedKey): void {
  if (!key.url) throw new Error(`key.url must be set, got null in state "${key.state}"`);
  const { pathname, hash } = new URL(key.url);
  addShortcut({ label, description: `Ana’s key for ${key.holderName}`, path: pathname + hash });
}

/** Gives Ana a key in each state and of each kind. */
export async function seedKeys(context: SeedContext): Promise<void> {
  const { mainEntrance, alderLobby, packageRoom } = context.doors;

  const activeKey = await createKey(context, {
    holderName: 'Lucia (sister)',
    doors: [mainEntrance, alderLobby],
    startOffsetHours: -26,
    durationHours: 29 * 24,
  });
  await recordOpenings(context, activeKey);
  addKeyShortcut(context, 'Key page', activeKey);

  if (activeKey.pin) {
    context.addShortcut({
      label: 'Kiosk PIN',
      description: `Opens ${mainEntrance.name} from its kiosk`,
      code: formatPin(activeKey.pin),
    });
  }

  const weeklyKey = await createKey(context, {
    holderName: 'Jordan (dog walker)',
    doors: [mainEntrance, alderLobby],
    startOffsetHours: -2,
    durationHours: 28 * 24,
    weeklyHours: { weekdays: ['tue', 'thu'], startTime: '12:00', endTime: '14:00' },
  });
  addKeyShortcut(context, 'Weekly key page', weeklyKey);

  const deliveryKey = await createKey(context, {
    holderName: 'Parcel courier',
    doors: [mainEntrance, alderLobby],
    startOffsetHours: -1,
    durationHours: 7 * 24,
    delivery: true,
  });
  addKeyShortcut(context, 'Delivery key page', deliveryKey);

  const scheduledKey = await createKey(context, {
    holderName: 'Mom and Dad',
    doors: [mainEntrance, alderLobby, packageRoom],
    startOffsetHours: 72,
    durationHours: 48,
  });
  addKeyShortcut(context, 'Scheduled key page', scheduledKey);

  const usedKey = await createKey(context, {
    holderName: 'Grocery delivery',
    doors: [packageRoom],
    startOffsetHours: -5,
    durationHours: 2,
    singleUse: true,
  });
  await recordOpenings(context, usedKey);

  const revokedKey = await createKey(context, {
    holderName: 'Sofa movers',
    doors: [mainEntrance],
    startOffsetHours: -52,
    durationHours: 4,
  });
  await context.app.get(KeysService).revokeKey(context.members.ana, revokedKey.id);

  const expiredKey = await createKey(context, {
    holderName: 'Sam Okafor',
    doors: [mainEntrance, alderLobby],
    startOffsetHours: -120,
    durationHours: 5,
  });
  await recordOpenings(context, expiredKey);
}
