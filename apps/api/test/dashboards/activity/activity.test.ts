import { expect, it } from 'vitest';
import { createGuestFixture } from '../../access/keys/guest-fixture';
import { createResident } from '../../support/factories';
import { tapDoor } from '../../support/fake-door-controller';
import { unlockWithKey } from '../../support/key-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { enterPin, placeCall } from '../../support/test-kiosks';

const api = await setUpTestApi();

/** A second apart: the resident's tap, a call, a guest's PIN and the guest's link. */
async function createActivity({ resident, key, kiosk, gate, lobby }) {
  await tapDoor(resident, gate.door).expect(200);
  api.clock.advanceBy({ seconds: 1 });
  await placeCall(kiosk, resident.unit.id).expect(201);
  api.clock.advanceBy({ seconds: 1 });
  await enterPin(kiosk, key.pin).expect(204);
  api.clock.advanceBy({ seconds: 1 });
  await unlockWithKey(key, lobby.door).expect(200);
}

it('lists entries, guests and calls, newest first', async () => {
  const fixture = await createGuestFixture(api);

  await createActivity(fixture);

  expect(await fixture.listItems(fixture.resident, 'activity')).toMatchObject([
    { kind: 'key_link', locationName: 'Lobby', holderName: 'Jordan Lee' },
    { kind: 'key_pin', locationName: 'Gate', holderName: 'Jordan Lee' },
    { kind: 'call', locationName: 'Front gate', callState: 'ringing', openedDoor: false },
    { kind: 'tap', locationName: 'Gate', holderName: null },
  ]);
});

it('continues both entries and calls on the next page', async () => {
  const fixture = await createGuestFixture(api);
  await createActivity(fixture);
  const { body } = await fixture.resident.get(`${fixture.community.path}/activity?limit=2`);

  const items = await fixture.listItems(fixture.resident, `activity?cursor=${body.nextCursor}`);

  expect(items).toMatchObject([{ kind: 'call' }, { kind: 'tap' }]);
});

it('shows a housemate only the unit’s calls', async () => {
  const fixture = await createGuestFixture(api);
  const housemate = await createResident(fixture.community, { unit: fixture.resident.unit });

  await createActivity(fixture);

  expect(await fixture.listItems(housemate, 'activity')).toMatchObject([{ kind: 'call' }]);
});

it('shows nothing from before the member moved in', async () => {
  const fixture = await createGuestFixture(api);
  await createActivity(fixture);

  const newResident = await createResident(fixture.community, { unit: fixture.resident.unit });

  expect(await fixture.listItems(newResident, 'activity')).toEqual([]);
});

it('omits an attempt whose relay did not pulse', async () => {
  const { resident, gate, listItems } = await createGuestFixture(api);
  gate.controller.reportedStatus = 'not_pulsed';

  await tapDoor(resident, gate.door).expect(503);

  expect(await listItems(resident, 'activity')).toEqual([]);
});
