import { describe, expect, it } from 'vitest';
import { createGuestFixture } from '../../access/keys/guest-fixture';
import { issueKey } from '../../support/key-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createPairedKiosk, enterPin, placeCall } from '../../support/test-kiosks';
import { connectSocket, waitForEvent } from '../../support/test-sockets';

const api = await setUpTestApi();

/** Freezes the clock, so that no pause ends by itself. */
function enterWrongPins({ kiosk, key }, count) {
  api.clock.setTime(api.clock.getNow());
  const wrongPin = key.pin === '00000000' ? '11111111' : '00000000';
  return Promise.all(Array.from({ length: count }, () => enterPin(kiosk, wrongPin)));
}

async function listUnseenAlerts({ community: { manager, path } }) {
  return (await manager.get(`${path}/overview/attention`)).body.pinAlerts;
}

it('a wrong PIN leaves a photo', async () => {
  const fixture = await createGuestFixture(api);

  await enterWrongPins(fixture, 1);

  expect(await fixture.listEntryPhotos()).toMatchObject([
    { isWrongPin: true, openedDoor: false, unit: null, photoUrl: expect.any(String) },
  ]);
});

it('a PIN that is refused unchecked leaves no photo', async () => {
  const fixture = await createGuestFixture(api);

  await enterWrongPins(fixture, 7);

  expect(await fixture.listEntryPhotos()).toHaveLength(5);
});

describe('guesses', () => {
  it('are checked only five at a time', async () => {
    const fixture = await createGuestFixture(api);

    const responses = await enterWrongPins(fixture, 12);

    expect(responses.filter((response) => response.status === 403)).toHaveLength(5);
  });

  it('are then checked once every 20 seconds', async () => {
    const fixture = await createGuestFixture(api);
    await enterWrongPins(fixture, 5);
    api.clock.advanceBy({ seconds: 20 });

    const responses = await enterWrongPins(fixture, 3);

    expect(responses.map((response) => response.status).sort()).toEqual([403, 429, 429]);
  });

  it.each([
    [19, 429],
    [20, 204],
  ])('give a valid PIN after %i seconds the status %i', async (seconds, expectedStatus) => {
    const fixture = await createGuestFixture(api);
    await enterWrongPins(fixture, 12);

    api.clock.advanceBy({ seconds });

    expect((await enterPin(fixture.kiosk, fixture.key.pin)).status).toBe(expectedStatus);
  });

  it('exclude the PIN of an ended key', async () => {
    const { resident, kiosk, key, gate } = await createGuestFixture(api);
    await resident.post(`${key.path}/revoke`).expect(200);
    for (let index = 0; index < 6; index++) await enterPin(kiosk, key.pin).expect(403);

    expect((await enterPin(kiosk, (await issueKey(resident, [gate.door])).pin)).status).toBe(204);
  });

  it('do not block calls', async () => {
    const fixture = await createGuestFixture(api);

    await enterWrongPins(fixture, 20);

    expect((await placeCall(fixture.kiosk, fixture.resident.unit.id)).status).toBe(201);
  });

  it('do not block another kiosk', async () => {
    const fixture = await createGuestFixture(api);
    const lobbyKiosk = await createPairedKiosk(fixture.community.manager, fixture.lobby.door);

    await enterWrongPins(fixture, 6);

    expect((await enterPin(lobbyKiosk, fixture.key.pin)).status).toBe(204);
  });

  it.each([
    [4, []],
    [12, [{ type: 'pin_failures', title: 'Wrong PINs at Front gate' }]],
  ])('after %i give managers the alerts %j', async (count, expectedAlerts) => {
    const fixture = await createGuestFixture(api);

    await enterWrongPins(fixture, count);

    expect(await fixture.listItems(fixture.community.manager, 'notifications')).toMatchObject(
      expectedAlerts,
    );
  });
});

describe('the alert', () => {
  it('is emailed with a link to the photos', async () => {
    const fixture = await createGuestFixture(api);
    const { manager } = fixture.community;
    await enterWrongPins(fixture, 5);

    await api.runDueJobs();

    const [, query] = api.outbox.findLastMessage(manager.email).text.split('/manage/entry-photos');
    expect(await fixture.listItems(manager, `entry-photos${query}`)).toHaveLength(5);
  });

  it('is not emailed to a manager who muted it', async () => {
    const fixture = await createGuestFixture(api);
    const { manager } = fixture.community;
    await manager.patch('/notification-settings', { type: 'pin_failures', isEnabled: false });
    await enterWrongPins(fixture, 5);

    await api.runDueJobs();

    expect(api.outbox.messages.filter(({ to }) => to === manager.email)).toEqual([]);
  });

  it('reaches a manager’s socket', async () => {
    const fixture = await createGuestFixture(api);
    const socket = await connectSocket(fixture.community.manager);
    const alert = waitForEvent(socket, 'pins:alert');

    await enterWrongPins(fixture, 5);

    expect(await alert).toMatchObject({ kioskId: fixture.kiosk.id });
  });

  it('needs attention', async () => {
    const fixture = await createGuestFixture(api);

    await enterWrongPins(fixture, 5);

    expect(await listUnseenAlerts(fixture)).toMatchObject([{ kioskName: 'Front gate' }]);
  });

  it('needs no attention once its photos have been recalled', async () => {
    const fixture = await createGuestFixture(api);
    await enterWrongPins(fixture, 5);

    await fixture.listEntryPhotos();

    expect(await listUnseenAlerts(fixture)).toEqual([]);
  });
});
