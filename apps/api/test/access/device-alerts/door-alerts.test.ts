import { describe, expect, it } from 'vitest';
import { DeviceAlertsService } from '#access/device-alerts/device-alerts.service';
import { createMember, createTestCommunity } from '../../support/factories';
import { createOnlineDoor } from '../../support/fake-door-controller';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();

async function createFixture() {
  api.clock.setTime('2027-03-01T12:00:00Z');
  const community = await createTestCommunity(api);
  const settings = { name: 'Garage', hasSensor: true, maxOpenSeconds: 60 };
  return { community, ...(await createOnlineDoor(community, settings)) };
}

/** Reports each status for its `seconds`, with a check every 20 seconds. */
async function reportStatuses({ controller }, statuses) {
  for (const { seconds, ...status } of statuses) {
    await controller.reportStatus(status);
    for (let elapsedSeconds = 0; elapsedSeconds < seconds; elapsedSeconds += 20) {
      api.clock.advanceBy({ seconds: 20 });
      await controller.sendHeartbeat();
      await api.app.get(DeviceAlertsService).checkDevices();
    }
  }
}

async function listInbox({ community }, member = community.manager) {
  return (await member.get(`${community.path}/notifications`).expect(200)).body.items;
}

describe('a fault alert', () => {
  const createFault = (seconds, fault = 'relay_unresponsive') => ({ seconds, fault });

  it.each([
    [0, 'for a fault of 100 seconds', [createFault(100)]],
    [1, 'for a fault whose cause changes', [createFault(120), createFault(120, 'relay_refusing')]],
    [2, 'for two faults', [createFault(120), createFault(20, null), createFault(120)]],
  ])('is sent %i times %s', async (expectedCount, _description, statuses) => {
    const fixture = await createFixture();

    await reportStatuses(fixture, statuses);

    expect(await listInbox(fixture)).toHaveLength(expectedCount);
  });

  it('is mailed to managers with its cause', async () => {
    const fixture = await createFixture();
    await reportStatuses(fixture, [createFault(120, 'storage_failed')]);

    await api.runDueJobs();

    expect(api.outbox.findLastMessage(fixture.community.manager.email)).toMatchObject({
      subject: 'A door is not working at Maple Court',
      text: expect.stringContaining('Door not working: Garage\nIts controller’s storage is full'),
    });
  });
});

describe('a propped-door alert', () => {
  const createState = (sensorState, seconds, isHeldOpen = false) => ({
    sensorState,
    seconds,
    isHeldOpen,
  });

  it.each([
    [
      0,
      'for two exits',
      [createState('open', 40), createState('closed', 0), createState('open', 40)],
    ],
    [
      0,
      'during a hold and just after it',
      [createState('open', 120, true), createState('open', 40)],
    ],
    [0, 'for a lost sensor', [createState('open', 20), createState('unknown', 120)]],
    [1, 'after a hold', [createState('open', 120, true), createState('open', 60)]],
    [
      1,
      'across a sensor dropout',
      [createState('open', 80), createState('unknown', 20), createState('open', 80)],
    ],
    [
      2,
      'for a door propped twice',
      [createState('open', 60), createState('closed', 0), createState('open', 60)],
    ],
  ])('is sent %i times %s', async (expectedCount, _description, statuses) => {
    const fixture = await createFixture();

    await reportStatuses(fixture, statuses);

    expect(await listInbox(fixture)).toHaveLength(expectedCount);
  });

  it('reaches a concierge', async () => {
    const fixture = await createFixture();
    const concierge = await createMember(fixture.community, 'concierge');

    await reportStatuses(fixture, [createState('open', 60)]);

    expect(await listInbox(fixture, concierge)).toMatchObject([
      { title: 'Door left open: Garage' },
    ]);
  });
});
