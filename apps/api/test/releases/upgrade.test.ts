import { randomUUID } from 'node:crypto';
import { decodeBase64 } from '@foyer/ble-protocol/bytes';
import { verifyCredential } from '@foyer/ble-protocol/credential';
import { DOOR_CONTROLLER_NAMESPACE } from '@foyer/contracts/door-controllers';
import { beforeAll, describe, expect, it } from 'vitest';
import { createTotpCode } from '../support/authenticator-factories';
import { FakeDoorController } from '../support/fake-door-controller';
import { joinWithCode } from '../support/resident-factories';
import { TestClient } from '../support/test-client';
import { enterPin } from '../support/test-kiosks';
import { connectSocket } from '../support/test-sockets';
import { RELEASE_VERSIONS, setUpUpgradedApi } from './set-up-upgraded-api';

const VERSIONS_BEFORE_0_3 = ['0.1.0', '0.2.0'];
const MAIL_JOB_NAMES = ['send_next_invite', 'send_device_alert_mail'];

/** Each value that a migration moves has a test of its own below. */
function omitMovedValues(tables) {
  const mailTaskIds = tables['graphile_worker._private_tasks']
    .filter(({ identifier }) => MAIL_JOB_NAMES.includes(identifier))
    .map(({ id }) => id);
  return {
    ...tables,
    'graphile_worker._private_jobs': tables['graphile_worker._private_jobs'].filter(
      (job) => !mailTaskIds.includes(job.task_id),
    ),
    'public.invites': tables['public.invites'].map(({ send_attempt_count, ...invite }) => invite),
  };
}

describe.each(RELEASE_VERSIONS)('after an upgrade from release %s', async (version) => {
  const { api, clientState, storedTables, migratedTables } = await setUpUpgradedApi(version);
  const resident = new TestClient(api.url, clientState.residentToken);
  const path = `/communities/${clientState.communityId}`;
  /** A release has no secret of a feature that came after it. */
  const isRecorded = (secretName) => secretName in clientState;
  let controller: FakeDoorController;

  beforeAll(async () => {
    const token = clientState.controllerToken;
    const socket = await connectSocket({ origin: api.url, token }, DOOR_CONTROLLER_NAMESPACE);
    controller = new FakeDoorController(socket, token);
    await controller.sendHeartbeat();
  });

  it('every stored row has the same values', () => {
    for (const [tableName, rows] of Object.entries(omitMovedValues(storedTables))) {
      const expectedRows = rows.map((row) => expect.objectContaining(row));

      expect(migratedTables[tableName], tableName).toEqual(expect.arrayContaining(expectedRows));
    }
  });

  if (VERSIONS_BEFORE_0_3.includes(version)) {
    it('the community has no retention period until a manager chooses one', async () => {
      expect((await resident.get(path)).body).toMatchObject({
        accessLogRetentionDays: null,
        isRetentionChosen: false,
      });
    });

    it('unsent mail is in the outbox', () => {
      const kinds = migratedTables['public.outbox_messages'].map(({ kind }) => kind);

      expect(kinds).toEqual(['invite', 'device_alert']);
    });
  }

  it('a stored session opens a door through its paired controller', async () => {
    const response = await resident.post(`${path}/doors/${clientState.doorId}/unlock`, {
      requestId: randomUUID(),
    });

    expect(response.body).toMatchObject({ result: 'granted', relayStatus: 'pulsed' });
  });

  it.each(['keyUrl', 'passUrl'].filter(isRecorded))('%s opens its door', async (secretName) => {
    const holder = new TestClient(api.url, new URL(clientState[secretName]).hash.slice(1));

    const response = await holder.post(`/key/doors/${clientState.doorId}/unlock`, {
      requestId: randomUUID(),
    });

    expect(response.status).toBe(200);
  });

  it.each(['keyPin', 'passPin', 'personalPin'].filter(isRecorded))(
    'a paired kiosk accepts %s',
    async (secretName) => {
      const kiosk = new TestClient(api.url, clientState.kioskToken);

      expect((await enterPin(kiosk, clientState[secretName])).status).toBe(204);
    },
  );

  it('a key’s link and PIN decrypt for its issuer', async () => {
    const response = await resident.get(`${path}/keys/${clientState.keyId}`);

    expect(response.body).toMatchObject({ url: clientState.keyUrl, pin: clientState.keyPin });
  });

  it('a Bluetooth credential verifies with the key that controllers receive', async () => {
    const { data } = await controller.socket.emitWithAck('ble:sync', { digest: null });

    const claims = verifyCredential(
      decodeBase64(clientState.bleCredential),
      decodeBase64(data.configuration.issuerPublicKey),
    );

    expect(claims).toMatchObject({ doorId: clientState.doorId });
  });

  it('a sign-in code is accepted', async () => {
    const response = await api.anonymous.post('/auth/sessions', clientState.signIn);

    expect(response.body.user).toMatchObject({ displayName: 'Zoë O’Neill' });
  });

  if (isRecorded('authenticator')) {
    it('an authenticator’s code is accepted', async () => {
      const { identifier, secret } = clientState.authenticator;
      await api.anonymous.post('/auth/codes', { identifier }).expect(200);
      const code = api.outbox.findSignInCode(identifier);
      const { challenge } = (await api.anonymous.post('/auth/sessions', { identifier, code })).body;

      const response = await api.anonymous.post('/auth/authenticator/sessions', {
        challenge,
        authenticatorCode: createTotpCode(secret, api.clock.getNow()),
      });

      expect(response.status).toBe(201);
    });
  }

  if (isRecorded('apiKeyToken')) {
    it('an API key is accepted', async () => {
      const program = new TestClient(api.url, clientState.apiKeyToken);

      expect((await program.get(`${path}/units`)).status).toBe(200);
    });
  }

  it('an invite code is accepted', async () => {
    expect((await joinWithCode(api, clientState.inviteCode)).status).toBe(201);
  });

  it('a pairing code is accepted', async () => {
    const { pairingCode } = clientState;

    expect((await api.anonymous.post('/door-controllers', { pairingCode })).status).toBe(201);
  });

  it.each(['access-events', 'household-requests', 'households', 'photo-recalls', 'redemptions'])(
    'a manager lists %s',
    async (listName) => {
      const manager = new TestClient(api.url, clientState.managerToken);

      const response = await manager.get(`${path}/${listName}`).expect(200);

      expect(response.body.items).not.toHaveLength(0);
    },
  );

  it.each(['activity', 'keys', 'notices', 'notifications', 'points/entries', 'tickets'])(
    'a resident lists %s',
    async (listName) => {
      const response = await resident.get(`${path}/${listName}`).expect(200);

      expect(response.body.items).not.toHaveLength(0);
    },
  );

  it('a ticket’s photo downloads', async () => {
    const { body: ticket } = await resident.get(`${path}/tickets/${clientState.ticketId}`);

    const response = await fetch(new URL(ticket.photoUrls[0], api.url));

    expect(response.headers.get('content-type')).toBe('image/jpeg');
  });

  it('a video’s playlist downloads', async () => {
    const { body: video } = await resident.get(`${path}/videos/${clientState.videoId}`);

    const response = await fetch(new URL(video.playbackUrl, api.url));

    expect(await response.text()).toContain('#EXTM3U');
  });

  it('every queued job completes', async () => {
    await api.runQuery(`
      select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
      from graphile_worker.jobs`);

    await api.runDueJobs();

    expect(
      await api.runQuery('select task_identifier, last_error from graphile_worker.jobs'),
    ).toEqual([]);
  });
});
