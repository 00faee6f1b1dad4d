import { issueKey } from '@foyer/api/test/key-factories';
import type { CreateKeyInput } from '@foyer/contracts/keys';
import type { Backend } from '../../support/backend';

const ENTRANCE = { lat: 37.81, lng: -122.26 };
const BUILDING = { lat: 37.8105, lng: -122.2595 };

/** Ana Silva's key to the online door "Gate", with a route and steps to her unit, North 4B. */
export async function createKeyWithDirections(backend: Backend, input?: Partial<CreateKeyInput>) {
  const community = await backend.createCommunity();
  const { manager, path } = community;
  const directionsText = 'Take the elevator\nTurn left';
  const unit = await community.createUnit({ label: '4B', floor: 4, directionsText });
  const resident = await community.createResident({ unit });
  const door = await community.createOnlineDoor({ name: 'Gate' });
  await manager.put(`${path}/doors/${door.id}/entrance`, ENTRANCE).expect(200);
  await manager
    .put(`${path}/building-routes`, { building: 'North', points: [ENTRANCE, BUILDING] })
    .expect(200);
  return { community, resident, door, key: await issueKey(resident, [door], input) };
}
