import { beforeEach, describe, expect, it } from 'vitest';
import { findTablesContaining } from '../../support/database-search';
import { createManager, createTestCommunity } from '../../support/factories';
import { fillPathParameters, listRegisteredRoutes } from '../../support/registered-routes';
import { moveOut, updateMember } from '../../support/resident-factories';
import { createApiKey } from '../../support/roster-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const DIRECTORY_ROUTES = [
  'get …',
  'get …/buildings',
  'get …/households',
  'get …/households/:unitId',
  'get …/units',
];

const api = await setUpTestApi();
const routes = await listRegisteredRoutes(api);
let community = await createTestCommunity(api);

beforeEach(async () => {
  community = await createTestCommunity(api);
});

const getStatus = async (apiKey) => (await apiKey.get(community.path)).status;

const formatRoute = ({ method, path }) =>
  `${method} ${path.replace('/communities/:communityId', '…')}`;

async function listAdmittedRoutes(apiKey) {
  const admittedRoutes = [];
  for (const { method, path } of routes.filter((route) => route.principal !== 'public')) {
    const { status } = await apiKey.sendRequest(method, fillPathParameters(path, community.id));
    if (status === 401 || status === 403) continue;
    admittedRoutes.push(formatRoute({ method, path }));
  }
  return admittedRoutes.sort();
}

describe.each([
  [
    'manager',
    [
      ...DIRECTORY_ROUTES,
      'get …/access-events',
      'post …/roster-imports',
      'post …/roster-imports/preview',
    ],
  ],
  ['concierge', DIRECTORY_ROUTES],
  ['technician', ['get …']],
])('an API key with the role %s', (role, expectedRoutes) => {
  it('reaches only its routes', async () => {
    expect(await listAdmittedRoutes(await createApiKey(community, role))).toEqual(
      expectedRoutes.toSorted(),
    );
  });

  it('has those routes marked in the OpenAPI document', () => {
    const markedRoutes = routes.filter(({ apiKeyRoles }) => apiKeyRoles.includes(role));

    expect(markedRoutes.map(formatRoute).sort()).toEqual(expectedRoutes.toSorted());
  });
});

describe('an API key', () => {
  it('does not find another community', async () => {
    expect(await getStatus(await createApiKey(await createTestCommunity(api)))).toBe(404);
  });

  it('has a token that no table holds', async () => {
    const { body } = await community.manager.post(`${community.path}/api-keys`, {
      name: 'Sync',
      role: 'manager',
    });

    expect(await findTablesContaining(api, [body.token])).toEqual([]);
  });

  it('is listed with its creator and its last use', async () => {
    await getStatus(await createApiKey(community));

    const { body } = await community.manager.get(`${community.path}/api-keys`);

    expect(body.items).toMatchObject([
      { createdByName: 'Morgan Reyes', lastUsedAt: expect.any(String) },
    ]);
  });

  it('stops once revoked', async () => {
    const apiKey = await createApiKey(community);

    await community.manager.delete(`${community.path}/api-keys/${apiKey.id}`).expect(204);

    expect(await getStatus(apiKey)).toBe(401);
  });

  it('cannot be revoked from another community', async () => {
    const { id } = await createApiKey(await createTestCommunity(api));

    expect((await community.manager.delete(`${community.path}/api-keys/${id}`)).status).toBe(404);
  });

  it('stops when its creator is removed', async () => {
    const creator = await createManager(community);
    const apiKey = await createApiKey(community, 'manager', creator);

    await moveOut(community, creator);

    expect(await getStatus(apiKey)).toBe(401);
  });

  it('stops when its creator is demoted', async () => {
    const creator = await createManager(community);
    const apiKey = await createApiKey(community, 'manager', creator);

    await updateMember(community, creator, { role: 'concierge' });

    expect(await getStatus(apiKey)).toBe(401);
  });

  it('outlasts another manager', async () => {
    const apiKey = await createApiKey(community);

    await moveOut(community, await createManager(community));

    expect(await getStatus(apiKey)).toBe(200);
  });
});
