import { expect, it } from 'vitest';
import { MetricsService } from '#dashboards/metrics/metrics.service';
import { createDoor, createResident, createTestCommunity } from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { addResident } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createPairedKiosk, placeCall } from '../../support/test-kiosks';

const TAP_ROUTE = '/api/v1/communities/:communityId/doors/:doorId/unlock';

const api = await setUpTestApi({ environment: { METRICS_PORT: '0' } });
await api.app.get(MetricsService).startServer();
const { address } = JSON.parse(api.logLines.find((line) => line.includes('Metrics are served')));

const community = await createTestCommunity(api);
const resident = await createResident(community);
api.clock.setTime(Date.now());
const { door } = await createOnlineDoor(community);
await tapDoor(resident, door);
await tapDoor(resident, await createDoor(community));
await placeCall(await createPairedKiosk(community.manager, door), resident.unit.id, null);
await addResident(community, resident.unit);
await community.manager.post(`${community.path}/invite-emails`).expect(200);
const metricsText = await (await fetch(`http://127.0.0.1:${address.port}/metrics`)).text();

it.each([
  `foyer_unlock_duration_seconds_count{route="${TAP_ROUTE}",outcome="opened"} 1`,
  `foyer_unlock_duration_seconds_count{route="${TAP_ROUTE}",outcome="door_offline"} 1`,
  'foyer_database_writable 1',
  'foyer_devices{kind="door_controller",state="online"} 1',
  'foyer_devices{kind="kiosk",state="offline"} 1',
  'foyer_calls{state="ringing"} 1',
  'foyer_jobs{state="failed"} 0',
  'foyer_outbox_messages{channel="email"} 1',
])('reports %s', (expectedLine) => {
  expect(metricsText.split('\n')).toContain(expectedLine);
});

it('counts the jobs that are due', () => {
  expect(metricsText).toMatch(/^foyer_jobs\{state="due"\} [1-9]/m);
});

it('listens on loopback by default', () => {
  expect(address.address).toBe('127.0.0.1');
});

it('serves no metrics on the public port', async () => {
  expect((await fetch(`${api.url}/metrics`)).status).toBe(404);
});
