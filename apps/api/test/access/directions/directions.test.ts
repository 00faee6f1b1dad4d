import { describe, expect, it } from 'vitest';
import {
  createDoor,
  createResident,
  createTestCommunity,
  createUnit,
} from '../../support/factories';
import { issueKey } from '../../support/key-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const GATE = { lat: 37.81, lng: -122.26 };
const LOBBY = { lat: 37.8105, lng: -122.2595 };

const api = await setUpTestApi({ environment: { MAPBOX_TOKEN: 'pk.test' } });

async function createMappedCommunity() {
  const community = await createTestCommunity(api);
  const { manager, path } = community;
  const unit = await createUnit(community, { label: '4B', floor: 4, directionsText: 'Turn left' });
  const lobby = await createDoor(community, { name: 'Lobby' });
  const gate = await createDoor(community, { name: 'Gate' });
  await manager.put(`${path}/doors/${lobby.id}/entrance`, LOBBY).expect(200);
  await manager.put(`${path}/doors/${gate.id}/entrance`, GATE).expect(200);
  const { body: route } = await manager
    .put(`${path}/building-routes`, { building: 'North', points: [GATE, LOBBY] })
    .expect(200);
  return { manager, path, lobby, gate, route, resident: await createResident(community, { unit }) };
}

describe('directions', () => {
  it('lead from the entrance nearest to the route’s start to the unit', async () => {
    const { resident, path } = await createMappedCommunity();

    expect((await resident.get(`${path}/directions`)).body).toEqual({
      entrance: { name: 'Gate', ...GATE },
      route: [GATE, LOBBY],
      building: 'North',
      floor: 4,
      unitLabel: '4B',
      steps: [{ number: 1, text: 'Turn left' }],
    });
  });

  it('start where the route starts, whichever doors a key has', async () => {
    const { resident, lobby } = await createMappedCommunity();
    const key = await issueKey(resident, [lobby]);

    expect((await key.holder.get('/key')).body.directions.entrance).toEqual({
      name: 'Gate',
      ...GATE,
    });
  });

  it('name no entrance that is far from the route’s start', async () => {
    const { resident, manager, path, gate } = await createMappedCommunity();

    await manager.delete(`${path}/doors/${gate.id}/entrance`);

    expect((await resident.get(`${path}/directions`)).body.entrance).toBeNull();
  });

  it('start at one of the key’s own doors without a route', async () => {
    const { resident, manager, path, gate, route } = await createMappedCommunity();
    const key = await issueKey(resident, [gate]);

    await manager.delete(`${path}/building-routes/${route.id}`);

    expect((await key.holder.get('/key')).body.directions.entrance.name).toBe('Gate');
  });

  it('keep their text after the entrances and route are removed', async () => {
    const { resident, manager, path, lobby, gate, route } = await createMappedCommunity();

    await manager.delete(`${path}/doors/${lobby.id}/entrance`);
    await manager.delete(`${path}/doors/${gate.id}/entrance`);
    await manager.delete(`${path}/building-routes/${route.id}`);

    expect((await resident.get(`${path}/directions`)).body).toMatchObject({
      entrance: null,
      route: [],
      steps: [{ text: 'Turn left' }],
    });
  });

  it('let a resident change the steps and nothing else about the unit', async () => {
    const { resident, path } = await createMappedCommunity();

    const response = await resident.patch(`${path}/directions`, {
      directionsText: 'Go up\nTurn right',
      label: '9Z',
    });

    expect(response.body).toMatchObject({
      unitLabel: '4B',
      steps: [{ text: 'Go up' }, { text: 'Turn right' }],
    });
  });
});

describe('the community’s map', () => {
  it('lists entrances and routes with the Mapbox token', async () => {
    const { manager, path, lobby, gate, route } = await createMappedCommunity();

    expect((await manager.get(`${path}/map`)).body).toEqual({
      entrances: [
        { doorId: lobby.id, ...LOBBY },
        { doorId: gate.id, ...GATE },
      ],
      routes: [{ id: route.id, building: 'North', points: [GATE, LOBBY] }],
      hasUnitsWithoutBuilding: false,
      mapboxToken: 'pk.test',
    });
  });

  it('replaces a building’s route whatever the name’s case and spacing', async () => {
    const { manager, path, route } = await createMappedCommunity();

    const response = await manager.put(`${path}/building-routes`, {
      building: ' NORTH ',
      points: [LOBBY, GATE],
    });

    expect(response.body).toEqual({ id: route.id, building: 'North', points: [LOBBY, GATE] });
  });

  it.each([
    [{ building: 'No unit is in a building with this name' }, 'Nroth', [GATE, LOBBY]],
    [{ points: 'A route needs at least 2 points' }, 'North', [GATE]],
    [
      { 'points.1.lat': 'Enter a latitude from -90 to 90' },
      'North',
      [GATE, { lat: -122, lng: 37 }],
    ],
  ])('refuses a route with %j', async (expectedErrors, building, points) => {
    const { manager, path } = await createMappedCommunity();

    const response = await manager.put(`${path}/building-routes`, { building, points });

    expect(response.body.fieldErrors).toEqual(expectedErrors);
  });

  it.each([
    ['set an entrance', 'put', ({ gate }) => `doors/${gate.id}/entrance`, LOBBY],
    ['remove an entrance', 'delete', ({ gate }) => `doors/${gate.id}/entrance`, undefined],
    ['remove a route', 'delete', ({ route }) => `building-routes/${route.id}`, undefined],
  ])('does not let another community’s manager %s', async (_action, method, getSubpath, body) => {
    const subpath = getSubpath(await createMappedCommunity());
    const { manager, path } = await createTestCommunity(api);

    expect((await manager.sendRequest(method, `${path}/${subpath}`, body)).status).toBe(404);
  });
});
