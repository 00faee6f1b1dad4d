import { createHmac } from 'node:crypto';
import request from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createDoor,
  createResident,
  createTestCommunity,
  createUnit,
} from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createPairedKiosk, ENTRY_PHOTO, placeCall } from '../../support/test-kiosks';
import { connectDevice, createCallFixture } from './call-fixture';

const api = await setUpTestApi({
  environment: { TURN_URLS: 'turn:turn.foyer.test:3478', TURN_SECRET: 'turn-secret' },
});
const community = await createTestCommunity(api);

beforeEach(() => api.clock.setTime(new Date()));

describe('placing a call', () => {
  it('rings every device of every resident of the unit', async () => {
    const { ana, anaTablet, ben, startCall } = await createCallFixture(community);

    const { visitId } = await startCall();

    for (const device of [ana, anaTablet, ben]) {
      await expect
        .poll(() => device.listEvents('call:ring'))
        .toMatchObject([
          { visit: { id: visitId, callState: 'ringing' }, kiosk: { name: 'Front gate' } },
        ]);
    }
  });

  it('does not ring a resident of another unit', async () => {
    const { startCall } = await createCallFixture(community);
    const neighbor = await connectDevice(await createResident(community));

    await startCall();
    const neighborCall = await startCall({ unitId: neighbor.unit.id });

    await expect
      .poll(() => neighbor.listEvents('call:ring'))
      .toMatchObject([{ visit: { id: neighborCall.visitId } }]);
  });

  it.each([
    ['without a photo', null],
    ['with an unreadable photo', Buffer.from('not an image')],
  ])('rings with a null photoUrl %s', async (_name, photo) => {
    const { ana, startCall } = await createCallFixture(community);

    await startCall({ photo });

    await expect.poll(() => ana.listEvents('call:ring')).toMatchObject([{ photoUrl: null }]);
  });

  it('gives the resident a photo URL that expires within 4 minutes', async () => {
    const { ana, startCall } = await createCallFixture(community);
    await startCall({ photo: ENTRY_PHOTO });
    const [{ photoUrl }] = (await ana.get('/calls')).body.activeCalls;
    await request(api.url).get(photoUrl).expect(200);

    api.clock.advanceBy({ minutes: 4 });

    expect((await request(api.url).get(photoUrl)).body.code).toBe('link_expired');
  });

  it('issues coturn credentials that expire 6 minutes after the start', async () => {
    api.clock.setTime('2020-03-01T12:00:00Z');
    const { startCall } = await createCallFixture(community);

    const { body, visitId } = await startCall();

    const username = `1583064360:${visitId}`;
    const credential = createHmac('sha1', 'turn-secret').update(username).digest('base64');
    expect(body.iceServers).toEqual([
      { urls: ['turn:turn.foyer.test:3478'], username, credential },
    ]);
  });

  it('ends the kiosk’s previous call', async () => {
    const { startCall } = await createCallFixture(community);
    const firstCall = await startCall();

    await startCall();

    expect(await firstCall.getVisit()).toMatchObject({ callState: 'missed', isEnded: true });
  });

  it('refuses a unit of another community', async () => {
    const { kiosk } = await createCallFixture(community);
    const otherUnit = await createUnit(await createTestCommunity(api));

    expect((await placeCall(kiosk, otherUnit.id)).status).toBe(404);
  });

  it('calls a unit again after 15 cancelled calls', async () => {
    const { kiosk, ana, startCall } = await createCallFixture(community);
    for (let callCount = 0; callCount < 15; callCount++) await (await startCall()).cancelAtKiosk();

    expect((await placeCall(kiosk, ana.unit.id, null)).status).toBe(201);
  });

  it('refuses a kiosk’s 21st simultaneous call', async () => {
    const { kiosk } = await createCallFixture(community);
    const unit = await createUnit(community);

    const responses = await Promise.all(
      Array.from({ length: 21 }, () => placeCall(kiosk, unit.id, null)),
    );

    expect(responses.filter((response) => response.status === 429)).toHaveLength(1);
  });

  it('tells residents that the kiosk has no microphone', async () => {
    const { kiosk, ana, startCall } = await createCallFixture(community);
    await kiosk.socket.emitWithAck('kiosk:media', { hasMicrophone: false });

    await startCall();

    await expect
      .poll(() => ana.listEvents('call:ring'))
      .toMatchObject([{ kiosk: { hasMicrophone: false } }]);
  });

  it('is refused at a keypad-only kiosk', async () => {
    const { kiosk, ana } = await createCallFixture(community);
    await community.manager.patch(`${community.path}/kiosks/${kiosk.id}`, { isKeypadOnly: true });

    expect((await placeCall(kiosk, ana.unit.id, null)).body.code).toBe('keypad_only');
  });
});

describe('a reply', () => {
  it('reaches the kiosk', async () => {
    const { kiosk, ana, startCall } = await createCallFixture(community);
    const call = await startCall();

    await call.replyAs(ana, 'leave_at_door');

    await expect
      .poll(() => kiosk.listEvents('call:reply'))
      .toEqual([{ visitId: call.visitId, reply: 'leave_at_door' }]);
  });

  it('is refused after a housemate’s', async () => {
    const { ana, ben, startCall } = await createCallFixture(community);
    const call = await startCall();
    await call.replyAs(ana);

    expect((await call.replyAs(ben)).body.code).toBe('answered_elsewhere');
  });
});

describe('answering', () => {
  it('lets one of several devices that answer at once win', async () => {
    const { ana, anaTablet, ben, startCall } = await createCallFixture(community);
    const call = await startCall();

    const responses = await Promise.all([ana, anaTablet, ben].map(call.answerAs));

    expect(responses.map((response) => response.status).sort()).toEqual([204, 409, 409]);
  });

  it('tells each device whether it won', async () => {
    const { ana, anaTablet, ben, startCall } = await createCallFixture(community);
    const call = await startCall();

    await call.answerAs(ana);

    await expect
      .poll(() => [ana, anaTablet, ben].flatMap((device) => device.listEvents('call:answered')))
      .toMatchObject([true, false, false].map((isAnsweringDevice) => ({ isAnsweringDevice })));
  });

  it.each([
    ['an answer', 'answerAs'],
    ['a decline', 'hangUpAs'],
  ])('refuses %s by a resident of another unit', async (_name, action) => {
    const call = await (await createCallFixture(community)).startCall();

    const response = await call[action](await createResident(community));

    expect(response.status).toBe(404);
    expect(await call.getVisit()).toMatchObject({ callState: 'ringing' });
  });

  it('refuses an answer after 30 seconds', async () => {
    const { ana, startCall } = await createCallFixture(community);
    const call = await startCall();

    api.clock.advanceBy({ seconds: 30 });

    expect((await call.answerAs(ana)).body.code).toBe('call_ended');
  });
});

describe('hanging up', () => {
  it('stops only the declining resident’s devices', async () => {
    const { ana, anaTablet, ben, startCall } = await createCallFixture(community);
    const call = await startCall();

    await call.hangUpAs(ana);

    await expect.poll(() => anaTablet.listEvents('call:ended')).toHaveLength(1);
    expect((await ben.get('/calls')).body.activeCalls).toHaveLength(1);
    expect(ben.listEvents('call:ended')).toEqual([]);
  });

  it('records declined when all residents decline at once', async () => {
    const { ana, ben, startCall } = await createCallFixture(community);
    const call = await startCall();

    await Promise.all([ana, ben].map(call.hangUpAs));

    expect(await call.getVisit()).toMatchObject({ callState: 'declined', isEnded: true });
  });

  it('ends the call for the kiosk when the answering device hangs up', async () => {
    const { kiosk, ana, startCall } = await createCallFixture(community);
    const call = await startCall();
    await call.answerAs(ana);

    await call.hangUpAs(ana);

    expect((await kiosk.get('/kiosk/calls/latest')).body.call.status).toBe('ended');
  });

  it('ignores a late decline of a call that a housemate answered', async () => {
    const { ana, ben, startCall } = await createCallFixture(community);
    const call = await startCall();
    await call.answerAs(ana);

    await call.hangUpAs(ben);

    expect(await call.getVisit()).toMatchObject({ callState: 'answered', isEnded: false });
  });

  it('refuses another kiosk', async () => {
    const call = await (await createCallFixture(community)).startCall();
    const otherKiosk = await createPairedKiosk(community.manager, await createDoor(community));

    expect((await call.cancelAtKiosk(otherKiosk)).status).toBe(404);
  });
});
