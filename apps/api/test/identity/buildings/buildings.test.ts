import { beforeEach, describe, expect, it } from 'vitest';
import { issueBleCredential } from '../../support/ble-credentials';
import {
  createDoor,
  createResident,
  createTestCommunity,
  createUnit,
} from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { issueKey, unlockWithKey } from '../../support/key-factories';
import { sendBeforeCommit } from '../../support/races';
import { importRoster } from '../../support/roster-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { connectSocket, waitForEvent } from '../../support/test-sockets';

const ROUTE_POINTS = [
  { lat: 37.81, lng: -122.26 },
  { lat: 37.811, lng: -122.261 },
];

const api = await setUpTestApi();
let community = await createTestCommunity(api);

beforeEach(async () => {
  community = await createTestCommunity(api);
});

const getBody = async (path) => (await community.manager.get(`${community.path}${path}`)).body;
const listNames = async () => (await getBody('/buildings')).items;
const updateUnit = (unit, changes) =>
  community.manager.patch(`${community.path}/units/${unit.id}`, changes);
const setRoute = (building) =>
  community.manager.put(`${community.path}/building-routes`, { building, points: ROUTE_POINTS });
const retireDoor = (door) =>
  community.manager.delete(`${community.path}/doors/${door.id}`).expect(204);

async function renameBuilding(currentName, name) {
  const { id } = (await getBody('/buildings')).buildings.find((item) => item.name === currentName);
  return community.manager.patch(`${community.path}/buildings/${id}`, { name });
}

async function createNorthLobby() {
  const resident = await createResident(community);
  return { resident, ...(await createOnlineDoor(community, { building: 'North' })) };
}

describe('the list', () => {
  it('has each named building of the community once, in its first spelling', async () => {
    for (const building of ['Birch Hall', 'Alder', ' BIRCH   hall', '']) {
      await createUnit(community, { building });
    }
    await createUnit(await createTestCommunity(api), { building: 'Cedar' });

    expect(await getBody('/buildings')).toMatchObject({
      items: ['Alder', 'Birch Hall'],
      buildings: [
        { name: 'Alder', unitCount: 1 },
        { name: 'Birch Hall', unitCount: 2 },
      ],
    });
  });

  it('has a building that only a door names', async () => {
    await createDoor(community, { building: 'Annex' });

    expect((await getBody('/buildings')).buildings).toMatchObject([
      { name: 'Annex', unitCount: 0 },
    ]);
  });

  it('drops a building whose last unit has moved', async () => {
    await createUnit(community);

    await updateUnit(await createUnit(community, { building: 'Nroth' }), { building: 'North' });

    expect(await listNames()).toEqual(['North']);
  });

  it('keeps a building while its route remains', async () => {
    const unit = await createUnit(community);
    await setRoute('North');

    await updateUnit(unit, { building: '' }).expect(200);

    expect(await listNames()).toEqual(['North']);
  });

  it('drops a building whose only door is retired', async () => {
    await retireDoor(await createDoor(community, { building: 'Annex' }));

    expect(await listNames()).toEqual([]);
  });
});

describe('a name in another case and spacing', () => {
  beforeEach(async () => {
    await createUnit(community, { building: 'Elm Court', label: '1' });
  });

  it('limits a new door to the existing building', async () => {
    expect((await createDoor(community, { building: 'elm  COURT' })).building).toBe('Elm Court');
  });

  it('limits an edited door to the existing building', async () => {
    const door = await createDoor(community);

    const response = await community.manager.patch(`${community.path}/doors/${door.id}`, {
      building: 'elm  COURT',
    });

    expect(response.body.building).toBe('Elm Court');
  });

  it('imports a roster into the existing building', async () => {
    await importRoster(community, ['Unit,Name', '1,Ada Obi', '2,Bo Park'], {
      defaultBuilding: 'elm  COURT',
    });

    expect((await getBody('/households')).items).toMatchObject([
      { building: 'Elm Court', label: '1', residents: [{ displayName: 'Ada Obi' }] },
      { building: 'Elm Court', label: '2', residents: [{ displayName: 'Bo Park' }] },
    ]);
  });
});

describe('editing a unit to an unknown building', () => {
  it('renames the building if the unit is its only one', async () => {
    const { resident, door } = await createNorthLobby();

    await updateUnit(resident.unit, { building: 'North Bldg' }).expect(200);

    expect(await listNames()).toEqual(['North Bldg']);
    expect((await tapDoor(resident, door)).status).toBe(200);
  });

  it('is refused if the unit would lose its building’s doors', async () => {
    const { resident, door } = await createNorthLobby();
    await createUnit(community);

    const response = await updateUnit(resident.unit, { building: 'North Bldg' });

    expect(response.body.fieldErrors).toEqual({
      building:
        'No building is named North Bldg, and this unit would lose the doors of North. Rename North, or add North Bldg as a new building.',
    });
    expect((await tapDoor(resident, door)).status).toBe(200);
  });

  it('moves the unit if its building has no door', async () => {
    await createUnit(community);

    await updateUnit(await createUnit(community), { building: 'South' }).expect(200);

    expect(await listNames()).toEqual(['North', 'South']);
  });

  it('moves the unit away from its doors with isNewBuilding', async () => {
    const { resident, door } = await createNorthLobby();

    await updateUnit(resident.unit, { building: 'South', isNewBuilding: true }).expect(200);

    expect((await tapDoor(resident, door)).status).toBe(403);
  });

  it('refuses isNewBuilding without a name', async () => {
    const response = await updateUnit(await createUnit(community), { isNewBuilding: true });

    expect(response.body.fieldErrors).toEqual({ building: 'Enter the building’s name' });
  });
});

describe('a rename', () => {
  it('reaches the building’s units, doors and route', async () => {
    await createNorthLobby();
    await setRoute('North');

    await renameBuilding('North', 'Harbor');

    const renamedItems = [{ building: 'Harbor' }];
    expect((await getBody('/units')).items).toMatchObject(renamedItems);
    expect((await getBody('/doors')).items).toMatchObject(renamedItems);
    expect((await getBody('/map')).routes).toMatchObject(renamedItems);
  });

  it('keeps a shared key working', async () => {
    const { resident, door } = await createNorthLobby();
    const key = await issueKey(resident, [door]);

    expect((await renameBuilding('North', 'Harbor')).status).toBe(200);

    expect((await unlockWithKey(key, door)).status).toBe(200);
  });

  it('revokes no Bluetooth credential', async () => {
    const lobby = await createNorthLobby();
    const credential = await issueBleCredential(lobby.resident, community, lobby);

    expect((await renameBuilding('North', 'Harbor')).status).toBe(200);

    expect(await credential.isRevoked()).toBe(false);
  });

  it('tells phones to reload their memberships', async () => {
    const resident = await createResident(community);
    const socket = await connectSocket(resident);
    const reload = waitForEvent(socket, 'memberships:update').then(() =>
      resident.get('/memberships'),
    );

    await renameBuilding('North', 'Harbor');

    expect((await reload).body.items).toMatchObject([{ unit: { building: 'Harbor' } }]);
  });

  it('may change only the letter case', async () => {
    await createUnit(community);

    expect((await renameBuilding('North', 'NORTH')).body.name).toBe('NORTH');
  });

  it('refuses another building’s name', async () => {
    await createUnit(community);
    await createUnit(community, { building: 'South Wing' });

    const response = await renameBuilding('North', 'south  wing');

    expect(response.body.fieldErrors).toEqual({ name: 'Another building already has this name' });
  });

  it('may take the name of a building that is no longer used', async () => {
    await createUnit(community);
    await retireDoor(await createDoor(community, { building: 'Annex' }));

    expect((await renameBuilding('North', 'Annex')).status).toBe(200);
  });

  it('does not reach a building of another community', async () => {
    await createUnit(community);
    const [{ id }] = (await getBody('/buildings')).buildings;
    const { manager, path } = await createTestCommunity(api);

    expect((await manager.patch(`${path}/buildings/${id}`, { name: 'Harbor' })).status).toBe(404);
  });
});

it('adds one building for two concurrent units', async () => {
  const addUnit = (unit) => () => community.manager.post(`${community.path}/units`, unit);

  const responses = await sendBeforeCommit(
    api,
    addUnit({ building: 'Annex', label: '1' }),
    addUnit({ building: 'ANNEX', label: '2' }),
  );

  expect(responses.map(({ body }) => body.building)).toEqual(['Annex', 'Annex']);
});
