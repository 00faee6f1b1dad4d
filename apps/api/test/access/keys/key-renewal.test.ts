import { beforeEach, describe, expect, it } from 'vitest';
import { KeyRemindersService } from '#access/keys/key-reminders.service';
import { createResident } from '../../support/factories';
import { unlockWithKey } from '../../support/key-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createGuestFixture } from './guest-fixture';

const api = await setUpTestApi();

/** June 4, 2030 is a Tuesday. 19:00 UTC is noon in the community. */
const getNoon = (date) => `2030-${date}T19:00:00.000Z`;

const WINDOW = { startsAt: getNoon('06-01'), endsAt: getNoon('06-22') };
/** Its last period ends on June 18 at 2 PM. */
const WEEKLY_KEY = {
  ...WINDOW,
  weeklyHours: { weekdays: ['tue'], startTime: '12:00', endTime: '14:00' },
};

beforeEach(() => api.clock.setTime(getNoon('06-04')));

function renewKey({ resident, key }, endsAt) {
  return resident.post(`${key.path}/renew`, { endsAt });
}

async function sendRemindersAt(time) {
  api.clock.setTime(time);
  await api.app.get(KeyRemindersService).sendReminders();
}

describe('a renewal', () => {
  it('keeps the link and the PIN, and a window of at most 30 days', async () => {
    const fixture = await createGuestFixture(api, WINDOW);

    const response = await renewKey(fixture, getNoon('07-04'));

    expect(response.body).toMatchObject({
      url: fixture.key.url,
      pin: fixture.key.pin,
      state: 'active',
      startsAt: '2030-06-04T19:00:00.000Z',
      endsAt: '2030-07-04T19:00:00.000Z',
    });
  });

  it('lets the key open a door after its first end', async () => {
    const fixture = await createGuestFixture(api, WINDOW);
    await renewKey(fixture, getNoon('07-01')).expect(200);

    await fixture.setTime(getNoon('06-30'));

    expect((await unlockWithKey(fixture.key, fixture.gate.door)).status).toBe(200);
  });

  it('can be repeated', async () => {
    const fixture = await createGuestFixture(api, WINDOW);
    await renewKey(fixture, getNoon('07-01')).expect(200);

    expect((await renewKey(fixture, getNoon('07-01'))).status).toBe(200);
  });

  it.each([
    ['2030-07-04T19:00:00.001Z', 'A key can last at most 30 days'],
    [getNoon('06-10'), 'Choose a time after the current end'],
    [getNoon('06-02'), 'This time has already passed'],
  ])('until %s is refused with "%s"', async (endsAt, expectedError) => {
    const response = await renewKey(await createGuestFixture(api, WINDOW), endsAt);

    expect(response.body.fieldErrors).toEqual({ endsAt: expectedError });
  });

  it('does not revive an expired key', async () => {
    const fixture = await createGuestFixture(api, WINDOW);

    await fixture.setTime(WINDOW.endsAt);

    expect((await renewKey(fixture, getNoon('07-01'))).body.code).toBe('key_ended');
  });

  it('does not revive a revoked key', async () => {
    const fixture = await createGuestFixture(api, WINDOW);

    await fixture.resident.post(`${fixture.key.path}/revoke`).expect(200);

    expect((await renewKey(fixture, getNoon('07-01'))).body.code).toBe('key_ended');
  });

  it('does not find a housemate’s key', async () => {
    const { community, resident, key } = await createGuestFixture(api, WINDOW);
    const housemate = await createResident(community, { unit: resident.unit });

    expect((await renewKey({ resident: housemate, key }, getNoon('07-01'))).status).toBe(404);
  });
});

describe('the issuer', () => {
  const listNotifications = ({ resident, listItems }) => listItems(resident, 'notifications');

  it('is told once, three days before a weekly key’s last period ends', async () => {
    const fixture = await createGuestFixture(api, WEEKLY_KEY);

    await sendRemindersAt('2030-06-15T21:00:00Z');
    await sendRemindersAt('2030-06-15T21:01:00Z');

    expect(await listNotifications(fixture)).toMatchObject([
      {
        title: 'Your weekly key for Jordan Lee ends soon',
        body: 'It works until Tuesday, June 18, 2030 at 2:00 PM. Renew it to keep the same link and PIN.',
        subject: { kind: 'key', id: fixture.key.id },
        createdAt: '2030-06-15T21:00:00.000Z',
      },
    ]);
  });

  it('is not told earlier', async () => {
    const fixture = await createGuestFixture(api, WEEKLY_KEY);

    await sendRemindersAt('2030-06-15T20:59:00Z');

    expect(await listNotifications(fixture)).toEqual([]);
  });

  it('is told again before the end of a renewed key', async () => {
    const fixture = await createGuestFixture(api, WEEKLY_KEY);
    await sendRemindersAt(getNoon('06-16'));
    await renewKey(fixture, getNoon('06-29')).expect(200);

    await sendRemindersAt(getNoon('06-23'));

    expect(await listNotifications(fixture)).toHaveLength(2);
  });

  it('is not reminded of a key that they have revoked', async () => {
    const fixture = await createGuestFixture(api, WEEKLY_KEY);
    await fixture.resident.post(`${fixture.key.path}/revoke`).expect(200);

    await sendRemindersAt(getNoon('06-16'));

    expect(await listNotifications(fixture)).toEqual([]);
  });

  it('is told once when a manager revokes a key twice', async () => {
    const fixture = await createGuestFixture(api, WINDOW);
    const { manager, path } = fixture.community;

    await manager.post(`${path}/active-keys/${fixture.key.id}/revoke`).expect(204);
    await manager.post(`${path}/active-keys/${fixture.key.id}/revoke`).expect(204);

    expect(await listNotifications(fixture)).toMatchObject([
      { title: 'A manager revoked your key for Jordan Lee' },
    ]);
  });
});
