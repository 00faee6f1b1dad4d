import { beforeEach, describe, expect, it } from 'vitest';
import { createResident, createTestCommunity, createUnit } from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { ENTRY_PHOTO } from '../../support/test-kiosks';
import { advanceAndSweep, createCallFixture, enableDnd } from './call-fixture';

const api = await setUpTestApi({
  environment: { TURN_URLS: 'turn:turn.foyer.test:3478', TURN_SECRET: 'turn-secret' },
});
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

describe('Do Not Disturb', () => {
  it('rings only the housemate who has it off', async () => {
    const { ana, ben, startCall } = await createCallFixture(community);
    await enableDnd(community, ana);

    await startCall();

    await expect.poll(() => ben.listEvents('call:ring')).toHaveLength(1);
    expect((await ana.get('/calls')).body.activeCalls).toEqual([]);
    expect(ana.listEvents('call:ring')).toEqual([]);
  });

  it('records dnd_skipped with the photo when every resident has it on', async () => {
    const { ana, ben, startCall } = await createCallFixture(community);
    await enableDnd(community, ana);
    await enableDnd(community, ben);

    const call = await startCall({ photo: ENTRY_PHOTO });

    expect(await call.getVisit()).toMatchObject({ callState: 'dnd_skipped', hasPhoto: true });
  });
});

describe('the kiosk cannot tell why nobody answers', () => {
  async function callWithDnd({ ana, ben, startCall }) {
    await enableDnd(community, ana);
    await enableDnd(community, ben);
    return startCall();
  }

  async function callAndDecline({ ana, ben, startCall }) {
    const call = await startCall();
    await call.hangUpAs(ana);
    await call.hangUpAs(ben);
    return call;
  }

  async function callVacantUnit({ startCall }) {
    return startCall({ unitId: (await createUnit(community)).id });
  }

  it.each([
    ['Do Not Disturb', callWithDnd],
    ['a decline', callAndDecline],
    ['a vacant unit', callVacantUnit],
  ])('it sees "calling" and then "unavailable" for %s', async (_cause, placeUnansweredCall) => {
    const fixture = await createCallFixture(community);

    const { body, visitId } = await placeUnansweredCall(fixture);
    await advanceAndSweep(api, { seconds: 6 });

    const call = { visitId, answeringPeerId: null };
    expect(body).toEqual({ ...call, status: 'calling', iceServers: [expect.any(Object)] });
    await expect
      .poll(() => fixture.kiosk.listEvents('call:update'))
      .toEqual([{ ...call, status: 'unavailable' }]);
  });
});
