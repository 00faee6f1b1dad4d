import { buildAppInviteLink } from '@foyer/contracts/invite-links';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { parseServerOrigin } from '../../src/features/servers/server-address';
import releasedStorage from '../fixtures/storage-0.1.0.json';
import { createUser } from '../support/factories';
import { scanQrCode } from '../support/fake-qr-scanner';
import { enterText, pressAlertButton, pressButton } from '../support/interactions';
import {
  launchApp,
  relaunchApp,
  relaunchAppWithLink,
  simulateLink,
  waitForTabs,
} from '../support/launch-app';
import { createFakeApp, renderApp } from '../support/render-app';

const FIXED_ORIGIN = 'https://foyer.test';
const MAPLE_ORIGIN = 'https://maple.test';
const INVITE_CODE = 'ABCD-2345-WXYZ';
const MAPLE_INVITE_LINK = `${MAPLE_ORIGIN}/join#${INVITE_CODE}`;
const MAPLE_APP_LINK = buildAppInviteLink({ origin: MAPLE_ORIGIN, inviteCode: INVITE_CODE });
const CONFIRMATION_TITLE = 'Is this your building’s address?';
const REVOKE_ROUTE = 'DELETE /auth/sessions/current';

async function launchWithoutServer(options) {
  const app = createFakeApp({
    ...options,
    replies: {
      'GET /health': { status: 'ok' },
      'POST /auth/codes': { channel: 'email', identifier: 'ana@example.com' },
      'POST /auth/sessions': { token: 'maple-token', user: createUser() },
    },
  });
  app.adapters.apiTransport.fixedOrigin = undefined;
  await launchApp(app.adapters);
  return app;
}

async function submitAddress(address) {
  await enterText('Invite link or address', address);
  await pressButton('Continue');
}

async function connectAndSignIn() {
  await pressButton('Connect');
  await enterText('Email or phone number', 'ana@example.com');
  await pressButton('Continue');
  await enterText('6-digit code', '123456');
}

async function signInToMaple(options) {
  const app = await launchWithoutServer(options);
  await submitAddress('maple.test');
  await connectAndSignIn();
  return app;
}

function openAppLink(origin) {
  return simulateLink(buildAppInviteLink({ origin, inviteCode: INVITE_CODE }));
}

function listOrigins(requests) {
  return [...new Set(requests.map(({ origin }) => origin))];
}

describe('parseServerOrigin', () => {
  it.each([' Maple.test ', 'https://maple.test:443/manage', MAPLE_INVITE_LINK])(
    'reads %j',
    (text) => {
      expect(parseServerOrigin(text)).toBe(MAPLE_ORIGIN);
    },
  );

  it.each(['http://maple.test', 'https://maple.test@other.test', 'mäple.test', INVITE_CODE])(
    'refuses %j',
    (text) => {
      expect(parseServerOrigin(text)).toBeNull();
    },
  );
});

describe('a build for any server', () => {
  it('shows the address and asks before it sends anything', async () => {
    const { api } = await launchWithoutServer();

    await submitAddress(MAPLE_INVITE_LINK);

    await screen.findByText(CONFIRMATION_TITLE);
    expect(screen.getByText('maple.test')).toBeOnTheScreen();
    expect(api.requests).toEqual([]);
  });

  it('says so when no Foyer server answers at the address', async () => {
    const { api } = await launchWithoutServer();
    api.isReachable = false;
    await submitAddress('maple.test');

    await pressButton('Connect');

    expect(await screen.findByText(/^Foyer didn’t answer there/)).toBeOnTheScreen();
  });

  it('keeps the server and its session across a restart', async () => {
    const { adapters, api, socket } = await signInToMaple();
    await waitForTabs();

    await relaunchApp(adapters);

    await waitForTabs();
    expect(socket.options).toMatchObject({ origin: MAPLE_ORIGIN, token: 'maple-token' });
    expect(listOrigins(api.requests)).toEqual([MAPLE_ORIGIN]);
  });

  it('fills in the code of a scanned invite after the sign-in', async () => {
    await launchWithoutServer({ memberships: [] });
    await pressButton('Scan QR code');
    await scanQrCode(MAPLE_INVITE_LINK);

    await connectAndSignIn();

    expect(await screen.findByDisplayValue(INVITE_CODE)).toBeOnTheScreen();
  });

  it('takes the server and the code from the join page’s link', async () => {
    const { adapters, socket } = await launchWithoutServer({ memberships: [] });
    await relaunchAppWithLink(adapters, MAPLE_APP_LINK);

    await connectAndSignIn();

    await screen.findByDisplayValue(INVITE_CODE);
    expect(socket.options.origin).toBe(MAPLE_ORIGIN);
  });

  it('does not send the code of another server’s invite', async () => {
    const { api } = await signInToMaple({ memberships: [] });
    await pressButton('Scan QR code');

    await scanQrCode(`https://birch.test/join#${INVITE_CODE}`);

    await pressAlertButton('Cancel');
    expect(JSON.stringify(api.requests)).not.toContain('WXYZ');
  });

  it('revokes a token at its own server after moving to another', async () => {
    const { api } = await signInToMaple();
    await waitForTabs();
    api.isReachable = false;
    await openAppLink('https://birch.test');
    await pressAlertButton('Leave');
    await screen.findByText(CONFIRMATION_TITLE);
    api.isReachable = true;

    await pressButton('Connect');

    await api.waitForRequest(REVOKE_ROUTE);
    const authenticatedRequests = api.requests.filter(({ token }) => token);
    expect(listOrigins(authenticatedRequests)).toEqual([MAPLE_ORIGIN]);
  });

  it('lets a signed-out user change the address', async () => {
    await launchWithoutServer();
    await submitAddress('maple.test');
    await pressButton('Connect');

    await pressButton(/Change address/);

    expect(await screen.findByText('Find your building')).toBeOnTheScreen();
  });
});

describe('a build with a fixed origin', () => {
  it('opens the join form of a member with a link’s code filled in', async () => {
    await renderApp();

    await openAppLink(FIXED_ORIGIN);

    expect(await screen.findByDisplayValue(INVITE_CODE)).toBeOnTheScreen();
  });

  it('refuses the link of another server', async () => {
    await renderApp();

    await openAppLink(MAPLE_ORIGIN);

    expect(await screen.findByText(/uses another Foyer app$/)).toBeOnTheScreen();
  });
});

describe('a session of release 0.1.0, which names no server', () => {
  async function launchWithReleasedStorage(fixedOrigin) {
    const app = createFakeApp();
    app.adapters.apiTransport.fixedOrigin = fixedOrigin;
    await AsyncStorage.multiSet(Object.entries(releasedStorage.asyncStorage));
    for (const [key, value] of Object.entries(releasedStorage.secureStorage)) {
      await app.adapters.secureStorage.setItem(key, value);
    }
    await app.adapters.secureStorage.setItem('foyer.unrevokedTokens', '["ended-token"]');
    await launchApp(app.adapters);
    return app;
  }

  it('has its offline sign-out revoked at the fixed origin', async () => {
    const { api } = await launchWithReleasedStorage(FIXED_ORIGIN);

    const request = await api.waitForRequest(REVOKE_ROUTE);

    expect(request).toMatchObject({ origin: FIXED_ORIGIN, token: 'ended-token' });
  });

  it('keeps its fixed origin through an update to a build for any server', async () => {
    const { adapters, socket } = await launchWithReleasedStorage(FIXED_ORIGIN);
    adapters.apiTransport.fixedOrigin = undefined;

    await relaunchApp(adapters);

    await waitForTabs();
    expect(socket.options).toMatchObject({ origin: FIXED_ORIGIN, token: 'session-token' });
  });

  it('is ended by an update to another fixed origin', async () => {
    const { adapters, socket } = await launchWithReleasedStorage(FIXED_ORIGIN);
    adapters.apiTransport.fixedOrigin = MAPLE_ORIGIN;

    await relaunchApp(adapters);

    await screen.findByText('Welcome to Foyer');
    expect(socket.options).toMatchObject({ origin: MAPLE_ORIGIN, token: undefined });
  });

  it('is deleted with its Bluetooth credentials by a build for any server', async () => {
    const { adapters } = await launchWithReleasedStorage(undefined);

    await screen.findByText('Find your building');
    expect([...adapters.secureStorage.items.keys()]).toEqual(['foyer.unrevokedTokens']);
  });
});
