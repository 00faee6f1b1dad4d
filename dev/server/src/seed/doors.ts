import { DoorsService } from '@foyer/api/access/doors/doors.service';
import type { ApiApp, SeededDoors } from './seed-context';

export async function seedDoors(app: ApiApp, communityId: string): Promise<SeededDoors> {
  const doors = app.get(DoorsService);
  return {
    mainEntrance: await doors.createDoor(communityId, { name: 'Main entrance' }),
    alderLobby: await doors.createDoor(communityId, { name: 'Alder lobby', building: 'Alder' }),
    birchLobby: await doors.createDoor(communityId, { name: 'Birch lobby', building: 'Birch' }),
    garage: await doors.createDoor(communityId, { name: 'Parking garage' }),
    packageRoom: await doors.createDoor(communityId, { name: 'Package room' }),
  };
}
