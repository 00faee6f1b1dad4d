import { expect, it } from 'vitest';
import { createTestCommunity, createUnit } from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();

it('lists each named building of the community once, ignoring letter case', async () => {
  const community = await createTestCommunity(api);
  for (const building of ['Birch', 'Alder', 'BIRCH', '']) await createUnit(community, { building });
  await createUnit(await createTestCommunity(api), { building: 'Cedar' });

  const { body } = await community.manager.get(`${community.path}/buildings`);

  expect(body.items).toEqual(['Alder', expect.stringMatching(/^birch$/i)]);
});
