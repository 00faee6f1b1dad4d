import { beforeEach, describe, expect, it } from 'vitest';
import { createResident, createTestCommunity } from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createCallFixture } from './call-fixture';

const api = await setUpTestApi();
const community = await createTestCommunity(api);

beforeEach(() => api.clock.setTime(new Date()));

describe('a missed call', () => {
  it('is listed after the visitor cancels', async () => {
    const { ana, startCall } = await createCallFixture(community);
    const call = await startCall();

    await call.cancelAtKiosk();

    expect((await ana.get('/calls')).body).toMatchObject({
      activeCalls: [],
      missedCalls: [{ visitId: call.visitId, kioskName: 'Front gate' }],
    });
  });

  it('notifies the residents who did not decline', async () => {
    const { ana, ben, startCall } = await createCallFixture(community);
    const call = await startCall();
    await call.hangUpAs(ben);

    await call.cancelAtKiosk();

    expect(
      await api.runQuery('select membership_id, type from notifications where subject_id = $1', [
        call.visitId,
      ]),
    ).toEqual([{ membership_id: ana.membershipId, type: 'missed_call' }]);
  });

  it('is dismissed for one resident only', async () => {
    const { ana, ben, startCall } = await createCallFixture(community);
    const call = await startCall();
    await call.cancelAtKiosk();

    await call.dismissAs(ana);

    expect((await ana.get('/calls')).body.missedCalls).toEqual([]);
    expect((await ben.get('/calls')).body.missedCalls).toHaveLength(1);
  });

  it('is hidden from a later resident of the unit', async () => {
    const { ana, startCall } = await createCallFixture(community);
    await (await startCall()).cancelAtKiosk();

    const laterResident = await createResident(community, { unit: ana.unit });

    expect((await laterResident.get('/calls')).body.missedCalls).toEqual([]);
  });
});
