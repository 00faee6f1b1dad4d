import { CommunityMapService } from '@foyer/api/access/directions/community-map.service';
import type { SeedContext } from './seed-context';

const MAIN_ENTRANCE = { lat: 37.81218, lng: -122.25578 };
const COURTYARD = { lat: 37.81218, lng: -122.25535 };
const ALDER_LOBBY = { lat: 37.81252, lng: -122.25488 };
const BIRCH_LOBBY = { lat: 37.81194, lng: -122.25494 };
const GARAGE = { lat: 37.81182, lng: -122.25571 };

export async function seedDirections({ app, doors, members }: SeedContext): Promise<void> {
  const communityMap = app.get(CommunityMapService);
  const entrances = [
    { doorId: doors.mainEntrance.id, ...MAIN_ENTRANCE },
    { doorId: doors.alderLobby.id, ...ALDER_LOBBY },
    { doorId: doors.birchLobby.id, ...BIRCH_LOBBY },
    { doorId: doors.garage.id, ...GARAGE },
  ];
  for (const entrance of entrances) await communityMap.setEntrance(members.manager, entrance);

  await communityMap.setRoute(members.manager, {
    building: 'Alder',
    points: [
      MAIN_ENTRANCE,
      COURTYARD,
      { lat: 37.81236, lng: -122.25522 },
      { lat: 37.81236, lng: ALDER_LOBBY.lng },
      ALDER_LOBBY,
    ],
  });
  await communityMap.setRoute(members.manager, {
    building: 'Birch',
    points: [MAIN_ENTRANCE, COURTYARD, { lat: BIRCH_LOBBY.lat, lng: -122.25522 }, BIRCH_LOBBY],
  });
}
