import { describe, expect, it } from 'vitest';
import { SessionsService } from '#identity/auth/sessions.service';
import { createUser } from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { connectSocket, waitForEvent } from '../../support/test-sockets';

const api = await setUpTestApi();

describe('a session', () => {
  it('ends after 90 idle days', async () => {
    const user = await createUser(api);

    api.clock.advanceBy({ days: 90 });

    expect((await user.get('/users/me')).status).toBe(401);
  });

  it('lasts beyond 90 days while it is used', async () => {
    const user = await createUser(api);
    api.clock.advanceBy({ days: 89 });
    await user.get('/users/me');

    api.clock.advanceBy({ days: 89 });

    expect((await user.get('/users/me')).status).toBe(200);
  });

  it('ends at sign-out', async () => {
    const user = await createUser(api);

    await user.delete('/auth/sessions/current').expect(204);

    expect((await user.get('/users/me')).status).toBe(401);
  });

  it('loses its socket when another device revokes it', async () => {
    const lostPhone = await createUser(api);
    const newPhone = await createUser(api, { email: lostPhone.email });
    const socket = await connectSocket(lostPhone);

    await newPhone.delete(`/auth/sessions/${lostPhone.sessionId}`).expect(204);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('cannot be revoked by another user', async () => {
    const [owner, otherUser] = await Promise.all([createUser(api), createUser(api)]);

    await otherUser.delete(`/auth/sessions/${owner.sessionId}`).expect(404);

    expect((await owner.get('/users/me')).status).toBe(200);
  });

  it('is marked as current in the device list', async () => {
    const firstPhone = await createUser(api);
    api.clock.advanceBy({ seconds: 1 });
    await createUser(api, { email: firstPhone.email });

    const response = await firstPhone.get('/auth/sessions');

    expect(response.body.items.map((session) => session.isCurrent)).toEqual([false, true]);
  });

  it('is required for a socket handshake', async () => {
    await expect(connectSocket({ origin: api.url, token: 'unknown' })).rejects.toMatchObject({
      data: { code: 'unauthenticated' },
    });
  });
});

describe('a cookie session', () => {
  async function signInWithCookie(origin = 'https://foyer.test') {
    const { email } = await createUser(api);
    await api.anonymous.post('/auth/codes', { identifier: email });
    return api.anonymous
      .post('/auth/cookie-sessions', { identifier: email, code: api.outbox.findSignInCode(email) })
      .set('Origin', origin);
  }

  async function createSessionCookie() {
    return (await signInWithCookie()).headers['set-cookie'][0].split(';')[0];
  }

  async function connectFromPage(origin) {
    return connectSocket({
      origin: api.url,
      headers: { origin, cookie: await createSessionCookie() },
    });
  }

  it('ends after 30 days, however recently it was used', async () => {
    api.clock.setTime(new Date());
    const cookie = await createSessionCookie();
    api.clock.advanceBy({ days: 30, seconds: -1 });
    await api.anonymous.get('/users/me').set('Cookie', cookie).expect(200);

    api.clock.advanceBy({ seconds: 1 });

    expect((await api.anonymous.get('/users/me').set('Cookie', cookie)).status).toBe(401);
  });

  it('loses its sockets when it ends', async () => {
    const disconnection = waitForEvent(await connectFromPage('https://foyer.test'), 'disconnect');

    api.clock.advanceBy({ days: 30 });
    await api.app.get(SessionsService).revokeExpiredSessions();

    expect(await disconnection).toBe('io server disconnect');
  });

  it('opens no socket for a page of another origin', async () => {
    await expect(connectFromPage('https://other.test')).rejects.toMatchObject({
      data: { code: 'unauthenticated' },
    });
  });

  it('is hidden from scripts and from other sites', async () => {
    const response = await signInWithCookie();

    expect(response.headers['set-cookie'][0]).toMatch(/HttpOnly; Secure; SameSite=Strict$/);
  });

  it('is sent only to the API’s routes and its socket', async () => {
    const response = await signInWithCookie();

    expect(response.headers['set-cookie']).toEqual([
      expect.stringContaining('Path=/api;'),
      expect.stringContaining('Path=/socket.io;'),
    ]);
  });

  it('cannot be created from another origin', async () => {
    expect((await signInWithCookie('https://other.test')).status).toBe(403);
  });

  it.each([
    [{ Origin: 'https://foyer.test' }, 200],
    [{ Origin: 'https://other.test' }, 403],
    [{}, 403],
  ])('answers a write with headers %j with status %i', async (headers, expectedStatus) => {
    const cookie = await createSessionCookie();

    const response = await api.anonymous
      .patch('/users/me', { displayName: 'Ana' })
      .set({ Cookie: cookie, ...headers });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    [{}, 200],
    [{ 'Sec-Fetch-Site': 'same-origin' }, 200],
    [{ 'Sec-Fetch-Site': 'none' }, 200],
    [{ 'Sec-Fetch-Site': 'same-site' }, 403],
    [{ 'Sec-Fetch-Site': 'cross-site' }, 403],
    [{ Origin: 'https://other.test' }, 403],
  ])('answers a read with headers %j with status %i', async (headers, expectedStatus) => {
    const cookie = await createSessionCookie();

    const response = await api.anonymous.get('/users/me').set({ Cookie: cookie, ...headers });

    expect(response.status).toBe(expectedStatus);
  });
});
