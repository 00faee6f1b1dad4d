import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { createCommunity, createDoor, createMembership, createUser } from './support/factories';
import { createErrorReply, createPage } from './support/fake-api';
import { enterText, pressAlertButton, pressButton } from './support/interactions';
import { openRoute, relaunchApp } from './support/launch-app';
import { renderApp } from './support/render-app';

const REVOKE_ROUTE = 'DELETE /auth/sessions/current';
const BIRCH_LOFTS = createCommunity({
  id: '00000000-0000-4000-8000-0000000000b1',
  name: 'Birch Lofts',
});

async function signOut() {
  await pressButton('Sign out');
  await pressAlertButton('Sign out');
  await screen.findByText('Welcome to Foyer');
}

describe('adding a phone number', () => {
  const CONFIRM_ROUTE = 'POST /users/me/contact-changes/change-1/confirm';

  async function requestCodes(confirmReply) {
    const app = await renderApp({
      path: '/settings',
      replies: {
        'POST /users/me/contact-changes': {
          id: 'change-1',
          identifier: '+14155550134',
          approvingIdentifier: 'ana@example.com',
        },
        [CONFIRM_ROUTE]: confirmReply,
      },
    });
    await pressButton(/^Phone number/);
    await enterText('New mobile number', '415 555 0134');
    await pressButton('Send codes');
    return app;
  }

  async function enterCodes() {
    await enterText('Code sent to +14155550134', '111111');
    await enterText('Code sent to ana@example.com', '222222');
    await pressButton('Confirm');
  }

  it('shows the number in Settings after both codes', async () => {
    const changedUser = createUser({ phone: '+14155550134' });
    const { api } = await requestCodes(changedUser);
    api.setReply('GET /users/me', changedUser);

    await enterCodes();

    expect(await screen.findByText('+14155550134')).toBeOnTheScreen();
    expect(Alert.alert).not.toHaveBeenCalled();
  });

  it('keeps the right code when the other is wrong', async () => {
    const fieldErrors = { approvalCode: 'That code is wrong.' };
    await requestCodes(
      createErrorReply(400, { code: 'invalid_code', reason: 'Wrong', fieldErrors }),
    );

    await enterCodes();

    expect(await screen.findByText('That code is wrong.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Code sent to +14155550134')).toHaveDisplayValue('111111');
  });

  it('returns to the typed number, to correct it', async () => {
    await requestCodes(createUser());

    await pressButton('Use a different number');

    expect(await screen.findByLabelText('New mobile number')).toHaveDisplayValue('415 555 0134');
  });
});

describe('profile', () => {
  it('refreshes the profile when Settings opens from Home', async () => {
    const { api } = await renderApp();
    api.setReply('GET /users/me', createUser({ displayName: 'Ana Ortiz' }));

    await pressButton('Settings');

    expect(await screen.findByText('Ana Ortiz')).toBeOnTheScreen();
  });

  it('saves a new name and returns to Settings without a prompt', async () => {
    await renderApp({
      path: '/settings',
      replies: { 'PATCH /users/me': ({ body }) => createUser(body) },
    });
    await pressButton(/^Edit profile/);

    await enterText('Full name', 'Ana Ortiz');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Edit profile, Ana Ortiz' }),
    ).toBeOnTheScreen();
    expect(Alert.alert).not.toHaveBeenCalled();
  });

  it('keeps the typed name when saving is blocked offline', async () => {
    const { socket } = await renderApp({ path: '/edit-profile' });
    await socket.simulateDisconnect();

    await enterText('Full name', 'Ana Ortiz');
    await pressButton('Save');

    expect(await screen.findByText('You’re offline. Reconnect and try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ana Ortiz');
  });

  it('saves on a second attempt after a failure', async () => {
    const errorReply = createErrorReply(500, {
      code: 'internal_error',
      reason: 'That didn’t work',
    });
    const { api } = await renderApp({
      path: '/edit-profile',
      replies: { 'PATCH /users/me': errorReply },
    });
    await enterText('Full name', 'Noor Haddad');
    await pressButton('Save');
    await screen.findByText('That didn’t work');
    api.setReply('PATCH /users/me', ({ body }) => createUser(body));

    await pressButton('Save');

    expect(await screen.findByText('Hi, Noor')).toBeOnTheScreen();
  });

  it('keeps a changed form open when the user declines to discard it', async () => {
    await renderApp({ path: '/edit-profile' });
    await enterText('Full name', 'Ana Ortiz');

    await pressButton('Close');
    await pressAlertButton('Keep editing');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ana Ortiz');
  });

  it('closes a changed form when the user discards it', async () => {
    await renderApp({ path: '/edit-profile' });
    await enterText('Full name', 'Noor Haddad');

    await pressButton('Close');
    await pressAlertButton('Discard');

    expect(await screen.findByText('Hi, Ana')).toBeOnTheScreen();
  });
});

describe('communities', () => {
  function renderWithBirchLofts(overrides = {}, path = '/settings') {
    return renderApp({
      path,
      memberships: [createMembership(), createMembership({ community: BIRCH_LOFTS, ...overrides })],
      doors: [createDoor(), createDoor({ communityId: BIRCH_LOFTS.id, name: 'Loft lobby' })],
    });
  }

  it('shows only the doors of the selected community', async () => {
    await renderWithBirchLofts();

    await pressButton(/Birch Lofts/);

    expect(await screen.findByText('Loft lobby')).toBeOnTheScreen();
    expect(screen.queryByText('Main entrance')).toBeNull();
  });

  it('shows the manager’s Home in a community that the user manages', async () => {
    await renderWithBirchLofts({ role: 'manager', unit: null });

    await pressButton(/Birch Lofts/);

    expect(await screen.findByText('Manager · Birch Lofts')).toBeOnTheScreen();
  });

  it('remembers the selected community across a restart', async () => {
    const { adapters } = await renderWithBirchLofts();
    await pressButton(/Birch Lofts/);

    await relaunchApp(adapters);

    expect(await screen.findByText('North 4B · Birch Lofts')).toBeOnTheScreen();
  });

  it('switches community from Home’s header', async () => {
    await renderWithBirchLofts({}, '/');

    await pressButton('North 4B · Alder Court, Switch community');
    await pressButton(/Birch Lofts/);

    expect(await screen.findByText('Loft lobby')).toBeOnTheScreen();
  });

  it('blocks the door tiles for a moment after a switch', async () => {
    await renderWithBirchLofts();
    await waitFor(() => expect(screen.queryByTestId('press-blocker', { hidden: true })).toBeNull());
    jest.useFakeTimers();

    await pressButton(/Birch Lofts/);

    expect(await screen.findByTestId('press-blocker')).toBeOnTheScreen();
  });

  it('shows the doors of a community that is first opened offline', async () => {
    const { api, socket } = await renderWithBirchLofts();
    await api.waitForRequest(`GET /communities/${BIRCH_LOFTS.id}/doors`);
    api.isReachable = false;
    await socket.simulateDisconnect();

    await pressButton(/Birch Lofts/);

    expect(await screen.findByText('Loft lobby')).toBeOnTheScreen();
  });

  it('closes an open form after a move-out from its community', async () => {
    const { api, socket } = await renderWithBirchLofts({}, '/edit-directions');
    await enterText('Steps to your door', 'Second door on the left');
    api.setReply('GET /memberships', createPage([createMembership({ community: BIRCH_LOFTS })]));

    await socket.simulateEvent('memberships:update');

    await screen.findByText('Loft lobby');
    expect(screen.queryByText('Save', { hidden: true })).toBeNull();
  });

  it.each([
    ['another community remains', [createMembership({ community: BIRCH_LOFTS })]],
    ['no community remains', []],
  ])('explains a move-out when %s', async (_description, remainingMemberships) => {
    const { api, socket } = await renderWithBirchLofts();
    api.setReply('GET /memberships', createPage(remainingMemberships));

    await socket.simulateEvent('memberships:update');

    expect(await screen.findByText('Your access to Alder Court has ended')).toBeOnTheScreen();
  });

  it('joins another community and switches to it', async () => {
    await renderApp({
      path: '/settings',
      replies: { 'POST /memberships': createMembership({ community: BIRCH_LOFTS }) },
    });
    await pressButton('Join another community');

    await enterText('Invite code', 'ABCD-EFGH-2345');
    await pressButton('Join');

    expect(await screen.findByText('North 4B · Birch Lofts')).toBeOnTheScreen();
  });
});

describe('roles', () => {
  it('lets a manager who has a unit switch to the resident’s tabs', async () => {
    await renderApp({ path: '/settings', memberships: [createMembership({ role: 'manager' })] });

    await pressButton(/Switch to resident view/);

    expect(await screen.findByText('Welcome home')).toBeOnTheScreen();
  });

  it('offers a resident no other view', async () => {
    await renderApp({ path: '/settings' });

    expect(await screen.findByText('Communities')).toBeOnTheScreen();
    expect(screen.queryByText(/Switch to/)).toBeNull();
  });

  it('keeps a resident away from the manager’s routes', async () => {
    await renderApp();

    await openRoute('/(manager)/settings');

    expect(screen.getByText('Welcome home')).toBeOnTheScreen();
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

describe('fallback screens', () => {
  it('explains an unknown link', async () => {
    await renderApp({ path: '/no-such-screen' });

    expect(await screen.findByText('This link leads nowhere')).toBeOnTheScreen();
  });

  it('reports a render error and shows a screen with Retry', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const { api, socket, adapters } = await renderApp();
    api.setReply('GET /memberships', createPage([{ ...createMembership(), community: null }]));

    await socket.simulateEvent('memberships:update');

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    expect(adapters.crashReporter.reportError).toHaveBeenCalledWith(expect.any(TypeError));
    consoleError.mockRestore();
  });
});
