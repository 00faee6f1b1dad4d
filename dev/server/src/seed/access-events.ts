import { randomUUID } from 'node:crypto';
import { AccessEventsService } from '@foyer/api/access-events/access-events.service';
import { Database } from '@foyer/api/database/database';
import type { Door } from '@foyer/contracts/doors';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import type { ApiApp, SeedContext, SeededResident } from './seed-context';

const ARRIVAL_INTERVAL_MINUTES = 137;

async function recordTap(
  app: ApiApp,
  resident: SeededResident,
  door: Door,
  at: Date,
): Promise<void> {
  await app.get(AccessEventsService).recordEvent(app.get(Database), {
    id: randomUUID(),
    requestId: randomUUID(),
    communityId: resident.communityId,
    doorId: door.id,
    controllerId: null,
    userId: resident.userId,
    membershipId: resident.membershipId,
    unitId: resident.unitId,
    keyId: null,
    visitId: null,
    method: 'tap',
    result: 'granted',
    reason: null,
    reasonText: null,
    relayStatus: 'pulsed',
    isReported: true,
    at,
  });
}

/** Each resident came home once: through an outer door, then through their building's lobby. */
export async function seedAccessEvents({ app, clock, doors, members }: SeedContext): Promise<void> {
  const residents = [members.ana, members.marco, members.priya, ...members.neighbors];
  for (const [index, resident] of residents.entries()) {
    const arrivedAt = subMinutes(clock.getNow(), (index + 1) * ARRIVAL_INTERVAL_MINUTES);
    const outerDoor = index % 2 === 0 ? doors.mainEntrance : doors.garage;
    const lobbyDoor = resident.building === 'Alder' ? doors.alderLobby : doors.birchLobby;
    await recordTap(app, resident, outerDoor, arrivedAt);
    await recordTap(app, resident, lobbyDoor, addMinutes(arrivedAt, 2));
  }
}
