import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { createMembership, createUser } from '../support/factories';
import { createErrorReply, createPage } from '../support/fake-api';
import { advanceTime, enterText, pressAlertButton, pressButton } from '../support/interactions';
import { relaunchApp } from '../support/launch-app';
import { renderApp } from '../support/render-app';

const REVOKE_ROUTE = 'DELETE /auth/sessions/current';

function renderSignedOut({ user = createUser(), replies, ...options } = {}) {
  return renderApp({
    ...options,
    isSignedIn: false,
    replies: {
      'POST /auth/codes': { channel: 'email', identifier: 'ana@example.com' },
      'POST /auth/sessions': { token: 'new-token', user },
      ...replies,
    },
  });
}

async function requestCode(identifier = 'ana@example.com') {
  await enterText('Email or phone number', identifier);
  await pressButton('Continue');
}

async function signIn() {
  await requestCode();
  await enterText('6-digit code', '123456');
}

async function signOut() {
  await pressButton('Sign out');
  await pressAlertButton('Sign out');
  await screen.findByText('Welcome to Foyer');
}

describe('sign in', () => {
  it('opens Home once six digits are entered', async () => {
    await renderSignedOut();

    await signIn();

    expect(await screen.findByText('Main entrance')).toBeOnTheScreen();
  });

  it('sends the new token with requests and on the socket handshake', async () => {
    const { api, socket } = await renderSignedOut();

    await signIn();

    expect((await api.waitForRequest('GET /memberships')).token).toBe('new-token');
    expect(socket.options.token).toBe('new-token');
  });

  it('accepts the last message’s long code after someone else has used up the limits', async () => {
    const longCode = '1234567890123456';
    await renderSignedOut({
      replies: {
        'POST /auth/codes': createErrorReply(429, { code: 'rate_limited', reason: 'Too many' }),
        'POST /auth/sessions': ({ body }) =>
          body.code === longCode
            ? { token: 'new-token', user: createUser() }
            : createErrorReply(400, { code: 'invalid_code', reason: 'Wrong code' }),
      },
    });
    await requestCode();
    await pressButton('Enter the last code we sent');
    await enterText('6-digit code', '123456');

    await pressButton('Use the long code');
    await enterText('Long code', longCode);

    expect(await screen.findByText('Main entrance')).toBeOnTheScreen();
  });

  it('asks for an authenticator code when the API answers with a challenge', async () => {
    const error = { code: 'authenticator_code_required', reason: 'One more', challenge: 'abc' };
    await renderSignedOut({
      replies: {
        'POST /auth/sessions': createErrorReply(403, error),
        'POST /auth/authenticator/sessions': { token: 'new-token', user: createUser() },
      },
    });
    await signIn();

    await enterText('Authenticator code', '654 321');
    await pressButton('Sign in');

    expect(await screen.findByText('Main entrance')).toBeOnTheScreen();
  });

  it('refuses an empty identifier without a request', async () => {
    const { api } = await renderSignedOut();

    await requestCode('  ');

    expect(await screen.findByText('Enter your email or phone number')).toBeOnTheScreen();
    expect(api.requests).toEqual([]);
  });

  it('shows the API’s field error and keeps the typed identifier', async () => {
    const errorReply = createErrorReply(400, {
      code: 'invalid_input',
      reason: 'Check the form',
      fieldErrors: { identifier: 'Enter a valid email address' },
    });
    await renderSignedOut({ replies: { 'POST /auth/codes': errorReply } });

    await requestCode('ana@');

    expect(await screen.findByText('Enter a valid email address')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email or phone number')).toHaveDisplayValue('ana@');
  });

  it('verifies a pasted code against the normalized phone number', async () => {
    const { api } = await renderSignedOut({
      replies: { 'POST /auth/codes': { channel: 'phone', identifier: '+14155550134' } },
    });
    await requestCode('(415) 555-0134');

    await enterText('6-digit code', '123 456');

    const request = await api.waitForRequest('POST /auth/sessions');
    expect(request.body).toMatchObject({ identifier: '+14155550134', code: '123456' });
  });

  it('shows the reason for a wrong code', async () => {
    const errorReply = createErrorReply(400, {
      code: 'invalid_code',
      reason: 'That code isn’t right',
    });
    await renderSignedOut({ replies: { 'POST /auth/sessions': errorReply } });

    await signIn();

    expect(await screen.findByText('That code isn’t right')).toBeOnTheScreen();
  });

  it('offers to resend the code after 30 seconds', async () => {
    const { api } = await renderSignedOut();
    jest.useFakeTimers();
    await requestCode();
    expect(await screen.findByRole('button', { name: /^Resend code in/ })).toBeDisabled();

    await advanceTime(30_250);
    await pressButton('Resend code');

    expect(await screen.findByText('We sent you a new code')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/codes')).toHaveLength(2);
  });

  it('asks for a name on first use', async () => {
    await renderSignedOut({
      user: createUser({ displayName: '' }),
      replies: { 'PATCH /users/me': ({ body }) => createUser(body) },
    });
    await signIn();

    await enterText('Full name', ' Noor Haddad ');
    await pressButton('Continue');

    expect(await screen.findByText('Hi, Noor')).toBeOnTheScreen();
  });

  it('offers Retry when the memberships fail to load', async () => {
    const errorReply = createErrorReply(429, { code: 'rate_limited', reason: 'Slow down' });
    const { api } = await renderSignedOut({ replies: { 'GET /memberships': errorReply } });
    await signIn();
    await screen.findByText('Slow down');
    api.setReply('GET /memberships', createPage([createMembership()]));

    await pressButton('Retry');

    expect(await screen.findByText('Main entrance')).toBeOnTheScreen();
  });

  it('keeps a signed-out user away from member routes', async () => {
    await renderSignedOut({ path: '/settings' });

    expect(screen.getByText('Welcome to Foyer')).toBeOnTheScreen();
  });
});

describe('session', () => {
  it('signs out when the API rejects the token', async () => {
    const { api, socket } = await renderApp();
    api.setReply(
      'GET /memberships',
      createErrorReply(401, { code: 'unauthenticated', reason: 'Sign in again' }),
    );

    await socket.simulateEvent('memberships:update');

    expect(await screen.findByText('Welcome to Foyer')).toBeOnTheScreen();
  });

  it('stays signed in after secure storage has failed to read', async () => {
    const { adapters } = await renderApp();
    adapters.secureStorage.getItem.mockRejectedValueOnce(new Error('Keychain is locked'));
    await relaunchApp(adapters);

    await pressButton('Retry');

    expect(await screen.findByText('Hi, Ana')).toBeOnTheScreen();
  });

  it('revokes a token that the keychain kept across a reinstall', async () => {
    const { api, adapters } = await renderApp();
    await AsyncStorage.clear();

    await relaunchApp(adapters);

    expect(await screen.findByText('Welcome to Foyer')).toBeOnTheScreen();
    expect((await api.waitForRequest(REVOKE_ROUTE)).token).toBe('session-token');
  });
});

describe('sign out', () => {
  it('revokes the session', async () => {
    const { api } = await renderApp({ path: '/settings' });

    await signOut();

    expect((await api.waitForRequest(REVOKE_ROUTE)).token).toBe('session-token');
  });

  it('is explained when the API ended the session', async () => {
    const { socket } = await renderApp();

    await socket.simulateRejectedToken();

    expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
  });

  it('is not explained when the user chose it', async () => {
    await renderApp({ path: '/settings' });

    await signOut();

    expect(screen.queryByText('You were signed out')).toBeNull();
  });

  it('leaves nothing about the user in storage', async () => {
    const { adapters } = await renderApp({ path: '/settings' });

    await signOut();

    await waitFor(() => expect(adapters.secureStorage.items.size).toBe(0));
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedEntries)).not.toMatch(
      /Ana|Alder Court|Main entrance|session-token/,
    );
  });

  it('revokes an offline sign-out when the network returns', async () => {
    const { api, adapters } = await renderApp({ path: '/settings' });
    api.isReachable = false;
    await signOut();
    api.isReachable = true;

    await adapters.networkMonitor.simulateChange(true);

    expect((await api.waitForRequest(REVOKE_ROUTE)).token).toBe('session-token');
  });

  it('revokes an offline sign-out at the next launch', async () => {
    const { api, adapters } = await renderApp({ path: '/settings' });
    api.isReachable = false;
    await signOut();
    api.isReachable = true;

    await relaunchApp(adapters);

    expect((await api.waitForRequest(REVOKE_ROUTE)).token).toBe('session-token');
  });
});
