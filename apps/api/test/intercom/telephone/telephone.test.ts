import { randomUUID } from 'node:crypto';
import { CALL_NAMESPACE } from '@foyer/contracts/call-sockets';
import { TELEPHONE_GATEWAY_NAMESPACE } from '@foyer/contracts/telephone-gateways';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { DeviceAlertsService } from '#access/device-alerts/device-alerts.service';
import { createDoor, createResident, createTestCommunity } from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { startTestApi } from '../../support/test-api';
import { TestClient } from '../../support/test-client';
import { createUnpairedKiosk } from '../../support/test-kiosks';
import { connectSocket } from '../../support/test-sockets';
import { connectDevice, createCallFixture, waitForCallLink } from '../visits/call-fixture';

const GATEWAY_TOKEN = 'gateway-token-of-at-least-32-characters';
const LANDLINE_NUMBER = '+14155550123';
const environment = { TELEPHONE_GATEWAY_TOKEN: GATEWAY_TOKEN, CALL_HOURLY_LIMIT_PER_MEMBER: '2' };

const api = await setUpTestApi({ environment });

async function connectGateway({ trunkStatus = 'available', url = api.url } = {}) {
  const client = new TestClient(url, GATEWAY_TOKEN);
  const gateway = await connectDevice(client, TELEPHONE_GATEWAY_NAMESPACE);
  const sendHeartbeat = () => gateway.socket.emitWithAck('telephone:heartbeat', { trunkStatus });
  await sendHeartbeat();
  return {
    sendHeartbeat,
    waitForCommand: (name = 'telephone:dial') =>
      vi.waitUntil(() => gateway.listEvents(name)[0], { timeout: 30_000 }),
  };
}

/** A kiosk, and a resident without a socket whose number a manager entered. */
async function createFixture(callPhone = LANDLINE_NUMBER) {
  const community = await createTestCommunity(api);
  const { kiosk, startCall } = await createCallFixture(community);
  const resident = await createResident(community);
  await community.manager
    .patch(`${community.path}/memberships/${resident.membershipId}`, { callPhone })
    .expect(204);
  return {
    kiosk,
    resident,
    callResident: () => startCall({ unitId: resident.unit.id }),
    placeTestCall: async () => (await resident.post(`${community.path}/test-calls`)).body,
  };
}

async function startTelephoneCall() {
  const gateway = await connectGateway();
  const fixture = await createFixture();
  const call = await fixture.callResident();
  const { callToken } = await gateway.waitForCommand();
  const telephone = await connectDevice(new TestClient(api.url, callToken), CALL_NAMESPACE);
  return { ...fixture, call, telephone };
}

describe('the gateway’s socket', () => {
  it('refuses another token', async () => {
    const connection = connectSocket(new TestClient(api.url, 'wrong'), TELEPHONE_GATEWAY_NAMESPACE);

    await expect(connection).rejects.toMatchObject({ data: { code: 'unauthenticated' } });
  });

  it('refuses an empty token when TELEPHONE_GATEWAY_TOKEN is unset', async () => {
    const { url, stop } = await startTestApi(api.config.DATABASE_URL);
    onTestFinished(stop);

    const connection = connectSocket({ origin: url, token: '' }, TELEPHONE_GATEWAY_NAMESPACE);

    await expect(connection).rejects.toMatchObject({ data: { code: 'unauthenticated' } });
  });
});

describe('a visitor’s call', () => {
  it('dials the number that a manager entered', async () => {
    const gateway = await connectGateway();
    const { callResident } = await createFixture();

    const { visitId } = await callResident();

    expect(await gateway.waitForCommand()).toEqual({
      visitId,
      callToken: expect.any(String),
      phoneNumber: '+14155550123',
      language: 'en',
    });
  });

  it('dials the number that the resident verified', async () => {
    const gateway = await connectGateway();
    const { resident, callResident } = await createFixture('');
    await api.runQuery("update users set phone = '+14155550177' where email = $1", [
      resident.email,
    ]);

    await callResident();

    expect((await gateway.waitForCommand()).phoneNumber).toBe('+14155550177');
  });

  it('reaches a gateway on another API process', async () => {
    const { url, stop } = await startTestApi(api.config.DATABASE_URL, { environment });
    onTestFinished(stop);
    const gateway = await connectGateway({ url });

    await (await createFixture()).callResident();

    expect((await gateway.waitForCommand()).phoneNumber).toBe(LANDLINE_NUMBER);
  });

  it('sends the link while no gateway is connected', async () => {
    const { resident, callResident } = await createFixture();

    await callResident();

    const link = await waitForCallLink(api, resident.email);
    expect((await link.get('/call')).body.call.visit.callState).toBe('ringing');
  });

  it('lets the telephone open the door', async () => {
    const { call, telephone } = await startTelephoneCall();

    await telephone.post('/call/unlock', { requestId: randomUUID() }).expect(200);

    expect(await call.getVisit()).toMatchObject({ callState: 'answered', openedDoor: true });
  });

  it('stops the telephone when an app answers', async () => {
    const { call, resident, telephone } = await startTelephoneCall();

    await call.answerAs(resident);

    await expect
      .poll(() => telephone.listEvents('call:answered'))
      .toMatchObject([{ isAnsweringDevice: false }]);
  });

  it('tells the kiosk neither the number nor the channel', async () => {
    const { call, kiosk, telephone } = await startTelephoneCall();

    await telephone.post('/call/answer');

    await expect
      .poll(() => kiosk.listEvents('call:update'))
      .toMatchObject([{ status: 'connected' }]);
    const kioskData = JSON.stringify([call.body, kiosk.listEvents('call:update')]);
    expect(kioskData).not.toMatch(/4155550123|telephone/);
  });
});

describe('a test call', () => {
  it('speaks the resident’s language', async () => {
    const gateway = await connectGateway();
    const { resident, placeTestCall } = await createFixture();
    await resident.patch('/users/me', { locale: 'es' });

    await placeTestCall();

    expect((await gateway.waitForCommand('telephone:test-call')).language).toBe('es');
  });

  it('dials the number', async () => {
    const gateway = await connectGateway();

    await (await createFixture()).placeTestCall();

    expect(await gateway.waitForCommand('telephone:test-call')).toEqual({
      phoneNumber: '+14155550123',
      language: 'en',
    });
  });

  it.each([
    ['in another country', '+442079460958'],
    ['at a premium rate', '+19002345678'],
  ])('dials no number %s', async (_description, phoneNumber) => {
    await connectGateway();
    const { placeTestCall } = await createFixture(phoneNumber);

    expect((await placeTestCall()).rungChannels).not.toContain('telephone');
  });

  it('dials nothing while the trunk is unreachable', async () => {
    await connectGateway({ trunkStatus: 'unreachable' });
    const { placeTestCall } = await createFixture();

    expect((await placeTestCall()).rungChannels).not.toContain('telephone');
  });

  it('shares the hourly cap with visitors’ calls', async () => {
    const { placeTestCall } = await startTelephoneCall();

    expect((await placeTestCall()).rungChannels).toContain('telephone');
    expect((await placeTestCall()).rungChannels).not.toContain('telephone');
  });
});

describe('an outage alert', () => {
  /** Advances the clock as a running API sees it, with a check every 20 seconds. */
  async function runChecks({ seconds, gateway }) {
    for (let elapsedSeconds = 0; elapsedSeconds < seconds; elapsedSeconds += 20) {
      api.clock.advanceBy({ seconds: 20 });
      await gateway?.sendHeartbeat();
      await api.app.get(DeviceAlertsService).checkDevices();
    }
  }

  /** A community with a kiosk, after three minutes in which telephone calls worked. */
  async function createMonitoredCommunity() {
    await api.runQuery('delete from api_uptime');
    await runChecks({ seconds: 180, gateway: await connectGateway() });
    const community = await createTestCommunity(api);
    await createUnpairedKiosk(community.manager, await createDoor(community));
    return community;
  }

  async function listAlertTitles({ manager, path }) {
    return (await manager.get(`${path}/notifications`)).body.items.map(({ title }) => title);
  }

  it.each([
    [100, []],
    [400, ['Telephone gateway offline']],
  ])('after %i seconds without a heartbeat is %j', async (seconds, expectedTitles) => {
    const community = await createMonitoredCommunity();

    await runChecks({ seconds });

    expect(await listAlertTitles(community)).toEqual(expectedTitles);
  });

  it.each(['unreachable', 'rejecting'])(
    'names the line when the trunk is %s',
    async (trunkStatus) => {
      const community = await createMonitoredCommunity();

      await runChecks({ seconds: 180, gateway: await connectGateway({ trunkStatus }) });

      expect(await listAlertTitles(community)).toEqual(['Telephone line not working']);
    },
  );

  it('is sent again for a second outage', async () => {
    const community = await createMonitoredCommunity();
    await runChecks({ seconds: 180 });
    await runChecks({ seconds: 20, gateway: await connectGateway() });

    await runChecks({ seconds: 180 });

    expect(await listAlertTitles(community)).toHaveLength(2);
  });

  it('skips a community without a kiosk', async () => {
    await createMonitoredCommunity();
    const community = await createTestCommunity(api);

    await runChecks({ seconds: 180 });

    expect(await listAlertTitles(community)).toEqual([]);
  });
});
