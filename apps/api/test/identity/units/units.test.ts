import { expect, it } from 'vitest';
import { createTestCommunity, createUnit } from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();

it('creates a unit from a label alone', async () => {
  const { manager, path } = await createTestCommunity(api);

  const response = await manager.post(`${path}/units`, { label: ' 007 ' });

  expect(response.body).toMatchObject({
    label: '007',
    building: '',
    floor: null,
    directionsText: '',
  });
});

it.each([
  ['north', 400],
  ['South', 201],
])('answers unit 1a in building %s, beside North 1A, with %i', async (building, expectedStatus) => {
  const community = await createTestCommunity(api);
  await createUnit(community, { building: 'North', label: '1A' });

  const response = await community.manager.post(`${community.path}/units`, {
    building,
    label: '1a',
  });

  expect(response.status).toBe(expectedStatus);
});

it('pages units in numeric order', async () => {
  const community = await createTestCommunity(api);
  for (const label of ['101', '99', '1001']) await createUnit(community, { label });

  const firstPage = (await community.manager.get(`${community.path}/units?limit=2`)).body;
  const lastPage = (
    await community.manager.get(`${community.path}/units?limit=2&cursor=${firstPage.nextCursor}`)
  ).body;

  expect([firstPage, lastPage]).toMatchObject([
    { items: [{ label: '99' }, { label: '101' }] },
    { items: [{ label: '1001' }], nextCursor: null },
  ]);
});

it('does not change a unit of another community', async () => {
  const { manager, path } = await createTestCommunity(api);
  const foreignUnit = await createUnit(await createTestCommunity(api));

  expect((await manager.patch(`${path}/units/${foreignUnit.id}`, { floor: 2 })).status).toBe(404);
});
