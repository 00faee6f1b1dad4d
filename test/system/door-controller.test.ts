import { createMember } from '@foyer/api/test/factories';
import { setUpTestApi } from '@foyer/api/test/set-up-test-api';
import { ShellyRelay } from '@foyer/door-controller/relay/shelly-relay';
import { startMockShelly } from '@foyer/door-controller/test/start-mock-shelly';
import { describe, expect, it } from 'vitest';
import { createControlledDoor } from './support/controlled-door';

const api = await setUpTestApi();

function getInstant(offsetMs) {
  return new Date(Date.now() + offsetMs).toISOString();
}

async function listMethods(door) {
  return (await door.listEvents()).map(({ method }) => method);
}

describe('Bluetooth at an offline controller', () => {
  it.each([
    ['closed', ['door_closed', 'pulsed', 'pulsed']],
    ['locked_down', ['locked_down', 'locked_down', 'pulsed']],
  ])(
    'of a %s door answers a resident, a technician and a manager with %j',
    async (mode, expectedResults) => {
      const door = await createControlledDoor(api);
      const technician = await createMember(door.community, 'technician');
      await door.setMode({ mode });
      await door.disconnectController();

      const results = await Promise.all(
        [door.resident, technician, door.community.manager].map(door.unlockOverBle),
      );

      expect(results).toEqual(expectedResults);
    },
  );
});

describe('a lockdown', () => {
  it('counts as received only once an offline controller has returned', async () => {
    const door = await createControlledDoor(api);
    await door.disconnectController();

    await door.requestMode({ mode: 'locked_down' });

    expect(await door.getControllerStatus()).toMatchObject({ hasCurrentRules: false });
    await door.reconnectController();
    expect(await door.getControllerStatus()).toMatchObject({ hasCurrentRules: true });
  });

  it('ends a hold, whose start and end are in the access log', async () => {
    const door = await createControlledDoor(api, { isContinuousDuty: true });
    await door.setMode({ mode: 'held_open', endsAt: getInstant(3_600_000) });
    await expect.poll(() => door.relay.isOpen).toBe(true);

    await door.setMode({ mode: 'locked_down' });

    await expect.poll(() => listMethods(door)).toEqual(['hold_end', 'hold_start']);
    expect(door.relay.isOpen).toBe(false);
  });
});

describe('a door sensor', () => {
  it('shows the door open, and the access log that it moved', async () => {
    const door = await createControlledDoor(api, { hasSensor: true, pulseDurationMs: 30_000 });
    await expect.poll(door.getControllerStatus).toMatchObject({ sensorState: 'closed' });
    await door.requestUnlock();

    door.relay.isInputClosed = false;

    await expect.poll(door.getControllerStatus).toMatchObject({ sensorState: 'open' });
    await expect.poll(door.listEvents).toMatchObject([{ doorMovement: 'opened' }]);
  });
});

describe('a hung relay', () => {
  it('gives its door a fault until it answers again, without a pulse', async () => {
    const shelly = await startMockShelly();
    shelly.isHung = true;

    const door = await createControlledDoor(api, {}, new ShellyRelay({ url: shelly.url }));

    await expect.poll(door.getControllerStatus).toMatchObject({ fault: 'relay_unresponsive' });
    shelly.isHung = false;
    await expect.poll(door.getControllerStatus).toMatchObject({ online: true, fault: null });
    expect(shelly.acceptedFrames).toEqual([]);
  });
});
