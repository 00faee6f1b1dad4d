import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { PinsService } from '#access/pins/pins.service';
import { createPersonalPin, issueKey, unlockWithKey } from '../../support/key-factories';
import { sendBeforeCommit } from '../../support/races';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createPairedKiosk, enterPin } from '../../support/test-kiosks';
import { createGuestFixture } from './guest-fixture';

const api = await setUpTestApi();

const PIN_DENIAL = { code: 'invalid_pin', reason: 'That PIN doesn’t open this door right now' };

describe('issuing', () => {
  it('gives a key with a kiosk’s door 8 digits', async () => {
    const { key } = await createGuestFixture(api);

    expect(key.pin).toMatch(/^\d{8}$/);
  });

  it('gives a key without a kiosk’s door no PIN', async () => {
    const { resident, lobby } = await createGuestFixture(api);

    expect((await issueKey(resident, [lobby.door])).pin).toBeNull();
  });

  it('gives a key a working PIN when one of its doors gets a kiosk', async () => {
    const { community, resident, lobby } = await createGuestFixture(api);
    const key = await issueKey(resident, [lobby.door]);

    const kiosk = await createPairedKiosk(community.manager, lobby.door);

    const { pin } = (await resident.get(`${community.path}/keys/${key.id}`)).body;
    expect((await enterPin(kiosk, pin)).status).toBe(204);
  });

  it('keeps a key’s PIN when another of its doors gets a kiosk', async () => {
    const { community, resident, gate, lobby } = await createGuestFixture(api);
    const key = await issueKey(resident, [gate.door, lobby.door]);

    const kiosk = await createPairedKiosk(community.manager, lobby.door);

    expect((await enterPin(kiosk, key.pin)).status).toBe(204);
  });

  it('stores no readable PIN', async () => {
    const { key } = await createGuestFixture(api);

    const rows = await api.runQuery('select * from shared_keys where id = $1', [key.id]);

    expect(JSON.stringify(rows)).not.toContain(key.pin);
  });

  it('generates another PIN after a collision with a personal PIN', async () => {
    const { community, resident, gate, kiosk } = await createGuestFixture(api);
    const pins = api.app.get(PinsService);
    const takenHash = pins.hashPin(community.id, await createPersonalPin(community, resident));
    vi.spyOn(pins, 'hashPin').mockReturnValueOnce(takenHash);

    const key = await issueKey(resident, [gate.door]);

    expect((await enterPin(kiosk, key.pin)).status).toBe(204);
  });
});

describe('a valid PIN', () => {
  it('sends one command for a repeated requestId', async () => {
    const { kiosk, key, gate } = await createGuestFixture(api);
    const requestId = randomUUID();
    await enterPin(kiosk, key.pin, requestId).expect(204);

    await enterPin(kiosk, key.pin, requestId).expect(204);

    expect(gate.controller.commands).toHaveLength(1);
  });

  it('leaves one entry photo for a repeated requestId', async () => {
    const fixture = await createGuestFixture(api);
    const requestId = randomUUID();
    await enterPin(fixture.kiosk, fixture.key.pin, requestId).expect(204);

    await enterPin(fixture.kiosk, fixture.key.pin, requestId).expect(204);

    expect(await fixture.listEntryPhotos()).toMatchObject([
      { callState: 'pin', openedDoor: true, photoUrl: expect.any(String) },
    ]);
  });

  it('opens without a photo when the camera has failed', async () => {
    const fixture = await createGuestFixture(api);

    await fixture.kiosk.post('/kiosk/unlock', { pin: fixture.key.pin, requestId: randomUUID() });

    expect(await fixture.listEntryPhotos()).toMatchObject([{ openedDoor: true, photoUrl: null }]);
  });

  it('opens nothing after its request’s expiresAt', async () => {
    const { kiosk, key } = await createGuestFixture(api);
    const expiresAt = '2020-03-01T12:00:00Z';

    const response = await kiosk.post('/kiosk/unlock', {
      pin: key.pin,
      requestId: randomUUID(),
      expiresAt,
    });

    expect(response.body.code).toBe('request_expired');
  });

  it('has an outcome that tells the kiosk only when the door opened', async () => {
    const { kiosk, key } = await createGuestFixture(api);
    const requestId = randomUUID();

    await enterPin(kiosk, key.pin, requestId);

    expect((await kiosk.get(`/kiosk/unlocks/${requestId}`)).body).toEqual({
      at: expect.any(String),
      openDurationMs: 5000,
    });
  });

  it('is accepted with its separator', async () => {
    const { kiosk, key } = await createGuestFixture(api);

    const response = await enterPin(kiosk, `${key.pin.slice(0, 4)} ${key.pin.slice(4)}`);

    expect(response.status).toBe(204);
  });

  it('is not rate-limited by a door that fails', async () => {
    const { kiosk, key, gate } = await createGuestFixture(api);
    gate.controller.reportedStatus = 'not_pulsed';
    for (let index = 0; index < 5; index++) await enterPin(kiosk, key.pin).expect(503);
    gate.controller.reportedStatus = 'pulsed';

    expect((await enterPin(kiosk, key.pin)).status).toBe(204);
  });
});

describe('a revoked key’s PIN', () => {
  it('is refused like a wrong one', async () => {
    const { resident, kiosk, key } = await createGuestFixture(api);

    await resident.post(`${key.path}/revoke`).expect(200);

    expect((await enterPin(kiosk, key.pin)).body).toEqual(PIN_DENIAL);
  });

  it('is logged as revoked', async () => {
    const { resident, kiosk, key, listItems } = await createGuestFixture(api);
    await resident.post(`${key.path}/revoke`).expect(200);

    await enterPin(kiosk, key.pin);

    expect(await listItems(resident, `keys/${key.id}/openings`)).toMatchObject([
      { reason: 'revoked' },
    ]);
  });
});

describe('a single-use key', () => {
  it('refuses its PIN after a use of its link', async () => {
    const { kiosk, key, gate } = await createGuestFixture(api, { singleUse: true });

    await unlockWithKey(key, gate.door).expect(200);

    expect((await enterPin(kiosk, key.pin)).body).toEqual(PIN_DENIAL);
  });

  it('refuses its link after a use of its PIN', async () => {
    const { kiosk, key, gate } = await createGuestFixture(api, { singleUse: true });

    await enterPin(kiosk, key.pin).expect(204);

    expect((await unlockWithKey(key, gate.door)).body.code).toBe('used');
  });

  it('refuses its link while the use of its PIN has not committed', async () => {
    const { kiosk, key, lobby } = await createGuestFixture(api, { singleUse: true });

    const [, response] = await sendBeforeCommit(
      api,
      () => enterPin(kiosk, key.pin),
      () => unlockWithKey(key, lobby.door),
    );

    expect(response.body.code).toBe('used');
  });
});

describe('wrong PINs', () => {
  it('include a PIN of another community', async () => {
    const { kiosk } = await createGuestFixture(api);
    const { key } = await createGuestFixture(api);

    expect((await enterPin(kiosk, key.pin)).body).toEqual(PIN_DENIAL);
  });

  it('include a PIN at a door outside its key', async () => {
    const { community, resident, gate, lobby } = await createGuestFixture(api);
    const lobbyKiosk = await createPairedKiosk(community.manager, lobby.door);
    const key = await issueKey(resident, [gate.door]);

    expect((await enterPin(lobbyKiosk, key.pin)).body).toEqual(PIN_DENIAL);
  });

  it('exclude a malformed one, which gets a field error', async () => {
    const { kiosk } = await createGuestFixture(api);

    expect((await enterPin(kiosk, '123')).body.fieldErrors).toEqual({
      pin: 'Enter the 8-digit PIN',
    });
  });
});
