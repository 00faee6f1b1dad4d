import { describe, expect, it } from 'vitest';
import { createGuestFixture } from '../../access/keys/guest-fixture';
import { setUpTestApi } from '../../support/set-up-test-api';
import { enterPin } from '../../support/test-kiosks';
import { connectSocket } from '../../support/test-sockets';

const api = await setUpTestApi();

async function enterWrongPins({ kiosk, key }, count) {
  api.clock.setTime(new Date());
  const wrongPin = key.pin === '00000000' ? '11111111' : '00000000';
  for (let index = 0; index < count; index++) await enterPin(kiosk, wrongPin);
}

function listEntryPhotos({ community, kiosk, key, listItems }) {
  const query = `kioskId=${kiosk.id}&from=${key.startsAt}&to=${key.endsAt}`;
  return listItems(community.manager, `entry-photos?${query}`);
}

async function listUnseenAlerts({ community: { manager, path } }) {
  return (await manager.get(`${path}/overview/attention`)).body.pinAlerts;
}

it('a wrong PIN leaves a photo', async () => {
  const fixture = await createGuestFixture(api);

  await enterWrongPins(fixture, 1);

  expect(await listEntryPhotos(fixture)).toMatchObject([
    { isWrongPin: true, openedDoor: false, unit: null, photoUrl: expect.any(String) },
  ]);
});

it('a PIN that is refused unchecked leaves no photo', async () => {
  const fixture = await createGuestFixture(api);

  await enterWrongPins(fixture, 7);

  expect(await listEntryPhotos(fixture)).toHaveLength(5);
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
    const alert = new Promise((resolve) => socket.once('pins:alert', resolve));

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

    await listEntryPhotos(fixture);

    expect(await listUnseenAlerts(fixture)).toEqual([]);
  });
});
