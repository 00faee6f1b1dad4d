import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createManager, createResident, createTestCommunity } from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { setUpTestApi } from '../../support/set-up-test-api';
import { connectSocket, waitForEvent } from '../../support/test-sockets';

const api = await setUpTestApi();

async function createFixture(settings = {}) {
  const community = await createTestCommunity(api);
  const { manager, path } = community;
  const { door, controller } = await createOnlineDoor(community, settings);
  return {
    community,
    manager,
    door,
    controller,
    getStatus: async () => (await manager.get(`${path}/doors`)).body.items[0].controller,
    listEvents: async () => (await manager.get(`${path}/access-events`)).body.items,
    lockDown: () =>
      manager.put(`${path}/doors/${door.id}/mode`, { mode: 'locked_down' }).expect(200),
  };
}

describe('a door’s controller status', () => {
  it('holds the reported version, fault and sensor state', async () => {
    const { controller, getStatus } = await createFixture({ hasSensor: true });
    const status = { version: '0.4.1', fault: 'storage_failed', sensorState: 'open' };

    await controller.reportStatus(status);

    expect(await getStatus()).toMatchObject(status);
  });

  it('has no fault and an unknown sensor once the controller is offline', async () => {
    const { controller, getStatus } = await createFixture({ hasSensor: true });
    await controller.reportStatus({ fault: 'slow_link', sensorState: 'closed' });

    api.clock.advanceBy({ seconds: 30 });

    expect(await getStatus()).toMatchObject({ online: false, fault: null, sensorState: 'unknown' });
  });

  it('has no sensor state for a door without a sensor', async () => {
    const { getStatus } = await createFixture();

    expect((await getStatus()).sensorState).toBeNull();
  });

  it('is announced to residents when a fault starts', async () => {
    const { community, controller } = await createFixture();
    const update = waitForEvent(
      await connectSocket(await createResident(community)),
      'doors:update',
    );

    await controller.reportStatus({ fault: 'relay_unresponsive' });

    expect(await update).toEqual({ communityId: community.id });
  });
});

describe('a tap', () => {
  it('is refused at once, without a command, over a slow link', async () => {
    const { manager, door, controller } = await createFixture();
    await controller.reportStatus({ fault: 'slow_link' });

    const response = await tapDoor(manager, door);

    expect([response.body.code, controller.commands]).toEqual(['door_offline', []]);
  });

  it('sends the door’s release time', async () => {
    const { manager, door, controller } = await createFixture({ pulseDurationMs: 500 });

    await tapDoor(manager, door).expect(200);

    expect(controller.commands).toMatchObject([{ pulseDurationMs: 500 }]);
  });

  it('opens a door whose controller reports no version', async () => {
    const { manager, door, controller, getStatus } = await createFixture();
    await controller.reportStatus({ version: undefined });

    await tapDoor(manager, door).expect(200);

    expect(await getStatus()).toMatchObject({ version: null, canEnforceRules: false });
  });
});

describe('rules', () => {
  it('are left out of the reply to a controller that has them', async () => {
    const { controller } = await createFixture();
    const { digest } = (await controller.sendHeartbeat()).data.rules;

    const reply = await controller.reportStatus({ rulesDigest: digest });

    expect(reply.data.rules).toBeNull();
  });

  it('stop exempting a manager from a lockdown when their role changes', async () => {
    const { community, manager, controller, lockDown } = await createFixture();
    const { membershipId } = await createManager(community);
    await Promise.all([waitForEvent(controller.socket, 'rules:changed'), lockDown()]);
    const announcement = waitForEvent(controller.socket, 'rules:changed');

    await manager.patch(`${community.path}/memberships/${membershipId}`, { role: 'concierge' });

    await announcement;
    expect((await controller.sendHeartbeat()).data.rules.restrictions).toMatchObject([
      { code: 'locked_down', exemptMembershipIds: [manager.membershipId] },
    ]);
  });

  it('count as received only once the controller has acknowledged their version', async () => {
    const { controller, getStatus, lockDown } = await createFixture();
    await controller.reportStatus({ rulesVersion: 0 });
    await Promise.all([waitForEvent(controller.socket, 'rules:changed'), lockDown()]);

    const { rulesVersion } = (await controller.sendHeartbeat()).data.rules;
    expect((await getStatus()).hasCurrentRules).toBe(false);
    await controller.reportStatus({ rulesVersion });

    expect((await getStatus()).hasCurrentRules).toBe(true);
  });
});

describe('the access log', () => {
  it('holds a hold event once, at its own time, however often it is sent', async () => {
    const { controller, listEvents } = await createFixture();
    const fields = { method: 'hold_start', relayStatus: 'pulsed', at: '2024-05-01T08:30:00.000Z' };
    const event = { eventId: randomUUID(), ...fields };

    await controller.socket.emitWithAck('door:hold', event);
    await controller.socket.emitWithAck('door:hold', event);

    expect(await listEvents()).toMatchObject([fields]);
  });

  it('says whether the door moved after a release', async () => {
    const { manager, door, controller, listEvents } = await createFixture();
    const { body: event } = await tapDoor(manager, door);

    await controller.reportMovement(event.id, 'stayed_closed');

    expect(await listEvents()).toMatchObject([{ doorMovement: 'stayed_closed' }]);
  });

  it('ignores a movement from another door’s controller', async () => {
    const { manager, door, listEvents } = await createFixture();
    const { body: event } = await tapDoor(manager, door);

    await (await createFixture()).controller.reportMovement(event.id, 'opened');

    expect(await listEvents()).toMatchObject([{ doorMovement: null }]);
  });
});
