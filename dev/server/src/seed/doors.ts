import { DoorsService } from '@foyer/api/access/doors/doors.service';
import { Database } from '@foyer/api/platform/database/database';
import type { CreateDoorInput, Door } from '@foyer/contracts/doors';
import type { ApiApp, SeededDoors } from './seed-context';

export async function seedDoors(app: ApiApp, communityId: string): Promise<SeededDoors> {
  function insertDoor(input: CreateDoorInput): Promise<Door> {
    return app
      .get(Database)
      .runTransaction((transaction) =>
        app.get(DoorsService).insertDoor(transaction, communityId, input),
      );
  }

  return {
    mainEntrance: await insertDoor({
      name: 'Main entrance',
      isContinuousDuty: true,
      hasSensor: true,
    }),
    alderLobby: await insertDoor({ name: 'Alder lobby', building: 'Alder' }),
    birchLobby: await insertDoor({ name: 'Birch lobby', building: 'Birch' }),
    garage: await insertDoor({
      name: 'Parking garage',
      kind: 'garage',
      audience: 'managers',
      pulseDurationMs: 500,
    }),
    packageRoom: await insertDoor({ name: 'Package room', kind: 'package_room', hasSensor: true }),
    gym: await insertDoor({
      name: 'Gym',
      kind: 'gym',
      isShareable: false,
      openingHours: [
        { weekdays: ['mon', 'tue', 'wed', 'thu', 'fri'], startTime: '06:00', endTime: '22:00' },
        { weekdays: ['sat', 'sun'], startTime: '08:00', endTime: '20:00' },
      ],
    }),
  };
}
