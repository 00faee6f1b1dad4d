import { describe, expect, it } from 'vitest';
import { createBackup } from '../../support/backups';
import { findTablesContaining } from '../../support/database-search';
import { createMember, createResident, createTestCommunity } from '../../support/factories';
import { createOnlineDoor } from '../../support/fake-door-controller';
import { createPersonalPin, getPinPath } from '../../support/key-factories';
import {
  addResident,
  getFutureInstant,
  listNotifications,
  moveOut,
} from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createPairedKiosk, enterPin } from '../../support/test-kiosks';

const api = await setUpTestApi();

async function createPinFixture(doorInput = {}) {
  const community = await createTestCommunity(api);
  const resident = await createResident(community);
  const { door } = await createOnlineDoor(community, { name: 'Gate', ...doorInput });
  const kiosk = await createPairedKiosk(community.manager, door);
  return {
    community,
    manager: community.manager,
    resident,
    kiosk,
    pinPath: getPinPath(community, resident),
  };
}

describe('a personal PIN', () => {
  it('is off until it is created', async () => {
    const { resident, pinPath } = await createPinFixture();

    expect((await resident.get(pinPath)).body).toEqual({ createdAt: null, doorNames: ['Gate'] });
  });

  it('has 8 digits', async () => {
    const { community, resident } = await createPinFixture();

    expect(await createPersonalPin(community, resident)).toMatch(/^\d{8}$/);
  });

  it('is in no table', async () => {
    const { community, resident, manager, kiosk } = await createPinFixture();
    const pin = await createPersonalPin(community, resident, manager);

    await enterPin(kiosk, pin).expect(204);

    expect(await findTablesContaining(api, [pin])).toEqual([]);
  });

  it('opens the door and shows in its owner’s activity', async () => {
    const { community, resident, kiosk } = await createPinFixture();

    await enterPin(kiosk, await createPersonalPin(community, resident)).expect(204);

    expect((await resident.get(`${community.path}/activity`)).body.items).toMatchObject([
      { kind: 'pin', locationName: 'Gate' },
    ]);
  });

  it('leaves an entry photo', async () => {
    const { community, resident, manager, kiosk } = await createPinFixture();
    await enterPin(kiosk, await createPersonalPin(community, resident)).expect(204);

    const response = await manager.get(`${community.path}/entry-photos`).query({
      kioskId: kiosk.id,
      from: getFutureInstant(api, -60),
      to: getFutureInstant(api, 60),
    });

    expect(response.body.items).toMatchObject([{ openedDoor: true, photoUrl: expect.any(String) }]);
  });

  it('opens no door that its owner may not open', async () => {
    const { community, resident, kiosk } = await createPinFixture({ audience: 'managers' });

    const response = await enterPin(kiosk, await createPersonalPin(community, resident));

    expect(response.body.code).toBe('invalid_pin');
  });

  it('opens no door of another community', async () => {
    const { community, resident } = await createPinFixture();
    const { kiosk } = await createPinFixture();

    const response = await enterPin(kiosk, await createPersonalPin(community, resident));

    expect(response.body.code).toBe('invalid_pin');
  });

  it('serves a member of staff without a unit', async () => {
    const { community, kiosk } = await createPinFixture();
    const technician = await createMember(community, 'technician');

    expect((await enterPin(kiosk, await createPersonalPin(community, technician))).status).toBe(
      204,
    );
  });

  it('serves a resident without an account', async () => {
    const { community, resident, manager, kiosk } = await createPinFixture();
    const child = await addResident(community, resident.unit, { displayName: 'Leo Silva' });
    const { body: membership } = await manager.post(`${child.path}/membership`, {});

    const pin = await createPersonalPin(community, { membershipId: membership.id }, manager);

    expect((await enterPin(kiosk, pin)).status).toBe(204);
  });

  it('is one of two that are created concurrently', async () => {
    const { community, resident, manager, kiosk } = await createPinFixture();
    const pins = await Promise.all(
      [resident, manager].map((creator) => createPersonalPin(community, resident, creator)),
    );

    const responses = await Promise.all(pins.map((pin) => enterPin(kiosk, pin)));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 403]);
  });
});

describe.each([
  ['replaced', ({ resident, pinPath }) => resident.post(pinPath).expect(201)],
  ['removed', ({ resident, pinPath }) => resident.delete(pinPath).expect(204)],
  ['ended by a move-out', ({ community, resident }) => moveOut(community, resident)],
  ['ended by deleting the account', ({ resident }) => resident.delete('/users/me').expect(204)],
])('a PIN that was %s', (_title, endPin) => {
  it('is refused six times without counting as a guess', async () => {
    const fixture = await createPinFixture();
    const pin = await createPersonalPin(fixture.community, fixture.resident);
    await endPin(fixture);

    const responses = await Promise.all(
      Array.from({ length: 6 }, () => enterPin(fixture.kiosk, pin)),
    );

    expect(new Set(responses.map(({ body }) => body.code))).toEqual(new Set(['invalid_pin']));
  });

  it('stays ended after a restore', async () => {
    const fixture = await createPinFixture();
    const pin = await createPersonalPin(fixture.community, fixture.resident);
    const backup = await createBackup(api);
    await endPin(fixture);

    await backup.restoreAndRecover();

    expect((await enterPin(fixture.kiosk, pin)).body.code).toBe('invalid_pin');
  });
});

describe('another member’s PIN', () => {
  async function changePinAsManager() {
    const fixture = await createPinFixture();
    for (const method of ['post', 'post', 'delete']) {
      api.clock.advanceBy({ seconds: 1 });
      await fixture.manager.sendRequest(method, fixture.pinPath);
    }
    return fixture;
  }

  it('is changed by a manager with a notification each time', async () => {
    const { community, resident } = await changePinAsManager();

    expect(await listNotifications(community, resident)).toMatchObject([
      { title: 'A manager removed your personal PIN' },
      { title: 'A manager replaced your personal PIN' },
      { title: 'A manager made you a personal PIN' },
    ]);
  });

  it('is changed by a manager with an audit record each time', async () => {
    const { community, manager } = await changePinAsManager();

    const response = await manager.get(`${community.path}/audit-events?limit=3`);

    expect(response.body.items).toMatchObject([
      { action: 'personal_pin.removed', subjectName: 'Ana Silva' },
      { action: 'personal_pin.replaced' },
      { action: 'personal_pin.created' },
    ]);
  });

  it.each(['resident', 'concierge', 'technician'])('is refused to a %s', async (role) => {
    const { community, resident, pinPath } = await createPinFixture();
    const member = await createMember(community, role, { unit: resident.unit });

    const responses = await Promise.all([
      member.get(pinPath),
      member.post(pinPath),
      member.delete(pinPath),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
  });

  it('is not found by the manager of another community', async () => {
    const { resident } = await createPinFixture();
    const otherCommunity = await createTestCommunity(api);

    const response = await otherCommunity.manager.post(getPinPath(otherCommunity, resident));

    expect(response.status).toBe(404);
  });
});
