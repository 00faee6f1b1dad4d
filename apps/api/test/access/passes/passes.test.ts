import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { KeyRemindersService } from '#access/keys/key-reminders.service';
import { createAccessGroup } from '../../support/access-group-factories';
import { createBackup } from '../../support/backups';
import { createMember, createTestCommunity } from '../../support/factories';
import { createOnlineDoor } from '../../support/fake-door-controller';
import { issuePass, requestPass, unlockWithKey } from '../../support/key-factories';
import { listNotifications } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createPairedKiosk, enterPin } from '../../support/test-kiosks';

const api = await setUpTestApi();

const NOW = '2030-06-04T19:00:00.000Z';
const ONE_YEAR_LATER = '2031-06-04T19:00:00.000Z';
const WINDOW = { startsAt: NOW, endsAt: '2030-07-04T19:00:00.000Z' };

beforeEach(() => api.clock.setTime(NOW));

async function createPassFixture(doorInput = {}, passInput = {}) {
  const community = await createTestCommunity(api);
  const { manager } = community;
  const concierge = await createMember(community, 'concierge');
  const { door, controller } = await createOnlineDoor(community, { name: 'Gate', ...doorInput });
  const kiosk = await createPairedKiosk(manager, door);
  const pass = await issuePass(manager, [door], { ...WINDOW, ...passInput });
  const listPasses = async (member, query = {}) =>
    (await member.get(`${community.path}/community-keys`).query(query).expect(200)).body.items;
  return { community, manager, concierge, door, controller, kiosk, pass, listPasses };
}

describe('a pass', () => {
  it('opens a door by its link', async () => {
    const { pass, door } = await createPassFixture();

    expect((await unlockWithKey(pass, door)).body).toMatchObject({
      keyId: pass.id,
      relayStatus: 'pulsed',
    });
  });

  it('opens a managers-only door that guests may not use, by its PIN', async () => {
    const { pass, kiosk } = await createPassFixture({ audience: 'managers', isShareable: false });

    expect((await enterPin(kiosk, pass.pin)).status).toBe(204);
  });

  it('loses a door that is later restricted to managers', async () => {
    const { community, manager, pass, door } = await createPassFixture();

    await manager.patch(`${community.path}/doors/${door.id}`, { audience: 'managers' });

    expect((await unlockWithKey(pass, door)).body.code).toBe('door_not_allowed');
  });

  it('shows its holder no issuer and no directions', async () => {
    const { pass } = await createPassFixture();

    expect((await pass.holder.get('/key')).body).toMatchObject({
      state: 'active',
      isPass: true,
      issuerName: '',
      pin: pass.pin,
      doors: [{ name: 'Gate' }],
      directions: null,
    });
  });

  it('outlives its issuer’s account', async () => {
    const { concierge, door } = await createPassFixture();
    const pass = await issuePass(concierge, [door], WINDOW);

    await concierge.delete('/users/me').expect(204);

    expect((await unlockWithKey(pass, door)).status).toBe(200);
  });

  it('can be for a single use', async () => {
    const { pass, door } = await createPassFixture({}, { singleUse: true });

    await unlockWithKey(pass, door).expect(200);

    expect((await unlockWithKey(pass, door)).body.code).toBe('used');
  });

  it.each([
    [ONE_YEAR_LATER, undefined],
    ['2031-06-04T19:00:00.001Z', { endsAt: 'A pass can last at most a year' }],
  ])('until %s has the errors %j', async (endsAt, expectedErrors) => {
    const { manager, door } = await createPassFixture();

    const response = await requestPass(manager, [door], { startsAt: NOW, endsAt });

    expect(response.body.fieldErrors).toEqual(expectedErrors);
  });

  it('is issued once for a repeated requestId', async () => {
    const requestId = randomUUID();
    const { manager, door, pass } = await createPassFixture({}, { requestId });

    expect((await issuePass(manager, [door], { ...WINDOW, requestId })).id).toBe(pass.id);
  });

  it('is found by its holder’s name, whatever the case, accents and word order', async () => {
    const { manager, door, listPasses } = await createPassFixture();
    await issuePass(manager, [door], { ...WINDOW, holderName: 'Peña Cleaning' });

    expect(await listPasses(manager, { search: 'clean PENA' })).toMatchObject([
      { holderName: 'Peña Cleaning', issuerName: 'Morgan Reyes' },
    ]);
  });

  it('leaves the list of valid passes once it has ended', async () => {
    const { manager, listPasses } = await createPassFixture();

    api.clock.setTime(WINDOW.endsAt);

    expect(await listPasses(manager, { scope: 'valid' })).toEqual([]);
  });

  it('opens nothing once it is revoked', async () => {
    const { concierge, pass, door } = await createPassFixture();

    await concierge.post(`${pass.path}/revoke`).expect(200);

    expect((await unlockWithKey(pass, door)).body.code).toBe('revoked');
  });

  it('is not found by the manager of another community', async () => {
    const { pass } = await createPassFixture();
    const { manager, path } = await createTestCommunity(api);

    expect((await manager.get(`${path}/community-keys/${pass.id}`)).status).toBe(404);
  });

  it('has an audit record for each change', async () => {
    const { community, manager, pass } = await createPassFixture();
    for (const action of ['renew', 'pin', 'revoke']) {
      api.clock.advanceBy({ seconds: 1 });
      await manager.post(`${pass.path}/${action}`, { endsAt: ONE_YEAR_LATER }).expect(200);
    }

    const response = await manager.get(`${community.path}/audit-events?search=City`);

    expect(response.body.items).toMatchObject([
      { action: 'pass.revoked' },
      { action: 'pass.pin_replaced' },
      {
        action: 'pass.renewed',
        before: { endsAt: WINDOW.endsAt },
        after: { endsAt: ONE_YEAR_LATER },
      },
      { action: 'pass.issued', after: { doors: ['Gate'] } },
    ]);
  });
});

describe('a renewal', () => {
  it('revives an expired pass with its link and PIN', async () => {
    const { manager, pass } = await createPassFixture({}, { endsAt: '2030-06-05T19:00:00Z' });
    api.clock.setTime('2030-06-06T19:00:00Z');

    const response = await manager.post(`${pass.path}/renew`, { endsAt: ONE_YEAR_LATER });

    expect(response.body).toMatchObject({ state: 'active', url: pass.url, pin: pass.pin });
  });

  it('does not revive a revoked pass', async () => {
    const { manager, pass } = await createPassFixture();
    await manager.post(`${pass.path}/revoke`).expect(200);

    const response = await manager.post(`${pass.path}/renew`, { endsAt: ONE_YEAR_LATER });

    expect(response.body.code).toBe('key_ended');
  });
});

describe('a new PIN', () => {
  it('opens the door after six attempts with the old one', async () => {
    const { manager, kiosk, pass } = await createPassFixture();
    const { body } = await manager.post(`${pass.path}/pin`).expect(200);

    for (let index = 0; index < 6; index++) await enterPin(kiosk, pass.pin).expect(403);

    expect((await enterPin(kiosk, body.pin)).status).toBe(204);
  });

  it('comes with a new link, which opens the door', async () => {
    const { manager, door, pass } = await createPassFixture();

    const { body } = await manager.post(`${pass.path}/pin`).expect(200);

    const response = await unlockWithKey(pass, door).auth(new URL(body.url).hash.slice(1), {
      type: 'bearer',
    });
    expect(response.ok).toBe(true);
  });

  it('ends the old link', async () => {
    const { manager, pass } = await createPassFixture();

    await manager.post(`${pass.path}/pin`).expect(200);

    expect((await pass.holder.get('/key')).status).toBe(401);
  });

  it('keeps the old link ended after a restore', async () => {
    const { manager, pass } = await createPassFixture();
    const backup = await createBackup(api);
    await manager.post(`${pass.path}/pin`).expect(200);

    await backup.restoreAndRecover();

    expect((await pass.holder.get('/key')).status).toBe(401);
  });

  it('keeps the old PIN ended after a restore', async () => {
    const { manager, kiosk, pass } = await createPassFixture();
    const backup = await createBackup(api);
    await manager.post(`${pass.path}/pin`).expect(200);

    await backup.restoreAndRecover();

    expect((await enterPin(kiosk, pass.pin)).body.code).toBe('invalid_pin');
  });
});

describe('a concierge', () => {
  it('issues no pass for a managers-only door, even one of their access group', async () => {
    const { community, concierge, door } = await createPassFixture({ audience: 'managers' });
    await createAccessGroup(community, [door], [concierge]);

    expect((await requestPass(concierge, [door], WINDOW)).body.code).toBe('door_not_allowed');
  });

  it('lists no pass with a managers-only door', async () => {
    const { concierge, listPasses } = await createPassFixture({ audience: 'managers' });

    expect(await listPasses(concierge)).toEqual([]);
  });

  it.each([
    ['get', ''],
    ['post', '/renew'],
    ['post', '/pin'],
    ['post', '/revoke'],
  ])('does not find such a pass with %s %s', async (method, subpath) => {
    const { concierge, pass } = await createPassFixture({ audience: 'managers' });

    const response = await concierge.sendRequest(method, pass.path + subpath, {
      endsAt: ONE_YEAR_LATER,
    });

    expect(response.status).toBe(404);
  });

  it('does not get such a pass by repeating its requestId', async () => {
    const requestId = randomUUID();
    const { community, concierge } = await createPassFixture(
      { audience: 'managers' },
      { requestId },
    );
    const lobby = await createOnlineDoor(community, { name: 'Lobby' });

    expect((await requestPass(concierge, [lobby.door], { ...WINDOW, requestId })).status).toBe(404);
  });
});

describe('14 days before a pass ends', () => {
  async function createRemindedFixture(doorInput) {
    const fixture = await createPassFixture(doorInput);
    api.clock.setTime('2030-06-20T19:00:00Z');
    await api.app.get(KeyRemindersService).sendReminders();
    return fixture;
  }

  it.each(['manager', 'concierge'])('the %s is reminded', async (role) => {
    const fixture = await createRemindedFixture();

    expect(await listNotifications(fixture.community, fixture[role])).toMatchObject([
      { title: 'The pass for City Mail ends soon', subject: { kind: 'pass', id: fixture.pass.id } },
    ]);
  });

  it('a concierge is not reminded of one with a managers-only door', async () => {
    const { community, concierge } = await createRemindedFixture({ audience: 'managers' });

    expect(await listNotifications(community, concierge)).toEqual([]);
  });

  it('the list marks it', async () => {
    const { manager, listPasses } = await createRemindedFixture();

    expect(await listPasses(manager)).toMatchObject([{ endsSoon: true }]);
  });
});
