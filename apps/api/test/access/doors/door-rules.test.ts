import { WEEKDAYS } from '@foyer/contracts/weekly-hours';
import { beforeEach, describe, expect, it } from 'vitest';
import { createDoor, createResident, createTestCommunity } from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { issueKey, requestKey, unlockWithKey } from '../../support/key-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createPairedKiosk, enterPin } from '../../support/test-kiosks';

const api = await setUpTestApi();

const NOW = '2030-06-04T04:00:00-07:00';
const IN_ONE_HOUR = '2030-06-04T05:00:00-07:00';
const KEY_WINDOW = { startsAt: NOW, endsAt: IN_ONE_HOUR };
const DAY_HOURS = [{ weekdays: WEEKDAYS, startTime: '06:00', endTime: '22:00' }];
const NIGHT_HOURS = [{ weekdays: WEEKDAYS, startTime: '22:00', endTime: '06:00' }];

beforeEach(() => api.clock.setTime(NOW));

async function createFixture(input) {
  const community = await createTestCommunity(api);
  const { manager, path } = community;
  const { door, controller } = await createOnlineDoor(community, input);
  return {
    community,
    manager,
    path,
    door,
    controller,
    resident: await createResident(community),
    updateDoor: (changes) => manager.patch(`${path}/doors/${door.id}`, changes),
    setMode: (body) => manager.put(`${path}/doors/${door.id}/mode`, body),
    listModes: async () => (await manager.get(`${path}/doors`)).body.items.map(({ mode }) => mode),
  };
}

describe('outside opening hours', () => {
  it('a resident learns when the door opens', async () => {
    const { resident, door } = await createFixture({ openingHours: DAY_HOURS });

    expect((await tapDoor(resident, door)).body).toEqual({
      code: 'outside_opening_hours',
      reason: 'Closed until 6:00 AM',
    });
  });

  it('a key’s page says so before the tap', async () => {
    const { resident, door } = await createFixture({ openingHours: DAY_HOURS });
    const key = await issueKey(resident, [door], KEY_WINDOW);

    expect((await key.holder.get('/key')).body.doors).toMatchObject([
      { closedReason: 'Closed until 6:00 AM' },
    ]);
  });

  it('removing the hours opens the door', async () => {
    const { resident, door, updateDoor } = await createFixture({ openingHours: DAY_HOURS });

    await updateDoor({ openingHours: null });

    await tapDoor(resident, door).expect(200);
  });
});

describe('a closure', () => {
  it('shows its note to a resident', async () => {
    const { resident, door, setMode } = await createFixture();

    await setMode({ mode: 'closed', endsAt: IN_ONE_HOUR, note: 'Wet paint' });

    expect((await tapDoor(resident, door)).body).toEqual({
      code: 'door_closed',
      reason: 'Closed until 5:00 AM. Wet paint',
    });
  });

  it('ends by itself', async () => {
    const { setMode, listModes } = await createFixture();
    await setMode({ mode: 'closed', endsAt: IN_ONE_HOUR }).expect(200);

    api.clock.setTime(IN_ONE_HOUR);

    expect(await listModes()).toEqual(['normal']);
  });
});

describe('a door that is not shareable', () => {
  it('is refused on a new key', async () => {
    const { resident, door } = await createFixture({ isShareable: false });

    expect((await requestKey(resident, [door], KEY_WINDOW)).body.code).toBe('door_not_shareable');
  });

  it('leaves keys that were already shared', async () => {
    const { resident, door, updateDoor } = await createFixture();
    const key = await issueKey(resident, [door], KEY_WINDOW);

    await updateDoor({ isShareable: false });

    expect((await unlockWithKey(key, door)).body.code).toBe('door_not_allowed');
    expect((await key.holder.get('/key')).body.doors).toEqual([]);
  });
});

describe('the release time', () => {
  it.each([
    [200, 5000],
    [30_000, 30_000],
  ])(
    'of %i ms is sent to the controller and shown for %i ms',
    async (pulseDurationMs, expectedMs) => {
      const { resident, door, controller } = await createFixture({ pulseDurationMs });

      expect((await tapDoor(resident, door)).body.openDurationMs).toBe(expectedMs);
      expect(controller.commands).toMatchObject([{ pulseDurationMs }]);
    },
  );

  it.each([199, 30_001])('cannot be %i ms', async (pulseDurationMs) => {
    const { updateDoor } = await createFixture();

    expect((await updateDoor({ pulseDurationMs })).body.fieldErrors).toEqual({
      pulseDurationMs: 'Enter a time from 0.2 to 30 seconds',
    });
  });
});

describe('a hold', () => {
  const hold = { mode: 'held_open', endsAt: IN_ONE_HOUR };

  it('needs a lock that is rated for continuous duty', async () => {
    const { setMode, updateDoor } = await createFixture();

    expect((await setMode(hold)).body.code).toBe('not_continuous_duty');
    expect((await updateDoor({ holdOpenHours: DAY_HOURS })).body.code).toBe('not_continuous_duty');
  });

  it.each([undefined, NOW, '2030-06-05T04:00:01-07:00'])('cannot end at %s', async (endsAt) => {
    const { setMode } = await createFixture({ isContinuousDuty: true });

    expect((await setMode({ ...hold, endsAt })).body.fieldErrors).toHaveProperty('endsAt');
  });

  it('ends when the lock loses its rating', async () => {
    const { setMode, updateDoor } = await createFixture({ isContinuousDuty: true });
    await setMode(hold).expect(200);

    expect((await updateDoor({ isContinuousDuty: false })).body.mode).toBe('normal');
  });

  it('on a schedule can be ended for the current period only', async () => {
    const { setMode, listModes } = await createFixture({
      isContinuousDuty: true,
      holdOpenHours: NIGHT_HOURS,
    });

    expect((await setMode({ mode: 'normal' })).body.mode).toBe('normal');
    api.clock.advanceBy({ days: 1 });
    expect(await listModes()).toEqual(['held_open']);
  });
});

describe('a lockdown', () => {
  it('of all doors reaches every door', async () => {
    const { community, manager, path, listModes } = await createFixture();
    await createDoor(community);

    await manager.put(`${path}/lockdown`, {});

    expect(await listModes()).toEqual(['locked_down', 'locked_down']);
  });

  it('of all doors includes a door that is added meanwhile', async () => {
    const { manager, path } = await createFixture();
    await manager.put(`${path}/lockdown`, {}).expect(200);

    const response = await manager.post(`${path}/doors`, { name: 'Side gate' });

    expect(response.body.mode).toBe('locked_down');
  });

  it('of one door among others does not include a door that is added meanwhile', async () => {
    const { community, manager, path, setMode } = await createFixture();
    await createDoor(community);
    await setMode({ mode: 'locked_down' }).expect(200);

    const response = await manager.post(`${path}/doors`, { name: 'Side gate' });

    expect(response.body.mode).toBe('normal');
  });

  it.each([
    ['held_open', 'normal'],
    ['closed', 'closed'],
  ])('leaves a door that was %s as %s when it ends', async (mode, expectedMode) => {
    const { manager, path, setMode, listModes } = await createFixture({ isContinuousDuty: true });
    await setMode({ mode, endsAt: IN_ONE_HOUR }).expect(200);
    await manager.put(`${path}/lockdown`, {}).expect(200);

    await manager.delete(`${path}/lockdown`);

    expect(await listModes()).toEqual([expectedMode]);
  });

  it('can be ended for one door', async () => {
    const { community, manager, path, door, listModes } = await createFixture();
    await createDoor(community);
    await manager.put(`${path}/lockdown`, {});

    await manager.delete(`${path}/doors/${door.id}/lockdown`);

    expect(await listModes()).toEqual(['normal', 'locked_down']);
  });

  it('is not ended by someone who meant to end a hold', async () => {
    const { setMode } = await createFixture();
    await setMode({ mode: 'locked_down' });

    expect((await setMode({ mode: 'normal', expectedMode: 'held_open' })).body.code).toBe(
      'mode_changed',
    );
  });

  it.each(['held_open', 'closed'])('is not ended by the mode %s', async (mode) => {
    const { setMode } = await createFixture({ isContinuousDuty: true });
    await setMode({ mode: 'locked_down' });

    expect((await setMode({ mode, endsAt: IN_ONE_HOUR })).body.code).toBe('locked_down');
  });

  it('shows its note on the kiosk', async () => {
    const { manager, door, setMode } = await createFixture();
    const kiosk = await createPairedKiosk(manager, door);

    await setMode({ mode: 'locked_down', note: 'Police on site' });

    expect((await kiosk.get('/kiosk/door-notice')).body.notice).toBe('Locked down. Police on site');
  });

  it('stops a valid PIN', async () => {
    const { manager, resident, door, setMode } = await createFixture();
    const kiosk = await createPairedKiosk(manager, door);
    const key = await issueKey(resident, [door], KEY_WINDOW);

    await setMode({ mode: 'locked_down' });

    expect((await enterPin(kiosk, key.pin)).body.code).toBe('locked_down');
  });
});

describe('a controller that cannot enforce rules', () => {
  async function createOutdatedFixture() {
    const fixture = await createFixture({ isContinuousDuty: true });
    await fixture.controller.reportStatus({ version: undefined });
    return fixture;
  }

  it.each([
    { openingHours: DAY_HOURS },
    { holdOpenHours: DAY_HOURS },
    { pulseDurationMs: 500 },
    { hasSensor: true },
  ])('prevents the setting %j', async (changes) => {
    const { updateDoor } = await createOutdatedFixture();

    expect((await updateDoor(changes)).body.code).toBe('controller_outdated');
  });

  it.each([
    ['held_open', 409],
    ['closed', 409],
    ['locked_down', 200],
  ])('gives the mode %s the status %i', async (mode, expectedStatus) => {
    const { setMode } = await createOutdatedFixture();

    await setMode({ mode, endsAt: IN_ONE_HOUR }).expect(expectedStatus);
  });
});

it('lists doors in the chosen order, and a new door last', async () => {
  const { community, manager, path, resident } = await createFixture();
  const gym = await createDoor(community, { name: 'Gym' });

  await manager.put(`${path}/doors/order`, { doorIds: [gym.id] });
  await createDoor(community, { name: 'Pool' });

  const { items } = (await resident.get(`${path}/doors`)).body;
  expect(items.map(({ name }) => name)).toEqual(['Gym', 'Main entrance', 'Pool']);
});
