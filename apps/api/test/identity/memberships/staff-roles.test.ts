import { describe, expect, it, onTestFinished } from 'vitest';
import { requireAuthenticator } from '../../support/authenticator-factories';
import { issueBleCredential } from '../../support/ble-credentials';
import {
  createDoor,
  createMember,
  createResident,
  createTestCommunity,
  createUnit,
  createUser,
} from '../../support/factories';
import { createOnlineDoor } from '../../support/fake-door-controller';
import { fillPathParameters, listRegisteredRoutes } from '../../support/registered-routes';
import { updateMember } from '../../support/resident-factories';
import { getExpectedRoles } from '../../support/route-roles';
import { setUpTestApi } from '../../support/set-up-test-api';
import { collectEvents, connectSocket, waitForEvent } from '../../support/test-sockets';
import { createTicket } from '../../support/ticket-factories';

const AUTHORIZATION_ERROR_CODES = ['managers_only', 'unit_required', 'authenticator_required'];

const api = await setUpTestApi();
const formatRoute = (route) => `${route.method} ${route.path}`;
// Leaving the community would end the membership that calls the remaining routes.
const memberRoutes = (await listRegisteredRoutes(api)).filter(
  (route) =>
    route.permission && formatRoute(route) !== 'delete /communities/:communityId/membership',
);
const community = await createTestCommunity(api);
const { manager, path } = community;
await createUnit(community, { building: 'South' });
await createDoor(community, { name: 'Gate' });
await createDoor(community, { name: 'South lobby', building: 'South' });
await createDoor(community, { name: 'Office', audience: 'managers' });

async function listAdmittedRoutes(member, communityId) {
  const admittedRoutes = [];
  for (const route of memberRoutes) {
    const { body } = await member.sendRequest(
      route.method,
      fillPathParameters(route.path, communityId),
    );
    if (!AUTHORIZATION_ERROR_CODES.includes(body.code)) admittedRoutes.push(formatRoute(route));
  }
  return admittedRoutes;
}

function listRoutesOfRoles(roles) {
  return memberRoutes
    .filter((route) => getExpectedRoles(route).some((role) => roles.includes(role)))
    .map(formatRoute);
}

async function acceptInvite(user, role) {
  const { inviteCode } = (await manager.post(`${path}/invites`, { role }).expect(201)).body;
  return user.post('/memberships', { inviteCode });
}

describe('routes', () => {
  it.each(['manager', 'concierge', 'technician'])(
    'a %s with a unit also has a resident’s',
    async (role) => {
      const member = await createMember(community, role, { unit: await createUnit(community) });

      expect(await listAdmittedRoutes(member, community.id)).toEqual(
        listRoutesOfRoles([role, 'resident']),
      );
    },
  );

  it('a manager with a unit and without a required authenticator has only a resident’s', async () => {
    const strictCommunity = await createTestCommunity(api);
    const member = await createMember(strictCommunity, 'manager', {
      unit: await createUnit(strictCommunity),
    });

    await requireAuthenticator(strictCommunity);

    expect(await listAdmittedRoutes(member, strictCommunity.id)).toEqual(
      listRoutesOfRoles(['resident']),
    );
  });

  it('a manager with neither a unit nor a required authenticator has none', async () => {
    const strictCommunity = await createTestCommunity(api);
    const member = await createMember(strictCommunity, 'manager');

    await requireAuthenticator(strictCommunity);

    expect(await listAdmittedRoutes(member, strictCommunity.id)).toEqual([]);
  });
});

it.each(['concierge', 'technician'])(
  'gives a %s every building’s doors, but no managers-only door',
  async (role) => {
    const member = await createMember(community, role);

    const { body } = await member.get(`${path}/doors`);

    expect(body.items.map((door) => door.name)).toEqual(['Gate', 'South lobby']);
  },
);

it('lets a technician work a resident’s ticket', async () => {
  const technician = await createMember(community, 'technician');
  const ticket = await createTicket(community, await createResident(community));

  const response = await technician.post(`${ticket.path}/transitions`, { state: 'in_progress' });

  expect(response.body.state).toBe('in_progress');
});

it('hides a resident’s ticket from a concierge', async () => {
  const concierge = await createMember(community, 'concierge');
  const ticket = await createTicket(community, await createResident(community));

  expect((await concierge.get(ticket.path)).status).toBe(404);
});

it('leaves the latest notice off a technician’s home screen', async () => {
  const technician = await createMember(community, 'technician');
  await manager
    .post(`${path}/notices`, { kind: 'general', title: 'Party', body: 'Friday' })
    .expect(201);

  expect((await technician.get(`${path}/home`)).body.latestNotice).toBeNull();
});

describe('a staff invite', () => {
  it('makes a resident a concierge, who keeps their unit', async () => {
    const resident = await createResident(community);

    const response = await acceptInvite(resident, 'concierge');

    expect(response.body).toMatchObject({ role: 'concierge', unitId: resident.unit.id });
  });

  it('needs no unit', async () => {
    const response = await acceptInvite(await createUser(api), 'technician');

    expect(response.body).toMatchObject({ role: 'technician', unitId: null });
  });

  it('never demotes a manager', async () => {
    expect((await acceptInvite(manager, 'concierge')).body.code).toBe('already_member');
  });

  it('names its role in the email', async () => {
    const email = 'carmen@example.com';

    await manager.post(`${path}/manager-invites`, { email, role: 'concierge' }).expect(204);
    await api.runDueJobs();

    expect(api.outbox.findLastMessage(email).text).toContain('Your role: Concierge.');
  });
});

describe('a change of role', () => {
  it.each([
    ['managers', true],
    ['all_residents', false],
  ])(
    'to concierge leaves a credential for a door of %s with isRevoked %s',
    async (audience, expectedRevoked) => {
      const otherCommunity = await createTestCommunity(api);
      const member = await createMember(otherCommunity, 'manager');
      const onlineDoor = await createOnlineDoor(otherCommunity, { audience });
      const credential = await issueBleCredential(member, otherCommunity, onlineDoor);

      await updateMember(otherCommunity, member, { role: 'concierge' }).expect(204);

      expect(await credential.isRevoked()).toBe(expectedRevoked);
    },
  );

  it('ends the ticket events on an open socket', async () => {
    const technician = await createMember(community, 'technician');
    const socket = await connectSocket(technician);
    onTestFinished(() => socket.disconnect());
    const ticketEvents = collectEvents(socket, 'ticket:update');

    await updateMember(community, technician, { role: 'concierge' }).expect(204);
    await createTicket(community, await createResident(community));
    // Events arrive in order, so a ticket event would precede this one.
    await Promise.all([
      waitForEvent(socket, 'notices:update'),
      manager.post(`${path}/notices`, { kind: 'general', title: 'A', body: 'B' }),
    ]);

    expect(ticketEvents).toEqual([]);
  });

  it('cannot make the last manager a concierge', async () => {
    const otherCommunity = await createTestCommunity(api);

    const response = await updateMember(otherCommunity, otherCommunity.manager, {
      role: 'concierge',
    });

    expect(response.body.code).toBe('last_manager');
  });
});
