import { Reflector } from '@nestjs/core';
import { describe, expect, it } from 'vitest';
import { PrincipalGuard } from '#platform/principals/principal.guard';
import { PrincipalResolvers } from '#platform/principals/principal-resolvers';
import { waitForCallLink } from './intercom/visits/call-fixture';
import {
  createDoor,
  createManager,
  createMember,
  createResident,
  createTestCommunity,
  createUser,
} from './support/factories';
import { issueKey } from './support/key-factories';
import { fillPathParameters, listRegisteredRoutes } from './support/registered-routes';
import { getExpectedRoles } from './support/route-roles';
import { setUpTestApi } from './support/set-up-test-api';
import { TestClient } from './support/test-client';
import { createPairedKiosk, placeCall } from './support/test-kiosks';

const api = await setUpTestApi();
const routes = await listRegisteredRoutes(api);
const community = await createTestCommunity(api);
const otherCommunity = await createTestCommunity(api);
const door = await createDoor(community);
const key = await issueKey(await createResident(community), [door]);
const kiosk = await createPairedKiosk(community.manager, door);
const calledResident = await createResident(community);
await placeCall(kiosk, calledResident.unit.id, null);
const callLink = await waitForCallLink(api, calledResident.email);

const callerFactories = {
  anonymous: () => api.anonymous,
  unknownToken: () => new TestClient(api.url, 'unknown-token'),
  nonMember: () => createUser(api),
  otherManager: () => createManager(otherCommunity),
  resident: () => createResident(community),
  manager: () => createManager(community),
  concierge: () => createMember(community, 'concierge'),
  technician: () => createMember(community, 'technician'),
  keyHolder: () => key.holder,
  kiosk: () => kiosk,
  callLink: () => callLink,
};

const sharedCallers = {};
for (const [name, createCaller] of Object.entries(callerFactories)) {
  sharedCallers[name] = await createCaller();
}

const expectedCallersByPrincipal = {
  public: Object.keys(callerFactories),
  user: ['nonMember', 'otherManager', 'resident', 'manager', 'concierge', 'technician'],
  key_holder: ['keyHolder'],
  kiosk: ['kiosk'],
  call_participant: ['callLink'],
};

function getExpectedCallers(route) {
  return route.permission ? getExpectedRoles(route) : expectedCallersByPrincipal[route.principal];
}

function isAuthorizationError({ body }) {
  return (
    ['unauthenticated', 'managers_only', 'unit_required'].includes(body.code) ||
    body.reason === 'This community could not be found'
  );
}

async function listAdmittedCallers({ method, path, principal }) {
  const admittedCallers = [];
  // Some of these routes end the caller's session or membership.
  const needsNewCaller = principal === 'user' || path.endsWith('/membership');
  for (const [name, createCaller] of Object.entries(callerFactories)) {
    const caller = needsNewCaller ? await createCaller() : sharedCallers[name];
    const response = await caller.sendRequest(method, fillPathParameters(path, community.id));
    if (!isAuthorizationError(response)) admittedCallers.push(name);
  }
  return admittedCallers;
}

describe('every registered route', () => {
  it('declares a principal or a permission', () => {
    expect(routes.filter((route) => !route.principal && !route.permission)).toEqual([]);
  });

  it('requires a membership when its path names a community', () => {
    const communityRoutes = routes.filter((route) => route.path.includes(':communityId'));

    expect(communityRoutes.filter((route) => !route.permission)).toEqual([]);
  });

  it.each(routes)('$method $path admits only the expected callers', async (route) => {
    expect(await listAdmittedCallers(route)).toEqual(getExpectedCallers(route));
  });
});

it('has only the reviewed public routes', () => {
  const publicRoutes = routes.filter((route) => route.principal === 'public');

  expect(publicRoutes.map(({ method, path }) => `${method} ${path}`).sort()).toEqual([
    'get /files/:grant/:path',
    'get /health',
    'get /openapi.json',
    'get /privacy-policy',
    'get /store-links',
    'get /time',
    'post /auth/authenticator/cookie-sessions',
    'post /auth/authenticator/sessions',
    'post /auth/codes',
    'post /auth/cookie-sessions',
    'post /auth/sessions',
    'post /door-controllers',
    'post /kiosk-devices',
  ]);
});

it('refuses a handler that declares no principal', async () => {
  const guard = new PrincipalGuard(new Reflector(), new PrincipalResolvers(), api.clock);
  const context = { getType: () => 'http', getHandler: () => () => undefined };

  await expect(guard.canActivate(context)).rejects.toMatchObject({
    body: { code: 'undeclared_principal' },
  });
});
