import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { OutboundLimitsService } from '#intercom/ringing/outbound-limits.service';
import { createResident, createTestCommunity, createUnit } from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { connectDevice, enableDnd, listMessagesTo } from '../visits/call-fixture';

const api = await setUpTestApi({
  environment: { CALL_HOURLY_LIMIT_PER_MEMBER: '1', CALL_HOURLY_LIMIT_PER_COMMUNITY: '2' },
});

async function createFixture() {
  const community = await createTestCommunity(api);
  const resident = await createResident(community);
  return {
    community,
    resident,
    setChannel: (channel, isEnabled) =>
      resident.patch(`${community.path}/ring-settings`, { channel, isEnabled }).expect(200),
    placeTestCall: () => resident.post(`${community.path}/test-calls`),
    listUnreachableUnits: async () =>
      (await community.manager.get(`${community.path}/unreachable-units`)).body.items,
  };
}

describe('a resident’s settings', () => {
  it('start with every channel on, and name its destination', async () => {
    const { community, resident } = await createFixture();

    expect((await resident.get(`${community.path}/ring-settings`)).body.channels).toEqual([
      { channel: 'app', isEnabled: true, destination: 'Test phone' },
      { channel: 'link', isEnabled: true, destination: resident.email },
    ]);
  });

  it('switch each channel separately', async () => {
    const { setChannel } = await createFixture();
    await setChannel('app', false);
    await setChannel('link', false);

    expect((await setChannel('app', true)).body.channels).toMatchObject([
      { isEnabled: true },
      { isEnabled: false },
    ]);
  });
});

describe('a test call', () => {
  it('rings the app and sends a link', async () => {
    const { resident, placeTestCall } = await createFixture();
    const device = await connectDevice(resident);

    await placeTestCall().expect(200);

    await expect.poll(() => device.listEvents('call:ring')).toMatchObject([{ kind: 'test' }]);
    expect(listMessagesTo(api, resident.email)).toMatchObject([
      { subject: 'Your Foyer test call' },
    ]);
  });

  it('skips a channel that is off', async () => {
    const { setChannel, placeTestCall } = await createFixture();
    await setChannel('app', false);

    expect((await placeTestCall()).body).toEqual({ rungChannels: ['link'] });
  });

  it('does not report a channel that failed', async () => {
    const { placeTestCall } = await createFixture();
    api.outbox.isFailing = true;

    expect((await placeTestCall()).body).toEqual({ rungChannels: ['app'] });
  });
});

describe('unreachable units', () => {
  it('include one that nobody has joined', async () => {
    const { community, listUnreachableUnits } = await createFixture();
    const unit = await createUnit(community);

    expect(await listUnreachableUnits()).toMatchObject([{ id: unit.id, residentCount: 0 }]);
  });

  it('include one whose resident is signed out and has links off', async () => {
    const { resident, setChannel, listUnreachableUnits } = await createFixture();
    await setChannel('link', false);
    await resident.delete('/auth/sessions/current');

    expect(await listUnreachableUnits()).toMatchObject([
      { id: resident.unit.id, residentCount: 1 },
    ]);
  });

  it('include one whose resident has switched every channel off', async () => {
    const { resident, setChannel, listUnreachableUnits } = await createFixture();
    await setChannel('app', false);
    await setChannel('link', false);

    expect(await listUnreachableUnits()).toMatchObject([{ id: resident.unit.id }]);
  });

  it('omit one whose resident is signed out but gets links', async () => {
    const { resident, listUnreachableUnits } = await createFixture();
    await resident.delete('/auth/sessions/current');

    expect(await listUnreachableUnits()).toEqual([]);
  });

  it('do not reveal Do Not Disturb', async () => {
    const { community, resident, listUnreachableUnits } = await createFixture();
    await enableDnd(community, resident);

    expect(await listUnreachableUnits()).toEqual([]);
  });
});

it('a community’s hourly limit counts only what its members’ limits let through', async () => {
  const communityId = randomUUID();
  const results = [];

  for (const membershipId of ['first', 'first', 'second', 'third']) {
    const limits = api.app.get(OutboundLimitsService);
    results.push(await limits.tryConsumeAttempt('text', { communityId, membershipId }));
  }

  expect(results).toEqual([true, false, true, false]);
});
