import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createResident, createTestCommunity } from '../../support/factories';
import { sendBeforeCommit } from '../../support/races';
import { moveOut } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { placeCall } from '../../support/test-kiosks';
import { connectDevice, createCallFixture } from './call-fixture';

const api = await setUpTestApi();
const community = await createTestCommunity(api);

beforeEach(async () => {
  // sendBeforeCommit must not pause the transaction in which an earlier test's call times out.
  await api.runQuery('update visits set ended_at = now() where ended_at is null');
  api.clock.setTime(new Date());
});

function sendSignal(sender, { visitId }, fields = {}) {
  return sender.socket.emitWithAck('call:signal', {
    visitId,
    connectionId: randomUUID(),
    signal: { type: 'offer', sdp: 'v=0' },
    ...fields,
  });
}

describe('Open door', () => {
  it('opens the kiosk’s door', async () => {
    const { door, ana, startCall } = await createCallFixture(community);
    const call = await startCall();

    const response = await call.unlockAs(ana);

    expect(response.body).toMatchObject({
      doorId: door.id,
      method: 'kiosk',
      relayStatus: 'pulsed',
    });
  });

  it('records a ringing call as answered, with openedDoor', async () => {
    const { ana, startCall } = await createCallFixture(community);
    const call = await startCall();

    await call.unlockAs(ana);

    expect(await call.getVisit()).toMatchObject({ callState: 'answered', openedDoor: true });
  });

  it('tells the kiosk that the door is open', async () => {
    const { kiosk, ana, startCall } = await createCallFixture(community);
    const call = await startCall();
    await call.answerAs(ana);

    await call.unlockAs(ana);

    await expect
      .poll(() => kiosk.listEvents('call:door-opened'))
      .toEqual([{ visitId: call.visitId, openDurationMs: 5000 }]);
  });

  it('sends one command when two residents press it at once', async () => {
    const { controller, ana, ben, startCall } = await createCallFixture(community);
    const call = await startCall();

    const responses = await Promise.all([ana, ben].map(call.unlockAs));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 403]);
    expect(controller.commands).toHaveLength(1);
  });

  it('leaves openedDoor false when the relay does not pulse', async () => {
    const { controller, ana, startCall } = await createCallFixture(community);
    controller.reportedStatus = 'not_pulsed';
    const call = await startCall();

    await call.unlockAs(ana).expect(503);

    expect(await call.getVisit()).toMatchObject({ openedDoor: false });
  });

  it('is refused after the call', async () => {
    const { ana, startCall } = await createCallFixture(community);
    const call = await startCall();
    await call.answerAs(ana);
    await call.cancelAtKiosk();

    expect((await call.unlockAs(ana)).body.code).toBe('call_ended');
  });

  it('is refused to a resident of another unit', async () => {
    const { controller, startCall } = await createCallFixture(community);
    const call = await startCall();

    const response = await call.unlockAs(await createResident(community));

    expect(response.status).toBe(403);
    expect(controller.commands).toEqual([]);
  });

  it('tells the kiosk when the relay does not pulse', async () => {
    const { controller, kiosk, ana, startCall } = await createCallFixture(community);
    controller.reportedStatus = 'not_pulsed';
    const call = await startCall();

    await call.unlockAs(ana);

    await expect
      .poll(() => kiosk.listEvents('call:door-failed'))
      .toEqual([{ visitId: call.visitId }]);
  });

  it('reports no failure to the kiosk for the slower of two residents', async () => {
    const { kiosk, ana, ben, startCall } = await createCallFixture(community);
    const call = await startCall();

    await Promise.all([ana, ben].map(call.unlockAs));
    await kiosk.socket.emitWithAck('kiosk:heartbeat');

    expect(kiosk.listEvents('call:door-failed')).toEqual([]);
  });

  it('is refused at a door that the resident lost during the call', async () => {
    const { door, ana, startCall } = await createCallFixture(community);
    const call = await startCall();
    await community.manager.patch(`${community.path}/doors/${door.id}`, { audience: 'managers' });

    expect((await call.unlockAs(ana)).body.code).toBe('door_not_allowed');
  });
});

describe('signalling', () => {
  it('offers no ICE server by default', async () => {
    const call = await (await createCallFixture(community)).startCall();

    expect(call.body.iceServers).toEqual([]);
  });

  it('marks a device’s signals as the answering peer’s only after its answer', async () => {
    const { kiosk, ana, startCall } = await createCallFixture(community);
    const call = await startCall();

    await sendSignal(ana, call);
    await call.answerAs(ana);
    await sendSignal(ana, call);

    await expect
      .poll(() => kiosk.listEvents('call:signal'))
      .toMatchObject([
        { peerId: ana.sessionId, isAnsweringPeer: false },
        { peerId: ana.sessionId, isAnsweringPeer: true },
      ]);
  });

  it('delivers the kiosk’s signal to the addressed device only', async () => {
    const { kiosk, ana, anaTablet, startCall } = await createCallFixture(community);
    const call = await startCall();

    await sendSignal(kiosk, call, { peerId: ana.sessionId });
    await call.cancelAtKiosk();

    await expect.poll(() => anaTablet.listEvents('call:ended')).toHaveLength(1);
    expect(ana.listEvents('call:signal')).toHaveLength(1);
    expect(anaTablet.listEvents('call:signal')).toEqual([]);
  });

  it('is refused from a resident of another unit', async () => {
    const call = await (await createCallFixture(community)).startCall();
    const neighbor = await connectDevice(await createResident(community));

    expect((await sendSignal(neighbor, call)).error.code).toBe('not_found');
  });

  it('is refused when it addresses a resident of another unit', async () => {
    const { kiosk, startCall } = await createCallFixture(community);
    const neighbor = await createResident(community);
    const call = await startCall();

    const reply = await sendSignal(kiosk, call, { peerId: neighbor.sessionId });

    expect(reply.error.code).toBe('not_found');
  });

  it('is refused from another kiosk', async () => {
    const { ana, startCall } = await createCallFixture(community);
    const { kiosk: otherKiosk } = await createCallFixture(community);
    const call = await startCall();

    const reply = await sendSignal(otherKiosk, call, { peerId: ana.sessionId });

    expect(reply.error.code).toBe('not_found');
  });

  it('is refused from a device that lost the answer', async () => {
    const { ana, anaTablet, startCall } = await createCallFixture(community);
    const call = await startCall();
    await call.answerAs(ana);

    expect((await sendSignal(anaTablet, call)).error.code).toBe('not_found');
  });
});

describe('revocation', () => {
  const signOut = (device) => device.delete('/auth/sessions/current').expect(204);
  const unpairKiosk = (kiosk) =>
    community.manager.delete(`${community.path}/kiosks/${kiosk.id}/device`).expect(204);
  const revocations = [
    ['a move-out', (resident) => moveOut(community, resident)],
    ['a sign-out', signOut],
  ];

  it.each(revocations)('ends the answered call at %s', async (_name, revokeAccess) => {
    const { ben, startCall } = await createCallFixture(community);
    const call = await startCall();
    await call.answerAs(ben);

    await revokeAccess(ben);

    expect(await call.getVisit()).toMatchObject({ isEnded: true });
  });

  it.each(revocations)(
    'removes only that peer from a ringing call at %s',
    async (_name, revokeAccess) => {
      const { kiosk, ben, startCall } = await createCallFixture(community);
      const call = await startCall();

      await revokeAccess(ben);

      await expect
        .poll(() => kiosk.listEvents('call:peers-removed'))
        .toEqual([{ visitId: call.visitId, peerIds: [ben.sessionId] }]);
      expect(await call.getVisit()).toMatchObject({ callState: 'ringing' });
    },
  );

  it('ends the call when its kiosk is unpaired', async () => {
    const { kiosk, startCall } = await createCallFixture(community);
    const call = await startCall();

    await unpairKiosk(kiosk);

    expect(await call.getVisit()).toMatchObject({ callState: 'missed', isEnded: true });
  });

  it('does not call a resident whose move-out has not committed', async () => {
    const { ana, ben, startCall } = await createCallFixture(community);

    const [, { visitId }] = await sendBeforeCommit(api, () => moveOut(community, ben), startCall);

    expect(
      await api.runQuery('select membership_id from visit_recipients where visit_id = $1', [
        visitId,
      ]),
    ).toEqual([{ membership_id: ana.membershipId }]);
  });

  it('refuses a call from a kiosk whose unpairing has not committed', async () => {
    const { kiosk, ana } = await createCallFixture(community);

    const [, response] = await sendBeforeCommit(
      api,
      () => unpairKiosk(kiosk),
      () => placeCall(kiosk, ana.unit.id),
    );

    expect(response.status).toBe(401);
  });

  it.each(revocations)('keeps ringing after an answer during %s', async (_name, revokeAccess) => {
    const { ben, startCall } = await createCallFixture(community);
    const call = await startCall();

    await sendBeforeCommit(
      api,
      () => revokeAccess(ben),
      () => call.answerAs(ben),
    );

    expect(await call.getVisit()).toMatchObject({ callState: 'ringing' });
  });
});
