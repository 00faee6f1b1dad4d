import { setUpTestApi } from '@foyer/api/test/set-up-test-api';
import { collectEvents, connectSocket } from '@foyer/api/test/test-sockets';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createControlledDoor } from './support/controlled-door';

const api = await setUpTestApi();

async function createDoorWithUnreportedPulse() {
  const door = await createControlledDoor(api);
  door.proxy.link.pauseToApi();
  await door.requestUnlock();
  return door;
}

describe('an unconfirmed access event', () => {
  it("is corrected by a late report, which reaches the user's devices", async () => {
    const door = await createDoorWithUnreportedPulse();
    const phone = await connectSocket(door.resident);
    onTestFinished(() => void phone.close());
    const doorResults = collectEvents(phone, 'door:result');

    door.proxy.link.resumeToApi();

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

  it('becomes not_pulsed when a reconnected controller never received the command', async () => {
    const door = await createControlledDoor(api);
    door.proxy.link.pauseToController();
    await door.requestUnlock();

    await door.reconnectController();

    expect(await door.listEvents()).toMatchObject([{ relayStatus: 'not_pulsed' }]);
  });

  it('stays unconfirmed after a reconnect when the relay never answered', async () => {
    const door = await createControlledDoor(api);
    door.relay.mode = 'stall';
    door.proxy.link.pauseToApi();
    await door.requestUnlock();

    await door.reconnectController();

    expect(await door.listEvents()).toMatchObject([{ relayStatus: 'unconfirmed' }]);
  });
});
