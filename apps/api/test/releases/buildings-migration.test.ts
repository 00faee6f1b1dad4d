import { expect, it } from 'vitest';
import { TestClient } from '../support/test-client';
import { setUpUpgradedApi } from './set-up-upgraded-api';

const FREE_TEXT_ROWS = `
  insert into public.units (community_id, building, label)
    select id, building, label from public.communities, (values
      ('ELM', '1'), ('Elm', '2'), ('Elm', '3'), ('', '4'), ('Oak Hall', '5'), ('Oak  Hall', '5')
    ) as unit (building, label);
  insert into public.doors (community_id, name, audience, building, beacon_uuid, beacon_major, beacon_minor)
    select id, 'Lobby', 'building', building, gen_random_uuid(), 1, 1
    from public.communities, unnest(array['elm', 'Annex']) as building;
  insert into public.building_routes (community_id, building, points)
    select community_id, name, points
    from public.building_routes, unnest(array['eLM', 'Former', '']) as name;`;

const { api, clientState } = await setUpUpgradedApi('0.2.0', FREE_TEXT_ROWS);
const manager = new TestClient(api.url, clientState.managerToken);
const path = `/communities/${clientState.communityId}`;
const { buildings } = (await manager.get(`${path}/buildings`)).body;

it('gives names that differ in case the spelling of most units', async () => {
  const spellings = await api.runQuery(`
    select building from units where building ilike 'elm'
    union select building from doors where building ilike 'elm'
    union select building from building_routes where building ilike 'elm'`);

  expect(spellings).toEqual([{ building: 'Elm' }]);
});

it.each(['Annex', 'Former'])('keeps %s, which has no unit', (name) => {
  expect(buildings).toContainEqual(expect.objectContaining({ name, unitCount: 0 }));
});

it.each(['Oak Hall', 'Oak  Hall'])('keeps "%s" as a building of its own', async (building) => {
  const response = await manager.post(`${path}/units`, { building, label: '6' });

  expect(response.body.building).toBe(building);
});

it('keeps the units and the route without a building name', async () => {
  const { body } = await manager.get(`${path}/map`);

  expect(body.hasUnitsWithoutBuilding).toBe(true);
  expect(body.routes).toContainEqual(expect.objectContaining({ building: '' }));
});
