import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createResident, createTestCommunity } from '../../support/factories';
import { moveOut } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { ENTRY_PHOTO } from '../../support/test-kiosks';
import {
  advanceAndSweep,
  createCallFixture,
  enableDnd,
  listMessagesTo,
  openCallLink,
} from '../visits/call-fixture';

const api = await setUpTestApi({ environment: { CALL_HOURLY_LIMIT_PER_MEMBER: '1' } });
const community = await createTestCommunity(api);

// The frozen clock keeps a fallback from becoming due until a test advances it.
beforeEach(() => api.clock.setTime(new Date()));

/** Adds Cleo, a housemate who has no socket. */
async function createLinkFixture({ phone = null } = {}) {
  const fixture = await createCallFixture(community);
  const cleo = await createResident(community, { unit: fixture.ana.unit });
  await api.runQuery('update users set phone = $1 where id = $2', [phone, cleo.userId]);
  return { ...fixture, cleo };
}

async function startLinkedCall(options) {
  const fixture = await createLinkFixture();
  const call = await fixture.startCall(options);
  return { ...fixture, call, link: await openCallLink(api, fixture.cleo.email) };
}

function disableChannel(member, channel) {
  return member.patch(`${community.path}/ring-settings`, { channel, isEnabled: false }).expect(200);
}

const unlockWithLink = (link) => link.post('/call/unlock', { requestId: randomUUID() });

describe('a link is sent', () => {
  it('at once, and only to a resident without a socket', async () => {
    const { ana, cleo } = await startLinkedCall();

    expect(listMessagesTo(api, cleo.email)).toMatchObject([
      {
        subject: 'A visitor is calling you from Front gate',
        text: expect.stringMatching(/ https:\/\/foyer\.test\/call#[\w-]{43}$/),
      },
    ]);
    expect(listMessagesTo(api, ana.email)).toEqual([]);
  });

  it('after 2 seconds, and only to a resident whose devices did not confirm', async () => {
    const { ana, anaTablet, ben, call } = await startLinkedCall();
    await call.confirmAs(anaTablet);

    await advanceAndSweep(api, { seconds: 2 });

    await openCallLink(api, ben.email);
    expect(listMessagesTo(api, ana.email)).toEqual([]);
  });

  it('in place of the ring to a resident who switched the app off', async () => {
    const { ben, startCall } = await createCallFixture(community);
    await disableChannel(ben, 'app');

    await startCall();

    await openCallLink(api, ben.email);
    expect((await ben.get('/calls')).body.activeCalls).toEqual([]);
    expect(ben.listEvents('call:ring')).toEqual([]);
  });

  it('by text alone to a resident with a phone number', async () => {
    const { cleo, startCall } = await createLinkFixture({ phone: '+15105550101' });

    await startCall();

    await openCallLink(api, '+15105550101');
    expect(listMessagesTo(api, cleo.email)).toEqual([]);
  });

  it.each([
    ['abroad', '+447911123456'],
    ['in another country with the same calling code', '+18762101234'],
    ['at a premium rate', '+19002345678'],
  ])('by email alone for a number %s', async (_name, phone) => {
    const { cleo, startCall } = await createLinkFixture({ phone });

    await startCall();

    await openCallLink(api, cleo.email);
    expect(listMessagesTo(api, phone)).toEqual([]);
  });

  it('by email when the text fails', async () => {
    const { cleo, startCall } = await createLinkFixture({ phone: '+15105550102' });
    vi.spyOn(api.outbox, 'sendSms').mockRejectedValueOnce(new Error('Rejected'));

    await startCall();

    await expect.poll(() => listMessagesTo(api, cleo.email)).toHaveLength(1);
  });

  it('by email past the hourly limit of texts', async () => {
    const { cleo, startCall } = await createLinkFixture({ phone: '+15105550103' });
    await startCall();
    await openCallLink(api, '+15105550103');

    await startCall();

    await openCallLink(api, cleo.email);
    expect(listMessagesTo(api, '+15105550103')).toHaveLength(1);
  });
});

it.each([
  ['has Do Not Disturb on', (resident) => enableDnd(community, resident)],
  ['switched links off', (resident) => disableChannel(resident, 'link')],
])('no link is sent to a resident who %s', async (_name, optOut) => {
  const { ben, cleo, startCall } = await createLinkFixture();
  await optOut(cleo);

  await startCall();
  await advanceAndSweep(api, { seconds: 2 });

  await openCallLink(api, ben.email);
  expect(listMessagesTo(api, cleo.email)).toEqual([]);
});

describe('a link’s token', () => {
  it('reads the call with its photo, and leaves it ringing', async () => {
    const { call, link } = await startLinkedCall({ photo: ENTRY_PHOTO });

    const { body } = await link.get('/call');

    expect(body.call).toMatchObject({
      kiosk: { name: 'Front gate' },
      photoUrl: expect.any(String),
    });
    expect(await call.getVisit()).toMatchObject({ callState: 'ringing' });
  });

  it('opens the door in its resident’s name', async () => {
    const { cleo, link } = await startLinkedCall();

    expect((await unlockWithLink(link)).body).toMatchObject({
      userId: cleo.userId,
      method: 'kiosk',
      relayStatus: 'pulsed',
    });
  });

  it('stops the apps ringing when it answers', async () => {
    const { ana, link } = await startLinkedCall();

    await link.post('/call/answer').expect(204);

    await expect
      .poll(() => ana.listEvents('call:answered'))
      .toMatchObject([{ isAnsweringDevice: false }]);
  });

  it('exchanges signals with the kiosk', async () => {
    const { kiosk, call, link } = await startLinkedCall();
    const message = { visitId: call.visitId, connectionId: randomUUID() };
    kiosk.socket.on('call:signal', ({ peerId }) =>
      kiosk.socket.emit('call:signal', {
        ...message,
        peerId,
        signal: { type: 'answer', sdp: 'v=0' },
      }),
    );

    link.socket.emit('call:signal', { ...message, signal: { type: 'offer', sdp: 'v=0' } });

    await expect
      .poll(() => link.listEvents('call:signal'))
      .toMatchObject([{ signal: { type: 'answer' } }]);
  });

  it('keeps an answered call open while its socket is connected', async () => {
    const { call, link } = await startLinkedCall();
    await link.post('/call/answer');

    await advanceAndSweep(api, { seconds: 10 });
    await advanceAndSweep(api, { seconds: 10 });

    expect(await call.getVisit()).toMatchObject({ isEnded: false });
  });

  it.each([
    ['the visitor hangs up', ({ call }) => call.cancelAtKiosk()],
    ['a housemate answers', ({ call, ana }) => call.answerAs(ana)],
    ['its resident answers in the app', ({ call, cleo }) => call.answerAs(cleo)],
    ['it declines', ({ link }) => link.post('/call/hang-up')],
    ['30 seconds', () => api.clock.advanceBy({ seconds: 30 })],
  ])('shows and opens nothing after %s', async (_name, endParticipation) => {
    const fixture = await startLinkedCall({ photo: ENTRY_PHOTO });

    await endParticipation(fixture);

    expect((await fixture.link.get('/call')).body).toEqual({ call: null });
    expect((await unlockWithLink(fixture.link)).status).toBe(403);
  });

  it.each([
    ['a move-out', ({ cleo }) => moveOut(community, cleo)],
    ['6 minutes', () => api.clock.advanceBy({ minutes: 6 })],
  ])('is rejected after %s', async (_name, endToken) => {
    const fixture = await startLinkedCall();

    await endToken(fixture);

    expect((await unlockWithLink(fixture.link)).status).toBe(401);
  });

  it('opens nothing after its request’s expiresAt', async () => {
    const { link } = await startLinkedCall();
    const input = { requestId: randomUUID(), expiresAt: '2020-03-01T12:00:00Z' };

    expect((await link.post('/call/unlock', input)).body.code).toBe('request_expired');
  });

  it('reads its unlock’s outcome after the call', async () => {
    const { call, link } = await startLinkedCall();
    const requestId = randomUUID();
    await link.post('/call/unlock', { requestId });

    await call.cancelAtKiosk();

    expect((await link.get(`/call/unlocks/${requestId}`)).body.relayStatus).toBe('pulsed');
  });

  it('is no session', async () => {
    const { link } = await startLinkedCall();

    expect((await link.get('/calls')).status).toBe(401);
  });

  it('is neither logged nor stored', async () => {
    const { link } = await startLinkedCall();

    await unlockWithLink(link);

    const rows = await api.runQuery('select * from call_tokens');
    expect(JSON.stringify([api.logLines, rows])).not.toContain(link.token);
  });
});
