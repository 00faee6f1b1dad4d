import { describe, expect, it } from 'vitest';
import { createResident, createTestCommunity, createUnit } from '../../support/factories';
import { addResident } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();

describe('a search for letters that Unicode does not decompose', async () => {
  const community = await createTestCommunity(api);
  const memberUnit = await createUnit(community, { label: '1' });
  const expectedResidentUnit = await createUnit(community, { label: '2' });
  await createUnit(community, { building: 'Große Straße', label: '3' });
  await createResident(community, { unit: memberUnit, displayName: 'Søren Kjær Lebœuf' });
  await addResident(community, expectedResidentUnit, { displayName: 'Łukasz Đặng Yıldız' });

  it.each([
    ['soren', '1'],
    ['SØREN', '1'],
    ['kjaer leboeuf', '1'],
    ['lukasz', '2'],
    ['dang yildiz', '2'],
    ['strasse', '3'],
    ['straße', '3'],
  ])('matches %j with unit %s', async (search, expectedLabel) => {
    const response = await community.manager.get(`${community.path}/households`).query({ search });

    expect(response.body.items).toMatchObject([{ label: expectedLabel }]);
  });
});

it.each(['expected_residents', 'users'])(
  'migrates %s with an index on search_text',
  async (tableName) => {
    const indexes = await api.runQuery(
      "select tablename from pg_indexes where indexdef like '%search_text%'",
    );

    expect(indexes).toContainEqual({ tablename: tableName });
  },
);
