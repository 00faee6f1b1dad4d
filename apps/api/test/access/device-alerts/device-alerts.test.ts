import { describe, expect, it, onTestFinished } from 'vitest';
import { DeviceAlertsService } from '#access/device-alerts/device-alerts.service';
import {
  createDoor,
  createManager,
  createResident,
  createTestCommunity,
} from '../../support/factories';
import { createOnlineDoor } from '../../support/fake-door-controller';
import { getFutureInstant, updateMember } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { startTestApi } from '../../support/test-api';
import { createPairedKiosk } from '../../support/test-kiosks';

const api = await setUpTestApi();

function checkDevices({ app } = api) {
  return app.get(DeviceAlertsService).checkDevices();
}

/** Advances the clock as a running API sees it, with a check every 20 seconds. */
async function runChecks({ seconds }) {
  for (let elapsedSeconds = 0; elapsedSeconds < seconds; elapsedSeconds += 20) {
    api.clock.advanceBy({ seconds: 20 });
    await checkDevices();
  }
}

/** The fake controller sends one heartbeat, and further ones only on request. */
async function createFixture() {
  api.clock.setTime('2027-03-01T12:00:00Z');
  await api.runQuery('delete from api_uptime');
  await checkDevices();
  await runChecks({ seconds: 120 });
  const community = await createTestCommunity(api);
  return { community, ...(await createOnlineDoor(community, { name: 'Garage' })) };
}

async function listInboxTitles(community, member = community.manager) {
  const { body } = await member.get(`${community.path}/notifications`).expect(200);
  return body.items.map(({ title }) => title);
}

async function listMailSubjects({ manager }) {
  await api.runDueJobs();
  return api.outbox.messages.filter(({ to }) => to === manager.email).map(({ subject }) => subject);
}

describe('an offline alert', () => {
  it.each([
    [100, []],
    [120, ['Door offline: Garage']],
    [600, ['Door offline: Garage']],
  ])(
    'after %i seconds without a heartbeat, the inbox holds %j',
    async (seconds, expectedTitles) => {
      const { community } = await createFixture();

      await runChecks({ seconds });

      expect(await listInboxTitles(community)).toEqual(expectedTitles);
    },
  );

  it('is sent by the scheduled job', async () => {
    const { community } = await createFixture();
    await runChecks({ seconds: 100 });
    api.clock.advanceBy({ seconds: 20 });

    await api.runQuery("select graphile_worker.add_job('enqueue_device_checks')");
    await api.runDueJobs();

    expect(await listInboxTitles(community)).toEqual(['Door offline: Garage']);
  });

  it('is sent again for a second outage', async () => {
    const { community, controller } = await createFixture();
    await runChecks({ seconds: 120 });

    await controller.sendHeartbeat();
    await runChecks({ seconds: 120 });

    expect(await listInboxTitles(community)).toHaveLength(2);
  });

  it('is sent once when two processes check concurrently', async () => {
    const { community } = await createFixture();
    const secondApi = await startTestApi(api.config.DATABASE_URL, {
      adapters: { clock: api.clock },
    });
    onTestFinished(secondApi.stop);
    await runChecks({ seconds: 100 });
    api.clock.advanceBy({ seconds: 20 });

    await Promise.all([api, secondApi, api, secondApi].map(checkDevices));

    expect(await listInboxTitles(community)).toEqual(['Door offline: Garage']);
  });

  it('covers a paired kiosk', async () => {
    const { community, door } = await createFixture();
    await createPairedKiosk(community.manager, door, 'Front gate');

    await runChecks({ seconds: 120 });

    expect(await listInboxTitles(community)).toContain('Kiosk offline: Front gate');
  });

  it('skips doors that are unpaired or retired', async () => {
    const { community, door } = await createFixture();
    await createDoor(community);
    await community.manager.delete(`${community.path}/doors/${door.id}`).expect(204);

    await runChecks({ seconds: 120 });

    expect(await listInboxTitles(community)).toEqual([]);
  });

  it('does not reach residents', async () => {
    const { community } = await createFixture();
    const resident = await createResident(community);

    await runChecks({ seconds: 120 });

    expect(await listInboxTitles(community, resident)).toEqual([]);
  });
});

describe('after API downtime', () => {
  it('a device that reconnects within 2 minutes causes no alert', async () => {
    const { community, controller } = await createFixture();
    api.clock.advanceBy({ hours: 1 });

    await runChecks({ seconds: 100 });
    await controller.sendHeartbeat();
    await runChecks({ seconds: 100 });

    expect(await listInboxTitles(community)).toEqual([]);
  });

  it('a device that stays offline for 2 more minutes causes an alert', async () => {
    const { community } = await createFixture();
    api.clock.advanceBy({ hours: 1 });

    await checkDevices();
    await runChecks({ seconds: 120 });

    expect(await listInboxTitles(community)).toEqual(['Door offline: Garage']);
  });
});

describe('alert mail', () => {
  it('reports simultaneous outages in one message', async () => {
    const { community, door } = await createFixture();
    await createPairedKiosk(community.manager, door);

    await runChecks({ seconds: 200 });

    expect(await listMailSubjects(community)).toEqual(['2 devices are offline at Maple Court']);
  });

  it('is not sent to a manager who has not started', async () => {
    const { community } = await createFixture();
    const manager = await createManager(community);
    await updateMember(community, manager, { startsAt: getFutureInstant(api, 60) }).expect(204);

    await runChecks({ seconds: 120 });

    expect(await listMailSubjects({ manager })).not.toContain('A device is offline at Maple Court');
  });

  it('is not sent to a manager who muted the alert', async () => {
    const { community } = await createFixture();
    await community.manager
      .patch('/notification-settings', { type: 'device_offline', isEnabled: false })
      .expect(200);

    await runChecks({ seconds: 120 });

    expect(await listMailSubjects(community)).toEqual([]);
  });
});
