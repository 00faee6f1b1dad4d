import { randomUUID } from 'node:crypto';
import {
  type AccessAttempt,
  createAccessEventRow,
} from '@foyer/api/access/access-events/access-event-row';
import { AccessEventsService } from '@foyer/api/access/access-events/access-events.service';
import { DOOR_NOT_ALLOWED } from '@foyer/contracts/access-decision';
import type { Door } from '@foyer/contracts/doors';
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import type { ApiApp, SeedContext, SeededResident } from './seed-context';

const ARRIVAL_INTERVAL_MINUTES = 137;

export async function recordAttempt(
  app: ApiApp,
  resident: SeededResident,
  door: Door,
  at: Date,
  overrides: Partial<AccessAttempt> = {},
): Promise<void> {
  const event = createAccessEventRow({
    requestId: randomUUID(),
    at,
    door,
    method: 'tap',
    actor: resident,
    denial: null,
    controllerId: null,
    reportedStatus: 'pulsed',
    ...overrides,
  });
  await app.get(AccessEventsService).recordSettledAttempt(event);
}

/** Each resident came home once: through an outer door, then through their building's lobby. */
async function seedArrivals({ app, clock, doors, members }: SeedContext): Promise<void> {
  const residents = [members.ana, members.marco, members.priya, ...members.neighbors];
  for (const [index, resident] of residents.entries()) {
    const arrivedAt = subMinutes(clock.getNow(), (index + 1) * ARRIVAL_INTERVAL_MINUTES);
    const outerDoor = index % 2 === 0 ? doors.garage : doors.mainEntrance;
    const lobbyDoor = resident.building === 'Alder' ? doors.alderLobby : doors.birchLobby;
    await recordAttempt(app, resident, outerDoor, arrivedAt);
    await recordAttempt(app, resident, lobbyDoor, addMinutes(arrivedAt, 2), { method: 'ble' });
  }
}

async function seedFailures({ app, clock, doors, members }: SeedContext): Promise<void> {
  const { marco, priya } = members;
  const now = clock.getNow();
  await recordAttempt(app, marco, doors.birchLobby, subMinutes(now, 95), {
    denial: DOOR_NOT_ALLOWED,
  });
  await recordAttempt(app, priya, doors.garage, subMinutes(now, 200), {
    reportedStatus: 'not_pulsed',
  });
}

export async function seedAccessEvents(context: SeedContext): Promise<void> {
  await seedArrivals(context);
  await seedFailures(context);
}
