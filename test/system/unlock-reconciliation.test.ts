import { AccessEventsService } from '@foyer/api/access/access-events/access-events.service';
import { setUpTestApi } from '@foyer/api/test/set-up-test-api';
import { collectEvents, connectSocket } from '@foyer/api/test/test-sockets';
import { DOOR_CONTROLLER_NAMESPACE } from '@foyer/contracts/door-controllers';
import { readPairing } from '@foyer/door-controller/state/pairing-file';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createControlledDoor } from './support/controlled-door';

const api = await setUpTestApi();

async function createDoorWithUnreportedPulse() {
  const door = await createControlledDoor(api);
  door.proxy.link.pauseToServer();
  await door.requestUnlock();
  return door;
}

describe('an unconfirmed access event', () => {
  it("is corrected by a late report, which reaches the user's devices", async () => {
    const door = await createDoorWithUnreportedPulse();
    const phone = await connectSocket(door.resident);
    onTestFinished(() => void phone.close());
    const doorResults = collectEvents(phone, 'door:result');

    door.proxy.link.resumeToServer();

    await expect.poll(() => doorResults.at(-1)).toMatchObject({ relayStatus: 'pulsed' });
    expect(await door.listEvents()).toMatchObject([{ relayStatus: 'pulsed' }]);
  });

  it('becomes pulsed when a lost report is repeated after a reconnect', async () => {
    const door = await createDoorWithUnreportedPulse();

    await door.reconnectController();

    expect(await door.listEvents()).toMatchObject([{ relayStatus: 'pulsed' }]);
  });

  it('becomes pulsed when a lost report is repeated after a restart', async () => {
    const door = await createDoorWithUnreportedPulse();

    await door.restartController();

    expect(await door.listEvents()).toMatchObject([{ relayStatus: 'pulsed' }]);
  });

  it('becomes pulsed when a lost report is repeated under a new pairing', async () => {
    const door = await createDoorWithUnreportedPulse();
    await door.revokeController();

    await door.restartController();

    expect(await door.listEvents()).toMatchObject([{ relayStatus: 'pulsed' }]);
  });

  it('becomes not_pulsed when a reconnected controller never received the command', async () => {
    const door = await createControlledDoor(api);
    door.proxy.link.pauseToClient();
    await door.requestUnlock();

    await door.reconnectController();

    expect(await door.listEvents()).toMatchObject([{ relayStatus: 'not_pulsed' }]);
  });

  it('stays unconfirmed after a reconnect when the relay never answered', async () => {
    const door = await createControlledDoor(api);
    door.relay.mode = 'stall';
    door.proxy.link.pauseToServer();
    await door.requestUnlock();

    await door.reconnectController();

    expect(await door.listEvents()).toMatchObject([{ relayStatus: 'unconfirmed' }]);
  });
});

describe('a reconnecting controller', () => {
  it('has its previous socket closed, whose delayed heartbeat would misroute commands', async () => {
    const door = await createControlledDoor(api);
    const pairing = await readPairing(door.stateDirectory);
    const previousSocket = await connectSocket(
      { origin: api.url, token: pairing?.token },
      DOOR_CONTROLLER_NAMESPACE,
    );
    onTestFinished(() => void previousSocket.close());

    await door.restartController();

    await expect.poll(() => previousSocket.connected).toBe(false);
  });

  it('opens its door although settling a lost command fails', async () => {
    const door = await createControlledDoor(api);
    const settleSpy = vi
      .spyOn(api.app.get(AccessEventsService), 'settleLostCommands')
      .mockRejectedValue(new Error('Injected failure'));
    onTestFinished(() => settleSpy.mockRestore());
    await door.reconnectController();

    const response = await door.requestUnlock();

    expect(response.ok).toBe(true);
  });
});
