import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { KioskSockets } from '#access/kiosks/kiosk-sockets';
import { UserSockets } from '#platform/realtime/user-sockets';
import { cloneMigratedDatabase } from '../../support/databases';
import { createTestCommunity } from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { startTestApi } from '../../support/test-api';
import { advanceAndSweep, createCallFixture } from './call-fixture';

const api = await setUpTestApi();
const community = await createTestCommunity(api);

beforeEach(() => api.clock.setTime(new Date()));

it('keeps ringing for 29 seconds', async () => {
  const call = await (await createCallFixture(community)).startCall();

  await advanceAndSweep(api, { seconds: 29 });

  expect(await call.getVisit()).toMatchObject({ callState: 'ringing' });
});

it('tells both sides that the call was missed after 30 seconds', async () => {
  const { kiosk, ana, startCall } = await createCallFixture(community);
  await startCall();

  await advanceAndSweep(api, { seconds: 30 });

  await expect.poll(() => ana.listEvents('call:ended')).toMatchObject([{ callState: 'missed' }]);
  await expect.poll(() => kiosk.listEvents('call:update')).toMatchObject([{ status: 'no_answer' }]);
});

it('ends a call that was placed before a restart', async () => {
  const database = await cloneMigratedDatabase();
  const firstApi = await startTestApi(database.url);
  await (await createCallFixture(await createTestCommunity(firstApi))).startCall();
  await firstApi.stop();
  const secondApi = await startTestApi(database.url);
  onTestFinished(async () => {
    await secondApi.stop();
    await database.drop();
  });

  secondApi.clock.advanceBy({ seconds: 30 });

  await expect
    .poll(() => secondApi.runQuery('select call_state from visits'))
    .toEqual([{ call_state: 'missed' }]);
});

it.each([
  ['keeps', 299, false],
  ['ends', 300, true],
])('%s an answered call after %i seconds', async (_verb, seconds, isEnded) => {
  const { ana, startCall } = await createCallFixture(community);
  const call = await startCall();
  await call.answerAs(ana);

  await advanceAndSweep(api, { seconds });

  expect(await call.getVisit()).toMatchObject({ callState: 'answered', isEnded });
});

it('ends a call whose kiosk stays disconnected for 15 seconds', async () => {
  const { kiosk, startCall } = await createCallFixture(community);
  const call = await startCall();
  kiosk.socket.disconnect();
  await expect.poll(() => api.app.get(KioskSockets).hasLocalKiosk(kiosk.id)).toBe(false);

  await advanceAndSweep(api, { seconds: 15 });

  expect(await call.getVisit()).toMatchObject({ callState: 'missed' });
});

it.each([
  ['keeps', 14, false],
  ['ends', 15, true],
])('%s a call whose resident is disconnected for %i seconds', async (_verb, seconds, isEnded) => {
  const { ana, startCall } = await createCallFixture(community);
  const call = await startCall();
  await call.answerAs(ana);
  ana.socket.disconnect();
  await expect.poll(() => api.app.get(UserSockets).hasLocalSession(ana.sessionId)).toBe(false);

  await advanceAndSweep(api, { seconds });

  expect(await call.getVisit()).toMatchObject({ isEnded });
});
