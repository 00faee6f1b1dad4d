import { describe, expect, it } from 'vitest';
import { AccessLossesService } from '#platform/access-losses/access-losses.service';
import { RestoreRecoveryService } from '#platform/access-losses/restore-recovery.service';
import { parseCommand } from '../../../src/cli-commands';
import { addAuthenticator, createTotpCode } from '../../support/authenticator-factories';
import { findTablesContaining } from '../../support/database-search';
import {
  createManager,
  createResident,
  createTestCommunity,
  createUser,
} from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const AUTHENTICATOR_PATH = '/users/me/authenticator';
const WRONG_RECOVERY_CODE = 'AAAA-AAAA-AAAA';

const api = await setUpTestApi();

async function createFixture() {
  const community = await createTestCommunity(api);
  api.clock.setTime(new Date());
  return { ...community, ...(await addAuthenticator(community.manager, api.clock.getNow())) };
}

function createNextCode(secret) {
  api.clock.advanceBy({ seconds: 30 });
  return createTotpCode(secret, api.clock.getNow());
}

function postFromPortal(path, body) {
  return api.anonymous.post(path, body).set('Origin', api.config.PUBLIC_URL);
}

async function submitSignInCode({ email }, routeName = 'sessions') {
  await api.anonymous.post('/auth/codes', { identifier: email }).expect(200);
  return postFromPortal(`/auth/${routeName}`, {
    identifier: email,
    code: api.outbox.findSignInCode(email),
  });
}

async function requestChallenge(user) {
  return (await submitSignInCode(user)).body.challenge;
}

function answerChallenge(challenge, authenticatorCode, routeName = 'sessions') {
  return postFromPortal(`/auth/authenticator/${routeName}`, { challenge, authenticatorCode });
}

describe('adding an authenticator', () => {
  it('is only for staff', async () => {
    const resident = await createResident(await createTestCommunity(api));

    expect((await resident.post(`${AUTHENTICATOR_PATH}/setup`)).body.code).toBe('staff_only');
  });

  it('changes nothing until a code confirms it', async () => {
    const { manager } = await createTestCommunity(api);
    const { secret } = (await manager.post(`${AUTHENTICATOR_PATH}/setup`)).body;

    await manager
      .put(AUTHENTICATOR_PATH, { setupCode: createTotpCode(secret, new Date('2020-01-01')) })
      .expect(400);

    expect((await submitSignInCode(manager)).status).toBe(201);
  });

  it('signs out the other devices', async () => {
    const { manager } = await createTestCommunity(api);
    const otherDevice = await createUser(api, manager);

    await addAuthenticator(manager);

    expect((await otherDevice.get('/users/me')).status).toBe(401);
  });

  it('stores neither the secret nor a recovery code in plain text', async () => {
    const { secret, recoveryCodes } = await createFixture();
    const texts = [secret, recoveryCodes[0], recoveryCodes[0].replaceAll('-', '')];

    expect(await findTablesContaining(api, texts)).toEqual([]);
  });

  it('survives a restore of an older database', async () => {
    const { manager } = await createFixture();
    await api.app.get(AccessLossesService).copyLosses();
    await api.runQuery('delete from authenticators; delete from access_losses');

    await api.app.get(RestoreRecoveryService).reapplyLosses();

    expect((await submitSignInCode(manager)).body.code).toBe('authenticator_code_required');
  });
});

describe.each(['sessions', 'cookie-sessions'])('signing in through /auth/%s', (routeName) => {
  it('gives no session for the emailed code alone', async () => {
    const { manager } = await createFixture();

    const response = await submitSignInCode(manager, routeName);

    expect(response.body.code).toBe('authenticator_code_required');
    expect((await manager.get('/auth/sessions')).body.items).toHaveLength(1);
  });

  it('gives a session for an authenticator code', async () => {
    const { manager, secret } = await createFixture();
    const { challenge } = (await submitSignInCode(manager, routeName)).body;

    expect((await answerChallenge(challenge, createNextCode(secret), routeName)).status).toBe(201);
  });
});

it('ends a portal session 30 days after its authenticator code', async () => {
  const { manager, recoveryCodes } = await createFixture();
  const challenge = await requestChallenge(manager);
  const { headers } = await answerChallenge(challenge, recoveryCodes[0], 'cookie-sessions').expect(
    201,
  );
  const [cookie] = headers['set-cookie'][0].split(';');

  api.clock.advanceBy({ days: 30 });

  expect((await api.anonymous.get('/users/me').set('Cookie', cookie)).status).toBe(401);
});

describe('a challenge', () => {
  it.each([
    ['TOTP code', ({ secret }) => createNextCode(secret)],
    ['recovery code', ({ recoveryCodes }) => recoveryCodes[0].toLowerCase()],
  ])('accepts a %s once, also concurrently', async (_name, getCode) => {
    const fixture = await createFixture();
    const challenge = await requestChallenge(fixture.manager);
    const code = getCode(fixture);

    const responses = await Promise.all([1, 2, 3].map(() => answerChallenge(challenge, code)));

    expect(responses.map((response) => response.status).sort()).toEqual([201, 400, 400]);
  });

  it('refuses another user’s recovery code', async () => {
    const { recoveryCodes } = await createFixture();
    const challenge = await requestChallenge((await createFixture()).manager);

    expect((await answerChallenge(challenge, recoveryCodes[0])).status).toBe(400);
  });

  it('refuses even the right code after five wrong ones', async () => {
    const { manager, secret } = await createFixture();
    const challenge = await requestChallenge(manager);
    await Promise.all([1, 2, 3, 4, 5].map(() => answerChallenge(challenge, WRONG_RECOVERY_CODE)));

    expect((await answerChallenge(challenge, createNextCode(secret))).status).toBe(429);
  });

  it('expires after 10 minutes', async () => {
    const { manager, recoveryCodes } = await createFixture();
    const challenge = await requestChallenge(manager);

    api.clock.advanceBy({ minutes: 10 });

    expect((await answerChallenge(challenge, recoveryCodes[0])).body.code).toBe(
      'challenge_expired',
    );
  });

  it('must come from the API', async () => {
    expect((await answerChallenge('A'.repeat(104), '123456')).body.code).toBe('challenge_expired');
  });
});

describe('an existing authenticator', () => {
  async function replaceAuthenticator(manager, authenticatorCode) {
    const { secret } = (await manager.post(`${AUTHENTICATOR_PATH}/setup`)).body;
    return manager.put(AUTHENTICATOR_PATH, {
      setupCode: createNextCode(secret),
      authenticatorCode,
    });
  }

  it('is not replaced without one of its codes', async () => {
    const { manager } = await createFixture();

    expect((await replaceAuthenticator(manager)).body.code).toBe('invalid_authenticator_code');
  });

  it('loses its recovery codes when it is replaced', async () => {
    const { manager, recoveryCodes } = await createFixture();

    await replaceAuthenticator(manager, recoveryCodes[0]);

    expect((await answerChallenge(await requestChallenge(manager), recoveryCodes[1])).status).toBe(
      400,
    );
  });

  it('is not removed with a wrong code', async () => {
    const { manager } = await createFixture();

    await manager.post(`${AUTHENTICATOR_PATH}/remove`, { authenticatorCode: WRONG_RECOVERY_CODE });

    expect((await manager.get(AUTHENTICATOR_PATH)).body).toEqual({
      isEnabled: true,
      recoveryCodeCount: 10,
    });
  });

  it('is removed with one of its codes', async () => {
    const { manager, secret } = await createFixture();

    await manager.post(`${AUTHENTICATOR_PATH}/remove`, {
      authenticatorCode: createNextCode(secret),
    });

    expect((await submitSignInCode(manager)).status).toBe(201);
  });

  it('is deleted with the account', async () => {
    const member = await createManager(await createTestCommunity(api));
    await addAuthenticator(member);

    await member.delete('/users/me').expect(204);

    expect(
      await api.runQuery('select from authenticators where user_id = $1', [member.userId]),
    ).toEqual([]);
  });
});

describe('reset-authenticator', () => {
  const runReset = (identifier) => parseCommand(['reset-authenticator', identifier])(api.app);

  it('lets the user sign in with an emailed code alone', async () => {
    const { manager } = await createFixture();

    await runReset(manager.email.toUpperCase());

    expect((await submitSignInCode(manager)).status).toBe(201);
  });

  it('signs out every device', async () => {
    const { manager } = await createFixture();

    await runReset(manager.email);

    expect((await manager.get('/users/me')).status).toBe(401);
  });

  it('is recorded in the audit log', async () => {
    const community = await createFixture();
    const colleague = await createManager(community);

    await runReset(community.manager.email);

    expect((await colleague.get(`${community.path}/audit-events`)).body.items[0]).toMatchObject({
      action: 'authenticator.reset',
      actorKind: 'operator',
      subjectName: 'Morgan Reyes',
    });
  });

  it('names an address that has no authenticator', async () => {
    await expect(runReset('nobody@example.com')).rejects.toThrow(
      'nobody@example.com has no account with an authenticator',
    );
  });
});
